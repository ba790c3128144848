import type { Language } from '../../../domain/model/member';
import { minuteOf } from '../../../domain/reminders/notices';
import { MINUTE } from '../../../domain/time';
import type { Reminders } from '../../services/Reminders';
import type { Services } from '../../services/Services';
import { keptValue } from '../../store/kept';
import { accessRead, permissionAsked } from '../../store/notifications';
import type { AppStore, RootState } from '../../store/rootReducer';
import { selectOpenTasks } from '../../store/selectors/timeline';
import { selectOwnLeads } from '../../store/selectors/views';
import { afterChanges } from '../afterChanges';
import type { Scope } from '../Scope';
import { Scheduler } from './Scheduler';

/** Android has no question of its own for exact alarms, so the app puts one, once. */
export const exactAlarmQuestion = keptValue<'unasked' | 'open' | 'answered'>(
  'exactAlarmQuestion',
  'unasked',
);

export async function refreshAccess(store: AppStore, reminders: Reminders): Promise<void> {
  store.dispatch(accessRead(await reminders.readAccess()));
}

export async function askPermission(store: AppStore, reminders: Reminders): Promise<void> {
  store.dispatch(permissionAsked());
  await reminders.askPermission();
  await refreshAccess(store, reminders);
}

/** Keeps the phone's reminders matching the store. They stay scheduled when the scope closes. */
export function keepReminders(
  parent: Scope,
  store: AppStore,
  { reminders, background }: Pick<Services, 'reminders' | 'background'>,
  language: Language,
): void {
  // An alarm keeps the exactness that it was set with, so a change of that permission starts afresh.
  parent.track(
    store,
    state => state.notifications.access?.hasExactAlarms ?? null,
    scope => {
      const scheduler = new Scheduler(scope, store, reminders, language);
      let plannedFrom: unknown[] = [];
      const replanSoon = afterChanges(scope, store, async () => {
        const inputs = inputsOf(store.getState());
        if (inputs.every((input, index) => input === plannedFrom[index])) return;
        plannedFrom = inputs;
        const hasReminders = await scheduler.replan();
        // The questions make most sense when there first is something to be reminded of.
        if (hasReminders && background.isInFront()) await askWhatIsMissing(store, reminders);
      });
      // Each reminder that is shown makes room for another.
      const timer = setInterval(replanSoon, MINUTE);
      scope.onClose(() => clearInterval(timer));
    },
  );
}

/** What the plan depends on. A replan reads every own lead, so other changes to the store start none. */
function inputsOf(state: RootState): unknown[] {
  const { account, notifications } = state;
  return [
    selectOwnLeads(state),
    selectOpenTasks(state),
    account,
    notifications.access,
    minuteOf(Date.now()),
  ];
}

async function askWhatIsMissing(store: AppStore, reminders: Reminders) {
  const state = store.getState();
  const { access, hasAskedPermission } = state.notifications;
  if (!access?.isAllowed) {
    if (!hasAskedPermission) await askPermission(store, reminders);
  } else if (access.hasExactAlarms === false && exactAlarmQuestion.select(state) === 'unasked') {
    store.dispatch(exactAlarmQuestion.set('open'));
  }
}
