import { useTranslation } from 'react-i18next';
import type { Task } from '../../../domain/model/task';
import { changeToTick } from '../../../domain/tasks/draft';
import { contactOfTick } from '../../../domain/tasks/ticking';
import { useSession } from '../../context/session';
import { useToastedAction } from '../../hooks/useAction';
import { useSaveWithUndo } from '../../hooks/useOfferUndo';
import { selectLead } from '../../store/selectors/leads';
import { selectTimeline } from '../../store/selectors/timeline';
import { useContact } from '../contacting/useContact';

/** Ticks a task, or reopens a done one. A call, meeting or visit is also logged on its lead. */
export function useTickTask(): (task: Task) => Promise<void> {
  const { t } = useTranslation();
  const { store, uid } = useSession();
  const saveWithUndo = useSaveWithUndo();
  const contact = useContact();

  return useToastedAction((task: Task) => {
    const { title } = task;
    if (task.done) return saveWithUndo(t('tasks.reopened', { title }), changeToTick(task, false));

    const state = store.getState();
    const lead = task.leadId === null ? undefined : selectLead(state, task.leadId);
    const made =
      lead && contactOfTick(task, uid, selectTimeline(state, lead.id).activities, Date.now());
    const tick = changeToTick(task, true);
    return made
      ? contact.log(lead.id, made.type, made.summary, tick)
      : saveWithUndo(t('tasks.justDone', { title }), tick);
  }).run;
}
