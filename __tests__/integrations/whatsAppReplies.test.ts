import { tellOfWhatsApp } from '../../dev/standIns/outside/metaWebhooks';
import { isAwaitingContact } from '../../domain/leads/followUp';
import { recordOptOut } from '../../functions/src/sequences/optOuts';
import { addSequence, alertsOf, emailStep, enrol, enrolmentOf } from '../automation/automation';
import { createTeam, createWorkspace, services } from '../support/server';
import { connectNumber, leadsOf, messagesOf, overviewOf } from './support';

const KIRAN = { waId: '919876543210' };
const USERNAME_ONLY = { waId: '', userId: 'IN.42' };

let team;
let number;
beforeEach(async () => {
  team = await createTeam();
  number = await connectNumber(team.admin);
});

const write = (sender, body = 'Hello') => number.happen('whatsAppMessage', { ...sender, body });
const tell = async (news, field) => tellOfWhatsApp(await number.read(), news, field);
const markDeleted = lead => team.data.leads.doc(lead.id).update({ deletedAt: new Date() });

describe('a message from a lead', () => {
  let lead;
  beforeEach(async () => {
    lead = await team.addLead({ phone: '+919876543210', ownerId: team.agent.id });
  });

  test('lands on its timeline and alerts its owner, once however often it is delivered', async () => {
    await write(KIRAN, 'Saturday suits me');
    await number.happen('repeat');

    expect(await messagesOf(team, lead)).toMatchObject([
      { type: 'whatsapp', summary: 'Saturday suits me' },
    ]);
    expect(await alertsOf(team, team.agent)).toEqual(['leadReplied']);
  });

  test('stops its sequence', async () => {
    await enrol(team.agent, await addSequence(team, [emailStep('Much later', 365)]), lead);
    await write(KIRAN);

    expect(await enrolmentOf(team, lead)).toMatchObject({ stopReason: 'replied' });
  });

  test('that comes late stops no sequence begun since it was written', async () => {
    await enrol(team.agent, await addSequence(team, [emailStep('Much later', 365)]), lead);
    await tell({ messages: [{ id: 'old', from: KIRAN.waId, timestamp: '1000', type: 'audio' }] });

    expect(await messagesOf(team, lead)).toMatchObject([{ summary: '[audio]' }]);
    expect(await enrolmentOf(team, lead)).toMatchObject({ status: 'active' });
  });

  test.each(['STOP', 'stop.', 'Stop promotions', 'बंद करो'])('opts out with “%s”', async body => {
    await write(KIRAN, body);
    expect((await team.readLead(lead.id)).optedOutAt).not.toBeNull();
  });

  test('does not opt out by mentioning a stop', async () => {
    await write(KIRAN, 'Stop by at five');
    expect((await team.readLead(lead.id)).optedOutAt).toBeNull();
  });

  test('that was cut off reaches a second lead with that phone when it comes again', async () => {
    const twin = await team.addLead({ phone: lead.phone });
    await write(KIRAN);
    await team.data.activities.doc((await messagesOf(team, twin))[0].id).delete();
    await number.happen('repeat');

    expect(await messagesOf(team, twin)).toHaveLength(1);
  });

  test('still finds it after its phone is hidden behind a username', async () => {
    await write({ ...KIRAN, userId: 'IN.42' });
    await write(USERNAME_ONLY);

    expect(await messagesOf(team, lead)).toHaveLength(2);
  });
});

describe('a message from a client', () => {
  const WON = { phone: '+919876543210', stageId: 'won', wonAt: 1 };
  const waitingIds = async () =>
    (await leadsOf(team)).filter(isAwaitingContact).map(({ id }) => id);

  test('whose deals are all closed opens none, and their last one waits for an answer', async () => {
    const first = await team.addLead({ ...WON, createdAt: 1 });
    const last = await team.addLead({ ...WON, personId: first.id });
    await write(KIRAN);

    expect(await leadsOf(team)).toHaveLength(2);
    expect(await waitingIds()).toEqual([last.id]);
  });

  test('goes to their open deal, though that has another phone', async () => {
    const won = await team.addLead(WON);
    const open = await team.addLead({ phone: '+919876500000', personId: won.id });
    await write(KIRAN);

    expect(await waitingIds()).toEqual([open.id]);
    expect(await messagesOf(team, won)).toEqual([]);
  });

  test('finds them by their second phone', async () => {
    const lead = await team.addLead({ phone: '+919876500000', secondPhone: '+919876543210' });
    await write(KIRAN, 'STOP');

    expect(await messagesOf(team, lead)).toHaveLength(1);
    expect((await team.readLead(lead.id)).optedOutAt).not.toBeNull();
  });
});

