import { randomUUID } from 'node:crypto';
import { writeRecords } from '../../dev/sample/writeRecords';
import { NO_CONTACT } from '../../domain/leadFields/addresses';
import { personOf } from '../../domain/model/lead';
import { newTask } from '../../domain/model/task';
import { newActivity } from '../../domain/model/timeline';
import { linkDeals, mergeLeads } from '../../domain/people/calls';
import { DAY, MINUTE } from '../../domain/time';
import { readAll, recordsIn } from '../../functions/src/core/records';
import { finishInterruptedMerges } from '../../functions/src/people/finishMerge';
import { mergePair } from '../../functions/src/people/mergePair';
import { enrolmentId, enrolmentsIn } from '../../functions/src/sequences/collections';
import { readOptOuts, recordOptOut } from '../../functions/src/sequences/optOuts';
import { at } from '../support/samples';
import { callAs, createTeam, refusal, services } from '../support/server';

const phone = '+919876543210';

let team;
beforeAll(async () => {
  team = await createTeam();
});

const twoLeads = (kept = {}, other = {}) => team.addLeads([kept, { name: 'K. Rao', ...other }]);
const merge = (kept, other, member = team.admin) =>
  callAs(member, mergeLeads, { keptId: kept.id, otherId: other.id });
const heldBy = (lead, collection) => readAll(collection.where('leadId', '==', lead.id));
const notesOf = async lead =>
  (await team.activitiesOf(lead.id)).filter(activity => activity.type === 'note');

function addNotes(lead, length) {
  const note = () => newActivity({ id: randomUUID(), leadId: lead.id, type: 'note', at: 1000 });
  return writeRecords(team.data.activities, Array.from({ length }, note));
}

describe('merging two saved leads', () => {
  test('fills the kept lead’s blanks, and erases the other', async () => {
    const [kept, other] = await twoLeads({ city: 'Pune' }, { city: 'Thane', area: 'Baner', phone });

    await merge(kept, other);

    expect(await team.readLead(kept.id)).toMatchObject({ city: 'Pune', area: 'Baner', phone });
    expect(await team.readLead(other.id)).toBeUndefined();
  });

  test('puts what differs on the timeline, with times in the member’s zone', async () => {
    const [kept, other] = await twoLeads(
      { city: 'Pune', nextFollowUpAt: at('2031-03-01 10:00') },
      {
        city: 'Thane',
        nextFollowUpAt: at('2031-03-02 00:30'),
        stageId: 'demo',
        ownerId: team.agent.id,
      },
    );

    await merge(kept, other);

    const [entry] = await team.activitiesOf(kept.id);
    expect(entry.summary.split('\n')).toEqual([
      'Name: K. Rao',
      'City: Thane',
      'Next follow-up: 2 Mar 2031, 00:30',
      'Stage: Demo',
      'Owner: Priya Nair',
    ]);
  });

  test('moves a timeline that is longer than one commit', async () => {
    const [kept, other] = await twoLeads();
    await addNotes(other, 410);

    await merge(kept, other);

    expect(await notesOf(kept)).toHaveLength(410);
  });

  test('gives the other owner’s open task to the kept lead’s owner', async () => {
    const { agent, otherAgent, data } = team;
    const [kept, other] = await twoLeads({ ownerId: agent.id }, { ownerId: otherAgent.id });
    const task = { id: randomUUID(), leadId: other.id, title: 'Send the plan', dueAt: 1000 };
    await writeRecords(data.tasks, [
      newTask({ ...task, assigneeId: otherAgent.id, createdById: otherAgent.id }),
    ]);

    await merge(kept, other);

    expect(await heldBy(kept, data.tasks)).toMatchObject([{ id: task.id, assigneeId: agent.id }]);
  });

  test('carries a running sequence on from the step that it had reached', async () => {
    const [kept, other] = await twoLeads();
    const progress = { sequenceId: 'welcome', status: 'active', passedStepIds: ['first'] };
    const id = enrolmentId(other.id, 'welcome');
    await writeRecords(enrolmentsIn(team.data), [{ ...progress, id, leadId: other.id }]);

    await merge(kept, other);

    expect(await heldBy(kept, enrolmentsIn(team.data))).toMatchObject([
      { ...progress, id: enrolmentId(kept.id, 'welcome') },
    ]);
  });

  test('sends the person’s WhatsApp messages to the kept lead', async () => {
    const [kept, other] = await twoLeads();
    const senders = recordsIn(team.data.workspace, 'whatsAppSenders');
    await writeRecords(senders, [{ id: randomUUID(), userId: 'IN.1', leadId: other.id, at: 1000 }]);

    await merge(kept, other);

    expect(await heldBy(kept, senders)).toMatchObject([{ userId: 'IN.1' }]);
  });

  test('carries an opt-out over to the kept lead’s addresses', async () => {
    const [kept, other] = await twoLeads({ email: 'a@example.com' }, { email: 'b@example.com' });
    await recordOptOut(services, team.data, { ...NO_CONTACT, email: other.email });

    await merge(kept, other);

    const hasOptedOut = await readOptOuts(team.data, [kept]);
    expect(hasOptedOut(kept)).toBe(true);
  });

  test('brings along the other lead’s further deals', async () => {
    const [kept, other] = await twoLeads();
    const further = await team.addLead({ personId: other.id });

    await merge(kept, other);

    expect(personOf(await team.readLead(further.id))).toBe(kept.id);
  });

  test('does nothing more when it is sent twice', async () => {
    const [kept, other] = await twoLeads();

    await merge(kept, other);
    await merge(kept, other);

    expect(await team.activitiesOf(kept.id)).toHaveLength(1);
  });

  test('both ways at once leaves one lead', async () => {
    const [a, b] = await twoLeads();

    await Promise.allSettled([merge(a, b), merge(b, a)]);

    const left = [await team.readLead(a.id), await team.readLead(b.id)];
    expect(left.filter(Boolean)).toHaveLength(1);
  });
});

