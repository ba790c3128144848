import { uniqueEmail } from '../../dev/sample/people';
import { setMailSync } from '../../domain/integrations/calls';
import { isAwaitingContact, isOverdue } from '../../domain/leads/followUp';
import { MINUTE } from '../../domain/time';
import { readAll } from '../../functions/src/core/records';
import { readConnected } from '../../functions/src/integrations/connections';
import { logMails } from '../../functions/src/integrations/mailboxes/logMails';
import { syncMailboxes } from '../../functions/src/integrations/polling';
import { addSequence, alertsOf, emailStep, enrol, enrolmentOf } from '../automation/automation';
import { callAs, createTeam, refusal, services, takeTurnsOn } from '../support/server';
import { connect, messagesOf, secretsOf } from './support';

takeTurnsOn('syncMailboxes');

/** An Agent who has a lead, and a mailbox that has been synced once. */
async function withMailbox(service) {
  const team = await createTeam();
  await callAs(team.admin, setMailSync, { isOn: true });
  const lead = await team.addLead({ email: uniqueEmail(), ownerId: team.agent.id });
  const mailbox = await connect(team.agent, service);
  await mailbox.sync();
  return {
    ...mailbox,
    team,
    lead,
    addMail: values => mailbox.happen('mail', { correspondent: lead.email, ...values }),
    timeline: () => messagesOf(team, lead),
  };
}

describe.each(['gmail', 'outlook'])('%s', service => {
  let box;
  beforeEach(async () => {
    box = await withMailbox(service);
  });

  test('an empty mailbox shows its address and its last sync', async () => {
    expect(await box.status()).toMatchObject({
      accountName: box.account,
      status: 'connected',
      lastSyncAt: expect.any(Number),
    });
  });

  test('mail from a lead appears on its timeline', async () => {
    await box.addMail({ subject: 'Visit', text: "Tom & I can't" });
    await box.sync();

    expect(await box.timeline()).toMatchObject([
      { type: 'email', event: 'messageReceived', summary: "Visit\nTom & I can't" },
    ]);
  });

  test('mail to a lead appears on its timeline, whatever the case of the address', async () => {
    await box.addMail({ folder: 'sentitems', correspondent: box.lead.email.toUpperCase() });
    await box.sync();

    expect(await box.timeline()).toMatchObject([{ event: 'messageSent' }]);
  });

  test('drafts, and mail with strangers or a colleague’s leads, are not stored', async () => {
    const others = await box.team.addLead({ email: uniqueEmail() });
    await box.addMail({ folder: 'drafts' });
    await box.addMail({ correspondent: uniqueEmail() });
    await box.addMail({ correspondent: others.email });
    await box.sync();

    expect(await readAll(box.team.data.activities)).toEqual([]);
  });

  test('a reply stops the sequence and alerts the owner', async () => {
    const { team, lead } = box;
    await enrol(team.agent, await addSequence(team, [emailStep('Much later', 365)]), lead);
    await box.addMail();
    await box.sync();

    expect(await enrolmentOf(team, lead)).toMatchObject({ stopReason: 'replied' });
    expect(await alertsOf(team, team.agent)).toEqual(['leadReplied']);
  });

  test('an automatic reply shows on the timeline, and the sequence goes on with no alert', async () => {
    const { team, lead } = box;
    await enrol(team.agent, await addSequence(team, [emailStep('Much later', 365)]), lead);
    await box.addMail({ writer: 'responder' });
    await box.sync();

    expect(await box.timeline()).toHaveLength(1);
    expect(await enrolmentOf(team, lead)).toMatchObject({ status: 'active' });
    expect(await alertsOf(team, team.agent)).toEqual([]);
  });

  test('an expired client secret tells the member and the Admin', async () => {
    const expired = { clientId: 'dev-client', clientSecret: 'expired' };
    const outside = { ...services.outside, apps: { google: expired, microsoft: expired } };
    await expect(box.sync({ outside })).rejects.toMatchObject(refusal('badKeys'));

    expect(await alertsOf(box.team, box.team.agent)).toEqual(['integrationError']);
    expect(await alertsOf(box.team, box.team.admin)).toEqual(['integrationError']);
  });

  test('a second page is read', async () => {
    await box.addMail({ correspondent: uniqueEmail(), copies: 50 });
    await box.addMail();
    await box.sync();

    expect(await box.timeline()).toHaveLength(1);
  });

  test('an expired cursor loses no mail and repeats none', async () => {
    await box.addMail();
    await box.sync();
    await box.addMail();
    await box.addMail({ correspondent: uniqueEmail(), copies: 50 });
    await box.happen('expireCursors');
    await box.sync();

    expect(await box.timeline()).toHaveLength(2);
  });

  test('a 429 shows on the status, and a later sync carries on', async () => {
    await box.addMail({ copies: 3 });
    await box.happen('trouble', { fault: 'rateLimited', after: 1 });
    await expect(box.sync()).rejects.toMatchObject(refusal('rateLimited'));
    expect(await box.status()).toMatchObject({ status: 'connected', problem: 'rateLimited' });

    await box.happen('trouble', { fault: 'none' });
    await box.sync({ clock: () => Date.now() + MINUTE });
    expect(await box.timeline()).toHaveLength(3);
    expect(await box.status()).toMatchObject({ problem: null });
  });

  test('a revoked token sets the status to error and tells its member once', async () => {
    await box.happen('revoke');
    await expect(box.sync()).rejects.toMatchObject(refusal('revoked'));
    await expect(box.sync()).rejects.toMatchObject(refusal('revoked'));

    expect(await box.status()).toMatchObject({ status: 'error', problem: 'revoked' });
    expect(await alertsOf(box.team, box.team.agent)).toEqual(['integrationError']);
  });

  test('reconnecting brings the mail that came meanwhile', async () => {
    await box.happen('revoke');
    await box.addMail();
    await connect(box.team.agent, service, box.account);
    await box.sync();

    expect(await box.timeline()).toHaveLength(1);
  });
});

