import { randomUUID } from 'node:crypto';
import { sendPuneTo } from '../../dev/sample/demoIntake';
import { mailTo, pushesTo } from '../../dev/standIns/client';
import { BLANK_FIELDS } from '../../domain/leadFields/schema';
import { waitingSince } from '../../domain/leads/followUp';
import { DAY } from '../../domain/time';
import { readAll } from '../../functions/src/core/records';
import { receiveEnquiries, receiveEnquiry } from '../../functions/src/intake/receiveEnquiries';
import { eventually } from '../support/eventually';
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
    await eventually(async () => expect(await mailTo(admin.email)).toHaveLength(1));
  });

  test('keeps all of a message that is longer than one entry', async () => {
    const { data, activitiesOf } = await createWorkspace();
    const words = Array.from({ length: 2000 }, (_, index) => `word${index}`).join(' ');
    const long = { ...enquiry(), answers: [{ label: 'Message', value: words }] };

    await receive(data, long);

    const newestFirst = (await activitiesOf(long.id)).sort((a, b) => b.at - a.at);
    expect(newestFirst.map(entry => entry.summary).join(' ')).toBe(`Message: ${words}`);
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

  test('only offers an address that the lead does not have', async () => {
    const { data, addLead, readLead, activitiesOf } = await createWorkspace();
    const { id } = await addLead({ phone });

    await receive(data, enquiry({ email: 'other@example.com' }));

    expect(await readLead(id)).toMatchObject({
      email: null,
      offeredAddresses: ['other@example.com'],
    });
    expect(await activitiesOf(id)).toMatchObject([{ summary: 'Email: other@example.com' }]);
  });

  test('puts a lead that was answered back on the waiting list', async () => {
    const { data, addLead, readLead } = await createWorkspace();
    const { id } = await addLead({ phone, lastContactAt: Date.now() - DAY });
    await receive(data, enquiry());
    expect(waitingSince(await readLead(id))).not.toBeNull();
  });

  test('is recognised by the second phone', async () => {
    const { data, addLead } = await createWorkspace();
    const { id } = await addLead({ phone: '+919988776655', secondPhone: phone });
    expect(await receiveEnquiry(services, data, enquiry())).toBe(id);
  });

  test('joins the open deal, not the won one', async () => {
    const { data, addLeads } = await createWorkspace();
    const [open] = await addLeads([
      { phone, createdAt: 1000 },
      { phone, stageId: 'won' },
    ]);
    expect(await receiveEnquiry(services, data, enquiry())).toBe(open.id);
  });

  test('on a family’s phone joins the deal in its own name', async () => {
    const { data, addLeads } = await createWorkspace();
    const [kiran] = await addLeads([
      { phone, createdAt: 1000 },
      { phone, name: 'Meera Rao' },
    ]);
    expect(await receiveEnquiry(services, data, enquiry())).toBe(kiran.id);
  });

  test('keeps what an earlier one in the same commit filled in', async () => {
    const { data } = await createWorkspace();
    await receive(data, enquiry(), enquiry({ city: 'Pune' }), enquiry({ city: 'Nashik' }));
    expect(await readAll(data.leads)).toMatchObject([{ city: 'Pune' }]);
  });
});

describe('a client whose deals are all closed', () => {
  test.each([{ stageId: 'won' }, { stageId: 'lost' }, { status: 'lost' }])(
    'gets a new deal with the same owner, after %j',
    async closing => {
      const { data, addLead, readLead, agent, otherAgent } = await createTeam();
      await sendPuneTo(data, [otherAgent]);
      const closed = await addLead({ ...closing, phone, ownerId: agent.id, company: 'Rao & Co' });

      const id = await receiveEnquiry(services, data, enquiry({ city: 'Pune' }));

      expect(await readLead(id)).toMatchObject({
        personId: closed.id,
        ownerId: agent.id,
        stageId: 'contact',
        company: 'Rao & Co',
        city: 'Pune',
        enquiredAt: expect.any(Number),
      });
    },
  );

  test('has nothing written into the won deal', async () => {
    const { data, addLead, readLead } = await createWorkspace();
    const won = await readLead((await addLead({ phone, stageId: 'won' })).id);
    await receive(data, enquiry({ dealValue: 5_000_000 }));
    expect(await readLead(won.id)).toEqual(won);
  });

  test('goes by the rules if their owner has left', async () => {
    const { data, addLead, readLead, agent, otherAgent } = await createTeam();
    await sendPuneTo(data, [otherAgent]);
    await addLead({ phone, stageId: 'won', ownerId: agent.id });
    await data.members.doc(agent.id).update({ active: false });

    const id = await receiveEnquiry(services, data, enquiry({ city: 'Pune' }));

    expect(await readLead(id)).toMatchObject({ ownerId: otherAgent.id });
  });

  test('keeps their own addresses, and a new one is only offered', async () => {
    const { data, addLead, readLead } = await createWorkspace();
    await addLead({ phone, email: 'kiran@example.com', stageId: 'won' });

    const id = await receiveEnquiry(services, data, enquiry({ email: 'other@example.com' }));

    expect(await readLead(id)).toMatchObject({
      email: 'kiran@example.com',
      offeredAddresses: ['other@example.com'],
    });
  });

  test('gets one new deal from several enquiries at once', async () => {
    const { data, addLead } = await createWorkspace();
    await addLead({ phone, stageId: 'won' });
    await Promise.all([receive(data, enquiry(), enquiry()), receive(data, enquiry())]);
    expect(await readAll(data.leads)).toHaveLength(2);
  });

  test('gets one new deal from enquiring at once by phone alone and by email alone', async () => {
    const email = 'kiran@example.com';
    const { data, addLead } = await createWorkspace();
    await addLead({ phone, email, stageId: 'won' });
    await Promise.all([receive(data, enquiry()), receive(data, enquiry({ phone: null, email }))]);
    expect(await readAll(data.leads)).toHaveLength(2);
  });

  test('gets no new deal from a chat message', async () => {
    const { data, addLead } = await createWorkspace();
    const { id } = await addLead({ phone, stageId: 'won' });
    expect(await receiveEnquiry(services, data, { ...enquiry(), origin: 'whatsapp' })).toBe(id);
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

  describe('with one enquiry that cannot be stored', () => {
    function spoiltCrowd() {
      const crowd = crowdFromPune(20);
      crowd[7].fields.area = undefined;
      return crowd;
    }

    test('fails only that one’s request', async () => {
      const { data } = await createWorkspace();
      const outcomes = await Promise.allSettled(
        spoiltCrowd().map(each => receiveEnquiry(services, data, each)),
      );
      expect(outcomes.flatMap(({ status }, index) => (status === 'rejected' ? index : []))).toEqual(
        [7],
      );
    });

    test('stores the rest of a batch before it reports the failure', async () => {
      const { data } = await createWorkspace();
      await expect(receive(data, ...spoiltCrowd())).rejects.toThrow();
      expect(await readAll(data.leads)).toHaveLength(19);
    });
  });

  test('is stored whole when one name holds half an emoji', async () => {
    const { data } = await createWorkspace();
    await receive(data, ...crowdFromPune(3), enquiry({ name: 'Kiran \ud83d' }));
    expect(await readAll(data.leads)).toHaveLength(4);
  });
});