describe('a person’s latest word on messages', () => {
  const from = KIRAN.waId;
  const say = (body, timestamp, sender = { from }) =>
    tell({ messages: [{ ...sender, id: body, timestamp, type: 'text', text: { body } }] });
  const prefer = (value, timestamp) =>
    tell({ user_preferences: [{ wa_id: from, value, timestamp }] }, 'user_preferences');

  let lead;
  const isOptedOut = async () => (await team.readLead(lead.id)).optedOutAt !== null;
  beforeEach(async () => {
    lead = await team.addLead({ phone: '+919876543210', email: 'kiran@example.com' });
  });

  test.each([
    ['STOP', 1000, 'START', 2000, false],
    ['START', 2000, 'STOP', 1000, false],
    ['START', 1000, 'STOP', 2000, true],
    ['STOP', 2000, 'START', 1000, true],
  ])('stands when %s of %i comes before %s of %i', async (first, at, second, secondAt, isOut) => {
    await say(first, at);
    await say(second, secondAt);

    expect(await isOptedOut()).toBe(isOut);
  });

  test('can be given through WhatsApp’s own setting', async () => {
    await prefer('stop', 1000);
    expect(await isOptedOut()).toBe(true);

    await prefer('resume', 2000);
    expect(await isOptedOut()).toBe(false);
  });

  test('can be given from behind a username', async () => {
    await write({ ...KIRAN, userId: 'IN.42' });
    await say('STOP', 1000, { from_user_id: 'IN.42' });
    expect(await isOptedOut()).toBe(true);

    await say('START', 2000, { from_user_id: 'IN.42' });
    expect(await isOptedOut()).toBe(false);
  });

  test('outweighs an older failure which says that they had stopped', async () => {
    const failure = { id: 'one', status: 'failed', errors: [{ code: 131050 }] };
    await prefer('resume', 2000);
    await tell({ statuses: [{ ...failure, recipient_id: from, timestamp: '1000' }] });

    expect(await isOptedOut()).toBe(false);
  });

  test('does not lift the opt-out of their email', async () => {
    await recordOptOut({ ...services, clock: () => 0 }, team.data, lead);
    await say('START', 2000);

    expect(await isOptedOut()).toBe(true);
  });
});

describe('a new sender', () => {
  test('becomes a lead through the intake', async () => {
    await write({ name: 'Ira Gokhale', waId: '917012345678' }, 'Is the flat free?');

    const [lead] = await leadsOf(team);
    expect(lead).toMatchObject({ name: 'Ira Gokhale', phone: '+917012345678', source: 'WhatsApp' });
    expect(await messagesOf(team, lead)).toMatchObject([{ summary: 'Is the flat free?' }]);
    expect(await alertsOf(team, team.admin)).toEqual(['newLead']);
  });

  test('with only a business-scoped id makes one lead of messages that come together', async () => {
    await Promise.all([write(USERNAME_ONLY), write(USERNAME_ONLY), write(USERNAME_ONLY)]);

    const leads = await leadsOf(team);
    expect(leads).toMatchObject([{ phone: null }]);
    expect(await messagesOf(team, leads[0])).toHaveLength(3);
  });

  test('stays one lead when that id changes', async () => {
    await write(USERNAME_ONLY);
    const system = { type: 'user_changed_user_id', previous_user_id: 'IN.42', user_id: 'IN.43' };
    await tell({ messages: [{ id: 'change', timestamp: '1000', type: 'system', system }] });
    await write({ waId: '', userId: 'IN.43' });

    expect(await leadsOf(team)).toHaveLength(1);
  });

  test('who says only STOP becomes no lead', async () => {
    await write(USERNAME_ONLY, 'STOP');
    expect(await leadsOf(team)).toEqual([]);
  });

  test('who once said STOP becomes a lead that is opted out', async () => {
    await write(USERNAME_ONLY, 'STOP');
    await write(USERNAME_ONLY);

    expect(await leadsOf(team)).toMatchObject([{ optedOutAt: expect.any(Number) }]);
  });

  test('whose lead was deleted makes another by writing again, but not by a repeat', async () => {
    await write(KIRAN);
    await markDeleted((await leadsOf(team))[0]);
    await number.happen('repeat');
    expect(await leadsOf(team)).toHaveLength(1);

    await write(KIRAN);
    expect(await leadsOf(team)).toHaveLength(2);
  });
});

describe('the webhook', () => {
  test('takes a delivery with nothing in it', async () => {
    expect(await tell({ statuses: [{ id: 'one', status: 'read', timestamp: '1000' }] })).toBe(200);
  });

  test('does not undo a reconnection with old news of a restriction', async () => {
    const errors = [{ code: 131042 }];
    await tell({ statuses: [{ id: 'one', status: 'failed', timestamp: '1000', errors }] });

    expect(await number.status()).toMatchObject({ status: 'connected' });
  });

  test('refuses Meta’s check with a wrong verify token', async () => {
    const { url } = (await overviewOf(team.admin)).whatsAppHook;
    expect(await number.happen('whatsAppHook', { url, verifyToken: 'wrong' })).toBe(403);
  });

  test('refuses a delivery that was signed for another workspace', async () => {
    const other = await connectNumber((await createWorkspace()).admin);
    await other.happen('whatsAppHook', (await overviewOf(team.admin)).whatsAppHook);

    expect(await other.happen('whatsAppMessage')).toBe(401);
    expect(await leadsOf(team)).toEqual([]);
  });

  test('ignores another number of the same Meta app', async () => {
    const messages = [{ id: 'one', from: KIRAN.waId, timestamp: '1000', type: 'audio' }];

    expect(await tell({ metadata: { phone_number_id: '1' }, messages })).toBe(200);
    expect(await leadsOf(team)).toEqual([]);
  });
});