describe('mail with a lead', () => {
  let box;
  const readLead = () => box.team.readLead(box.lead.id);
  beforeEach(async () => {
    box = await withMailbox('gmail');
  });

  test('leaves it waiting if it wrote last, though the inbox is read before the sent mail', async () => {
    const mail = (id, minutesAgo, isSent) => ({
      id,
      isSent,
      isAutomatic: false,
      correspondents: [box.lead.email],
      subject: 'Site visit',
      preview: '',
      at: Date.now() - minutesAgo * MINUTE,
    });
    const connected = await readConnected(box.team.data, (await box.status()).id);
    await logMails(services, connected, [
      mail('question', 3, false),
      mail('further question', 1, false),
      mail('answer', 2, true),
    ]);

    expect(isAwaitingContact(await readLead())).toBe(true);
  });

  test('that the lead sends puts it on the waiting list, until the member writes back', async () => {
    await box.addMail();
    await box.sync();
    expect(isAwaitingContact(await readLead())).toBe(true);

    await box.addMail({ folder: 'sentitems' });
    await box.sync();
    expect(isAwaitingContact(await readLead())).toBe(false);
  });

  test.each([
    ['person', false],
    ['responder', true],
  ])('that is sent by a %s leaves a follow-up overdue: %s', async (writer, isStillOverdue) => {
    await box.team.data.leads
      .doc(box.lead.id)
      .update({ nextFollowUpAt: new Date(Date.now() - MINUTE) });
    await box.addMail({ folder: 'sentitems', writer });
    await box.sync();

    expect(isOverdue(await readLead(), Date.now())).toBe(isStillOverdue);
  });

  test('answers the deal that their reply went to, though that has another address', async () => {
    const { team, lead } = box;
    const deal = await team.addLead({
      email: uniqueEmail(),
      ownerId: team.agent.id,
      personId: lead.id,
      createdAt: lead.createdAt + MINUTE,
    });
    await box.addMail();
    await box.sync();
    expect(isAwaitingContact(await team.readLead(deal.id))).toBe(true);

    await box.addMail({ folder: 'sentitems' });
    await box.sync();
    expect(isAwaitingContact(await team.readLead(deal.id))).toBe(false);
  });

  test('that reaches its former owner stops the sequence, and the new owner hears of it', async () => {
    const { team, lead } = box;
    await enrol(team.agent, await addSequence(team, [emailStep('Much later', 365)]), lead);
    await team.change(team.admin, 'reassignLead', {
      leadId: lead.id,
      fromOwnerId: team.agent.id,
      toOwnerId: team.otherAgent.id,
    });
    await box.addMail();
    await box.sync();

    expect(await enrolmentOf(team, lead)).toMatchObject({ stopReason: 'replied' });
    expect(await alertsOf(team, team.otherAgent)).toContain('leadReplied');
    expect(await alertsOf(team, team.agent)).not.toContain('leadReplied');
  });
});

test('a mail that is in both of a member’s mailboxes appears once', async () => {
  const gmail = await withMailbox('gmail');
  const outlook = await connect(gmail.team.agent, 'outlook', gmail.account);
  await gmail.addMail();
  await gmail.sync();
  await outlook.sync();

  expect(await gmail.timeline()).toHaveLength(1);
});

test('the refresh token that Microsoft replaces is saved', async () => {
  const box = await withMailbox('outlook');
  const [before] = await secretsOf(box.team);
  await box.sync();

  const [after] = await secretsOf(box.team);
  expect(after.token).not.toBe(before.token);
});

describe('until its Retry-After has passed, Outlook is not read', () => {
  let box;
  let clock;
  beforeEach(async () => {
    box = await withMailbox('outlook');
    const now = Date.now();
    clock = () => now;
    await box.happen('trouble', { fault: 'rateLimited' });
    await Promise.allSettled([box.sync({ clock })]);
    await box.happen('trouble', { fault: 'none' });
    await box.addMail();
  });

  test('by Sync now', async () => {
    await expect(box.sync({ clock })).rejects.toMatchObject(refusal('rateLimited'));
  });

  test('by the job', async () => {
    await syncMailboxes({ ...services, clock }, Date.now());
    expect(await box.timeline()).toEqual([]);
  });
});

test('the job syncs one workspace’s mailbox though another’s fails', async () => {
  const failing = await withMailbox('gmail');
  const working = await withMailbox('gmail');
  await failing.happen('trouble', { fault: 'down' });
  await working.addMail();
  await syncMailboxes(services, Date.now());

  expect(await failing.status()).toMatchObject({ problem: 'unreachable' });
  expect(await working.timeline()).toHaveLength(1);
});
