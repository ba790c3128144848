import { randomUUID } from 'node:crypto';
import { sendPuneTo } from '../../dev/sample/demoIntake';
import { mailTo, pushesTo } from '../../dev/standIns/client';
import { BLANK_FIELDS } from '../../domain/leadFields/schema';
import { readAll } from '../../functions/src/core/records';
import { receiveEnquiries, receiveEnquiry } from '../../functions/src/intake/receiveEnquiries';
import { createTeam, createWorkspace, services } from '../support/server';

const phone = '+919876543210';

const enquiry = (values = {}) => ({
  id: randomUUID(),
  origin: 'form',
  fields: { ...BLANK_FIELDS, name: 'Kiran Rao', phone, ...values },
});
const crowdFromPune = length =>
  Array.from({ length }, (_, n) => enquiry({ phone: `+91${9800000000 + n}`, city: 'Pune' }));
const receive = (data, ...enquiries) => receiveEnquiries(services, data, enquiries);

async function leadCountsOf(data, members) {
  const leads = await readAll(data.leads);
  return members.map(member => leads.filter(lead => lead.ownerId === member.id).length);
}

describe('a new enquiry', () => {
  test('that no rule matches is the Admin’s, with a first stage change', async () => {
    const { data, admin } = await createWorkspace();
    await receive(data, enquiry());
    expect(await readAll(data.leads)).toMatchObject([{ ownerId: admin.id }]);
    expect(await readAll(data.stageChanges)).toMatchObject([{ toStageId: 'contact' }]);
  });

  test('that is delivered twice alerts its owner once by inbox, push and mail', async () => {
    const { data, admin } = await createWorkspace();
    const repeated = enquiry();

    await receive(data, repeated);
    await receive(data, repeated);

    expect(await readAll(data.notificationsOf(admin.id))).toMatchObject([{ kind: 'newLead' }]);
    expect(await pushesTo(admin.id)).toHaveLength(1);
    expect(await mailTo(admin.email)).toHaveLength(1);
  });

  test('does not join a deleted lead', async () => {
    const { data, addLead } = await createWorkspace();
    const deleted = await addLead({ phone, deletedAt: Date.now() });
    expect(await receiveEnquiry(services, data, enquiry())).not.toBe(deleted.id);
  });
});

describe('a repeat enquiry', () => {
  test('fills the lead’s blanks, and notes what differs', async () => {
    const { data, addLead, readLead, activitiesOf } = await createWorkspace();
    const { id, revision } = await addLead({ phone, city: 'Mumbai', stageId: 'demo' });

    await receive(data, enquiry({ city: 'Pune', area: 'Baner' }));

    expect(await readLead(id)).toMatchObject({
      city: 'Mumbai',
      area: 'Baner',
      stageId: 'demo',
      revision: revision + 1,
    });
    expect(await activitiesOf(id)).toMatchObject([{ summary: 'City: Pune' }]);
  });

  test('alerts the lead’s owner, whatever the rules say', async () => {
    const { data, addLead, agent, otherAgent } = await createTeam();
    await sendPuneTo(data, [otherAgent]);
    await addLead({ phone, ownerId: agent.id });

    await receive(data, enquiry({ city: 'Pune' }));

    expect(await pushesTo(agent.id)).toMatchObject([{ data: { kind: 'repeatEnquiry' } }]);
    expect(await pushesTo(otherAgent.id)).toEqual([]);
  });

  test('only notes an address that the lead does not have', async () => {
    const { data, addLead, readLead, activitiesOf } = await createWorkspace();
    const { id } = await addLead({ phone });

    await receive(data, enquiry({ email: 'other@example.com' }));

    expect(await readLead(id)).toMatchObject({ email: null });
    expect(await activitiesOf(id)).toMatchObject([{ summary: 'Email: other@example.com' }]);
  });

  test('keeps what an earlier one in the same commit filled in', async () => {
    const { data } = await createWorkspace();
    await receive(data, enquiry(), enquiry({ city: 'Pune' }), enquiry({ city: 'Nashik' }));
    expect(await readAll(data.leads)).toMatchObject([{ city: 'Pune' }]);
  });
});

describe('a crowd', () => {
  test('too large for one commit is dealt out evenly', async () => {
    const { data, agent, otherAgent } = await createTeam();
    await sendPuneTo(data, [agent, otherAgent]);
    await receive(data, ...crowdFromPune(90));
    expect(await leadCountsOf(data, [agent, otherAgent])).toEqual([45, 45]);
  });

  describe.each([
    ['on one instance', (data, each) => receiveEnquiry(services, data, each)],
    ['in racing commits', receive],
  ])('%s', (_, receiveOne) => {
    test('is dealt out evenly', async () => {
      const { data, agent, otherAgent } = await createTeam();
      await sendPuneTo(data, [agent, otherAgent]);
      await Promise.all(crowdFromPune(6).map(each => receiveOne(data, each)));
      expect(await leadCountsOf(data, [agent, otherAgent])).toEqual([3, 3]);
    });

    test('with one phone makes one lead, which keeps every enquiry', async () => {
      const { data } = await createWorkspace();
      await Promise.all(Array.from({ length: 5 }, () => receiveOne(data, enquiry())));
      expect(await readAll(data.leads)).toHaveLength(1);
      expect(await readAll(data.activities)).toHaveLength(5);
    });
  });

  test('is not held up by a commit that fails', async () => {
    const { data } = await createWorkspace();
    const unstorable = enquiry({ phone: '+919800000000', city: undefined });

    const outcomes = await Promise.allSettled(
      [unstorable, enquiry()].map(each => receiveEnquiry(services, data, each)),
    );

    expect(outcomes.map(outcome => outcome.status)).toEqual(['rejected', 'fulfilled']);
  });
});
