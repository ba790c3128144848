import { randomUUID } from 'node:crypto';
import { BLANK_FIELDS } from '../../domain/leadFields/schema';
import { editBetween } from '../../domain/ops/leadEdit';
import { selectOpenTasks, selectTimeline } from '../../src/store/selectors/timeline';

export const pick = (items, number) => items[number % items.length];

const onTask = (task, values) => task && { taskId: task.id, leadId: task.leadId, ...values };

/**
 * What a member may do, given what their phone shows. `number` is random, and settles the details.
 * Leads and tasks go to anyone at all, so the server refuses some. Nothing comes back if the screen would not offer it.
 */
const CHANGES = {
  createLead: ({ number, me, colleague, stage }) => ({
    leadId: randomUUID(),
    fields: { ...BLANK_FIELDS, name: `Lead ${number}` },
    stageId: stage.id,
    ownerId: me.role === 'agent' ? me.id : colleague.id,
  }),
  editLead({ lead, number, phone, me }) {
    const text = randomUUID();
    const wanted = pick(
      [
        { city: text },
        { company: lead.company === 'Tata' ? 'Birla' : 'Tata' },
        { area: text, custom: { ...lead.custom, [phone.name]: text } },
        { custom: { ...lead.custom, [phone.name]: text } },
        { custom: { ...lead.custom, [me.id]: text } },
      ],
      number,
    );
    return editBetween(lead, wanted);
  },
  moveLead: ({ lead, stage }) =>
    lead.stageId !== stage.id && { fromStageId: lead.stageId, toStageId: stage.id },
  undoMove: ({ ownMove }) =>
    ownMove?.before && { stageChangeId: ownMove.id, toStageId: ownMove.fromStageId },
  correctWonDate: ({ lead, number }) =>
    lead.wonAt && { fromWonAt: lead.wonAt, wonAt: lead.wonAt - number - 1, summary: 'Earlier' },
  markOccasion: () => ({ fieldId: 'renewal', day: '2027-04-03' }),
  logActivity: ({ number }) => ({ type: pick(['call', 'meeting', 'note'], number) }),
  editActivity: ({ ownEntry, number }) =>
    ownEntry && { activityId: ownEntry.id, summary: `Remark ${number}` },
  removeActivity: ({ ownEntry }) => ownEntry && { activityId: ownEntry.id },
  reassignLead: ({ lead, colleague }) => ({ fromOwnerId: lead.ownerId, toOwnerId: colleague.id }),
  deleteLead: () => ({}),
  createTask: ({ lead, number }) => ({
    taskId: randomUUID(),
    title: 'Ring back',
    dueAt: number,
    assigneeId: lead.ownerId,
  }),
  editTask: ({ task }) => onTask(task, { before: { done: false }, after: { done: true } }),
  reassignTask: ({ task, colleague }) =>
    onTask(task, { fromAssigneeId: task?.assigneeId, toAssigneeId: colleague.id }),
  deleteTask: ({ task }) => onTask(task),
};

/** The change for a step, on one of the leads that the phone shows. One that is not on offer gives way to an edit. */
export function changeFor(phone, { name, number, leadNumber }, members) {
  const state = phone.state();
  const { me, stages } = state.account;
  const lead = pick(phone.leads().slice(0, 1 + (number % 12)), leadNumber);
  const timeline = selectTimeline(state, lead?.id);
  const own = entries => entries.filter(entry => entry.byMemberId === me.id && !entry.event);
  const shown = {
    phone,
    me,
    lead,
    number,
    stage: pick(stages, leadNumber),
    colleague: pick(members, number),
    task: pick(selectOpenTasks(state), number),
    ownEntry: pick(own(timeline.activities), number),
    ownMove: own(timeline.stageChanges).find(move => move.id === lead.lastStageChangeId),
  };

  for (const op of lead ? [name, 'editLead'] : ['createLead']) {
    const payload = CHANGES[op](shown);
    if (payload) return { op, payload: { leadId: lead?.id, ...payload } };
  }
}