describe('a merge that is cut off', () => {
  /** The database fails as the first of the history is about to move. */
  async function interruptMerge(kept, other) {
    const tasks = {
      where() {
        throw new Error('Unavailable');
      },
    };
    const caller = { member: team.admin, data: { ...team.data, tasks } };
    await expect(
      mergePair(services, caller, { keptId: kept.id, otherId: other.id }),
    ).rejects.toThrow('Unavailable');
  }
  const runJob = () => finishInterruptedMerges(services, Date.now() + 5 * MINUTE);

  test('is finished by the job', async () => {
    const [kept, other] = await twoLeads();
    await addNotes(other, 2);
    await interruptMerge(kept, other);

    await runJob();

    expect(await notesOf(kept)).toHaveLength(2);
  });

  test('follows the kept lead into a later merge', async () => {
    const [kept, other] = await twoLeads();
    const third = await team.addLead();
    await addNotes(other, 2);
    await interruptMerge(kept, other);
    await merge(third, kept);

    await runJob();

    expect(await notesOf(third)).toHaveLength(2);
  });
});

describe('a merge is refused', () => {
  test.each(['agent', 'manager'])('to an %s who may change only one of the two', async role => {
    const [own, others] = await twoLeads(
      { ownerId: team.agent.id },
      { ownerId: team.otherAgent.id },
    );
    await expect(merge(own, others, team[role])).rejects.toMatchObject(refusal('notAllowed'));
    await expect(merge(others, own, team[role])).rejects.toMatchObject(refusal('notAllowed'));
  });

  test('into a deleted lead', async () => {
    const [kept, other] = await twoLeads({ deletedAt: Date.now() });
    await expect(merge(kept, other)).rejects.toMatchObject(refusal('leadGone'));
  });

  test('of a lead with itself', async () => {
    const lead = await team.addLead();
    await expect(merge(lead, lead)).rejects.toMatchObject(refusal('badInput'));
  });

  test('if it would take a win out of an earlier month', async () => {
    const won = { stageId: 'won', wonAt: Date.now() - 40 * DAY };
    const [kept, other] = await twoLeads(won, won);
    await expect(merge(kept, other)).rejects.toMatchObject(refusal('earlierWinWouldBeLost'));
  });
});

describe('keeping both', () => {
  const link = (member, kept, other) =>
    callAs(member, linkDeals, { keptId: kept.id, otherId: other.id });

  test('makes all the deals of both one person’s', async () => {
    const [kept, first] = await twoLeads();
    const second = await team.addLead({ personId: first.id });

    await link(team.admin, kept, second);

    const deals = await Promise.all([kept, first, second].map(({ id }) => team.readLead(id)));
    expect(deals.map(personOf)).toEqual([kept.id, kept.id, kept.id]);
  });

  test('is refused to a member who may change only one', async () => {
    const [own, others] = await twoLeads({ ownerId: team.agent.id });
    await expect(link(team.agent, own, others)).rejects.toMatchObject(refusal('notAllowed'));
  });
});
