import { oversees } from '../../domain/access';
import { isContact } from '../../domain/leads/traces';
import { byId } from '../../domain/lists';
import { readAll } from '../../functions/src/core/records';
import { receiptsOf } from '../../functions/src/sync/receipts';
import { eventually } from '../support/eventually';

// What must hold once every phone has caught up. Each check takes what `readEnding` gives.

/** After many failed tries, Firestore waits for up to 90 seconds before it listens again. */
const LONGEST_RECONNECTION = 100_000;

const idsOf = records => [...records].map(record => record.id).sort();

/** `saved` is every op that a phone said was saved, in order, each with its phone. */
export async function readEnding({ data, phones }, saved) {
  const [leads, activities, stageChanges, tasks, stages, members] = await Promise.all(
    [data.leads, data.activities, data.stageChanges, data.tasks, data.stages, data.members].map(
      async collection => byId(await readAll(collection)),
    ),
  );
  const receipts = await Promise.all([...members.keys()].map(id => readAll(receiptsOf(data, id))));
  return {
    ...{ phones, saved, leads, activities, stageChanges, tasks, stages, members },
    receipts: byId(receipts.flat()),
    refused: byId(phones.flatMap(phone => phone.refused())),
  };
}

/** The values that an op sets, by field. */
function valuesSetBy({ op, payload }) {
  const { custom, ...standard } = payload.after ?? {};
  return (
    {
      editLead: { ...standard, ...custom },
      moveLead: { stageId: payload.toStageId },
      undoMove: { stageId: payload.toStageId },
      reassignLead: { ownerId: payload.toOwnerId },
      correctWonDate: { wonAt: payload.wonAt },
      markOccasion: { doneOccasions: payload.day },
      editActivity: { [payload.activityId]: payload.summary },
      editTask: { [`done ${payload.taskId}`]: true },
      reassignTask: { [`assignee ${payload.taskId}`]: payload.toAssigneeId },
    }[op] ?? {}
  );
}

export function expectNothingLost({ phones, saved, receipts, refused, activities, tasks }) {
  const removals = saved.filter(({ op }) => op === 'removeActivity');
  const removedIds = removals.map(({ payload }) => payload.activityId);
  const isTakenBack = (op, index) => {
    const fields = Object.keys(valuesSetBy(op));
    const later = saved
      .slice(index + 1)
      .filter(other => other.phone === op.phone && other.payload.leadId === op.payload.leadId);
    const isSetAgain = field => later.some(other => field in valuesSetBy(other));
    return (
      removedIds.includes(op.payload.activityId ?? op.id) ||
      (fields.length > 0 && fields.every(isSetAgain))
    );
  };
  const missing = saved.filter(
    (op, index) => !receipts.has(op.id) && !refused.has(op.id) && !isTakenBack(op, index),
  );
  expect(missing).toEqual([]);

  const applied = name => saved.filter(({ id, op }) => op === name && receipts.has(id));
  const goneIds = [...applied('removeActivity'), ...applied('deleteTask')].map(
    ({ payload }) => payload.activityId ?? payload.taskId,
  );
  const staying = ids => ids.filter(id => !goneIds.includes(id)).sort();
  expect(idsOf([...activities.values()].filter(({ event }) => !event))).toEqual(
    staying(idsOf(applied('logActivity'))),
  );
  expect(idsOf(tasks.values())).toEqual(
    staying(applied('createTask').map(({ payload }) => payload.taskId)),
  );

  const overruled = [...receipts.values()].filter(({ conflicts }) => conflicts.length > 0);
  expect(idsOf(phones.flatMap(phone => phone.state().conflictNotes))).toEqual(idsOf(overruled));
  expect([...refused.values()].filter(op => op.crashes > 0 || receipts.has(op.id))).toEqual([]);
}

