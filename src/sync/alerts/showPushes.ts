import type { PushGateway } from '../../../domain/alerts/PushGateway';
import type { Reminders } from '../../services/Reminders';
import { alertsHandled } from '../../store/notifications';
import type { AppStore } from '../../store/rootReducer';
import { selectIsNews } from '../../store/selectors/alerts';
import type { Scope } from '../Scope';

/** Registers for pushes, and shows each one unless a reminder or an earlier push has said the same. */
export function showPushes(
  scope: Scope,
  store: AppStore,
  push: PushGateway,
  reminders: Reminders,
): void {
  scope.keepTrying(attempt => push.register().catch(attempt.fail), scope.fail);
  scope.onClose(
    push.onReceive(({ memberId, title, body, data }) => {
      const state = store.getState();
      const alert = { ...data, createdAt: Date.now() };
      if (memberId !== state.account.me?.id || !selectIsNews(state, alert)) return;
      store.dispatch(alertsHandled([data.id]));
      reminders.show({ ...data, title, body }).catch(scope.fail);
    }),
  );
}
