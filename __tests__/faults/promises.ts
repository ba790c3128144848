import { oversees } from '../../domain/access';
import { isContact } from '../../domain/leads/traces';
import { byId } from '../../domain/lists';
import { readAll } from '../../functions/src/core/records';
import { receiptsOf } from '../../functions/src/sync/receipts';
import { eventually } from '../support/eventually';
import { fateOf, ownHistoriesOf, valuesSetBy } from './lastWords';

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
    // An op with a word has raised a revision, even if it found its value set already.
    if (op !== 'reassignTask' && op !== 'editTask' && receipts.get(id).word) return true;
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

/** Returns how many fields had each fate. */
export function expectLastWordsToStand(ending) {
  const histories = ownHistoriesOf(ending);
  const fates = histories.map(history => fateOf(history, ending));
  expect(histories.filter((_, index) => fates[index] === 'broken')).toEqual([]);
  return [...new Set(fates)].map(fate => `${fates.filter(each => each === fate).length} ${fate}`);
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