/** Each write raises a lead's revision, so an op applied twice would show there. */
export function expectNothingDoubled({ saved, receipts, leads, activities, stageChanges }) {
  const undoneIds = saved.map(({ payload }) => payload.stageChangeId);

  /** Undefined where the ending no longer shows it, as for a move that was undone. */
  function hasWritten({ id, op }, lead) {
    if (op === 'moveLead' && !undoneIds.includes(id)) return stageChanges.has(id);
    if (op === 'reassignLead' || op === 'correctWonDate') return activities.has(id);
    if (op === 'editTask') return lead.deletedAt === null ? true : undefined;
    const mayFindItDone = ['moveLead', 'undoMove', 'removeActivity', 'reassignTask', 'deleteTask'];
    return mayFindItDone.includes(op) ? undefined : true;
  }

  for (const lead of leads.values()) {
    const forced = [...stageChanges.values()].filter(
      change => change.leadId === lead.id && change.byMemberId === null,
    );
    const writes = saved
      .filter(
        ({ id, op, payload }) =>
          payload.leadId === lead.id && receipts.has(id) && op !== 'deleteLead',
      )
      .map(op => hasWritten(op, lead))
      .concat(lead.deletedAt !== null);
    const count = isCounted => forced.length + writes.filter(isCounted).length;
    expect(lead.revision).toBeGreaterThanOrEqual(count(wrote => wrote === true));
    expect(lead.revision).toBeLessThanOrEqual(count(wrote => wrote !== false));
  }
}

/** Returns how many fields it could check. */
export function expectLastWordsToStand({ saved, leads, stages, receipts, refused }) {
  const histories = new Map();
  for (const op of saved.filter(each => ['editLead', 'moveLead', 'undoMove'].includes(each.op))) {
    for (const [field, value] of Object.entries(valuesSetBy(op))) {
      const key = `${op.payload.leadId}/${field}`;
      histories.set(key, [...(histories.get(key) ?? []), { ...op, field, value }]);
    }
  }

  const isToGoneStage = op => op.field === 'stageId' && !stages.has(op.value);
  const untouched = [...histories.values()].filter(history => {
    const last = history.at(-1);
    // A move into or out of a stage that is gone cannot be undone, and the member is told so.
    const hasVoidUndo = history.some(({ op }) => op === 'undoMove') && history.some(isToGoneStage);
    const canStand = !refused.has(last.id) && !isToGoneStage(last) && !hasVoidUndo;
    return canStand && history.every(op => op.memberId === last.memberId);
  });
  const broken = untouched.filter(history => {
    const { payload, field, value, phone } = history.at(-1);
    const lead = leads.get(payload.leadId);
    // Of one member's two phones, the first to reach the server wins, and the other shows a note.
    const hasLostToOtherPhone =
      history.some(op => op.phone !== phone) &&
      history.some(op => receipts.get(op.id)?.conflicts.length > 0);
    return (lead[field] ?? lead.custom[field]) !== value && !hasLostToOtherPhone;
  });
  expect(broken).toEqual([]);
  return untouched.length;
}

export function expectCredibleTimes({ leads, activities, stageChanges, members }) {
  const beganAt = Math.min(...[...members.values()].map(member => member.joinedAt));
  const entries = [...activities.values(), ...stageChanges.values()];
  const isCredible = ({ at, leadId }) =>
    at >= Math.max(beganAt, leads.get(leadId).createdAt) && at <= Date.now();
  expect(entries.filter(entry => !isCredible(entry))).toEqual([]);

  for (const { id, lastContactAt } of leads.values()) {
    const contacts = [...activities.values()].filter(each => each.leadId === id && isContact(each));
    expect(lastContactAt ?? -Infinity).toBe(Math.max(...contacts.map(contact => contact.at)));
  }
}

/** Each phone shows exactly the leads that its member may see, and stores no other. */
export async function expectNothingLeaked({ phones, leads, members }) {
  // Until the next change, a phone's own write keeps the time at which it was made.
  const comparable = list => byId(list.map(({ updatedAt: _, ...lead }) => lead));
  for (const phone of phones) {
    const member = members.get(phone.member.id);
    const visible = [...leads.values()].filter(
      lead => lead.deletedAt === null && oversees(member, lead.ownerId),
    );
    const expectSameLeads = () =>
      expect(Object.fromEntries(comparable(phone.leads()))).toEqual(
        Object.fromEntries(comparable(visible)),
      );
    await eventually(expectSameLeads, LONGEST_RECONNECTION);

    phone.goOffline();
    await phone.restart();
    const stored = new Set([...idsOf(phone.leads()), ...Object.keys(phone.state().timelines)]);
    expect([...stored].sort()).toEqual(idsOf(visible));
    await phone.quit();
  }
}
