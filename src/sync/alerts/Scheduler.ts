import type { Language } from '../../../domain/model/member';
import {
  MOST_PLANNED,
  planReminders,
  stillToShow,
  type Planned,
  type Workload,
} from '../../../domain/reminders/plan';
import { TEST_REMINDER_ID } from '../../../domain/reminders/reminder';
import type { Reminders } from '../../services/Reminders';
import { alertsHandled, remindersCancelled } from '../../store/notifications';
import type { AppStore } from '../../store/rootReducer';
import { selectLead } from '../../store/selectors/leads';
import { selectOpenTasks } from '../../store/selectors/timeline';
import { selectOwnLeads } from '../../store/selectors/views';
import type { Scope } from '../Scope';

/** Brings the phone's reminders into line with the store. It schedules nothing once its scope has closed. */
export class Scheduler {
  /** As text, by id. It starts empty, so each start sets every alarm again: a force stop clears them unseen. */
  private readonly scheduled = new Map<string, string>();

  constructor(
    private readonly scope: Scope,
    private readonly store: AppStore,
    private readonly reminders: Reminders,
    private readonly language: Language,
  ) {}

  /** Resolves with whether there is anything to remind of. */
  async replan(): Promise<boolean> {
    const pendingIds = await this.reminders.pendingIds();
    const workload = this.workload();
    if (!workload) return false;

    const now = Date.now();
    let plan = planReminders(workload, now);
    const unplannedIds = () =>
      pendingIds.filter(
        id => id !== TEST_REMINDER_ID && !plan.some(({ reminder }) => reminder.id === id),
      );
    const waitingIds = stillToShow(workload, unplannedIds(), now);
    if (waitingIds.length > 0)
      plan = planReminders(workload, now, Math.max(MOST_PLANNED - waitingIds.length, 0));

    await this.cancel(unplannedIds().filter(id => !waitingIds.includes(id)));
    if (this.store.getState().notifications.access?.isAllowed) await this.schedule(plan);
    return plan.length > 0;
  }

  private workload(): Workload | null {
    const state = this.store.getState();
    const { me, workspace } = state.account;
    if (!me || !workspace || !this.scope.isOpen()) return null;
    return {
      member: me,
      language: this.language,
      leads: selectOwnLeads(state),
      findLead: leadId => selectLead(state, leadId),
      openTasks: selectOpenTasks(state),
      customFields: workspace.customFields,
    };
  }

  private async cancel(ids: string[]) {
    if (ids.length === 0) return;
    await Promise.all(ids.map(id => this.reminders.cancel(id)));
    for (const id of ids) this.scheduled.delete(id);
    this.store.dispatch(remindersCancelled(ids));
  }

  private async schedule(plan: Planned[]) {
    const added: Planned[] = [];
    for (const planned of plan) {
      const { id, at } = planned.reminder;
      const text = JSON.stringify(planned);
      if (!this.scope.isOpen()) break;
      if (at <= Date.now() || this.scheduled.get(id) === text) continue;
      await this.reminders.schedule(planned.reminder);
      this.scheduled.set(id, text);
      added.push(planned);
    }
    // The nearest go last, since the store forgets the first when it holds too many.
    const alertIds = added.reverse().flatMap(planned => planned.alertIds);
    if (alertIds.length > 0) this.store.dispatch(alertsHandled(alertIds));
  }
}
