import type { Language } from '../../../domain/model/member';
import { planReminders } from '../../../domain/reminders/plan';
import { TEST_REMINDER_ID, type Reminder } from '../../../domain/reminders/reminder';
import { MINUTE } from '../../../domain/time';
import type { Reminders } from '../../services/Reminders';
import {
  accessRead,
  alertsHandled,
  permissionAsked,
  remindersCancelled,
} from '../../store/notifications';
import type { AppStore } from '../../store/rootReducer';
import { selectLeads } from '../../store/selectors/leads';
import { selectOpenTasks } from '../../store/selectors/timeline';
import type { Scope } from '../Scope';
import { afterChanges } from './afterChanges';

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
  reminders: Reminders,
  language: Language,
): void {
  // An alarm keeps the exactness that it was set with, so a change of that permission starts afresh.
  parent.track(
    store,
    state => state.notifications.access?.hasExactAlarms ?? null,
    scope => {
      const scheduler = new Scheduler(scope, store, reminders, language);
      const replanSoon = afterChanges(scope, store, () => scheduler.replan());
      // Each reminder that is shown makes room for another.
      const timer = setInterval(replanSoon, MINUTE);
      scope.onClose(() => clearInterval(timer));
    },
  );
}

class Scheduler {
  /** It starts empty, so each start of the app sets every alarm again: a force stop clears them unseen. */
  private scheduled: Reminder[] = [];

  constructor(
    private readonly scope: Scope,
    private readonly store: AppStore,
    private readonly reminders: Reminders,
    private readonly language: Language,
  ) {}

  async replan(): Promise<void> {
    const pendingIds = await this.reminders.pendingIds();
    const state = this.store.getState();
    const { access, hasAskedPermission } = state.notifications;
    if (!state.account.me || !access) return;

    const plan = planReminders(
      {
        memberId: state.account.me.id,
        language: this.language,
        leads: selectLeads(state),
        openTasks: selectOpenTasks(state),
        pendingIds,
      },
      Date.now(),
    );
    const wantedIds = [TEST_REMINDER_ID, ...plan.map(reminder => reminder.id)];
    await this.cancel(pendingIds.filter(id => !wantedIds.includes(id)));

    if (access.isAllowed) await this.schedule(plan);
    // The question makes most sense when there first is something to be reminded of.
    else if (plan.length > 0 && !hasAskedPermission)
      await askPermission(this.store, this.reminders);
  }

  private async cancel(ids: string[]) {
    if (ids.length === 0) return;
    await Promise.all(ids.map(id => this.reminders.cancel(id)));
    this.scheduled = this.scheduled.filter(reminder => !ids.includes(reminder.id));
    this.store.dispatch(remindersCancelled(ids));
  }

  private async schedule(plan: Reminder[]) {
    const addedIds: string[] = [];
    for (const reminder of plan) {
      if (!this.scope.isOpen()) return;
      if (reminder.at <= Date.now() || this.isScheduled(reminder)) continue;
      await this.reminders.schedule(reminder);
      addedIds.push(reminder.id);
    }
    this.scheduled = plan;
    if (addedIds.length > 0) this.store.dispatch(alertsHandled(addedIds));
  }

  private isScheduled({ id, title }: Reminder): boolean {
    return this.scheduled.some(other => other.id === id && other.title === title);
  }
}
