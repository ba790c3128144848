import { createSampleForm, sendPuneTo } from '../../dev/sample/demoIntake';
import { followUpAlert } from '../../domain/alerts/alert';
import { deactivateMember } from '../../domain/members/calls';
import { DAY, MINUTE } from '../../domain/time';
import { sendAlert } from '../../functions/src/alerts/sendAlert';
import { writePreference } from '../../src/store/preferences';
import { MEERA, postForm } from '../intake/posting';
import { callAs, createTeam, services } from '../support/server';
import { pocketPhone } from './PocketPhone';

const newLeadAlert = leadName => ({
  id: `newLead-${leadName}`,
  kind: 'newLead',
  params: { leadName, source: 'Website' },
  leadId: null,
});

async function agentWithClosedApp(leadValues = {}) {
  const team = await createTeam();
  const { data, agent } = team;
  const lead = await team.addLead({ ownerId: agent.id, ...leadValues });
  const alert = content => sendAlert(services, data, agent, content);
  return { ...team, lead, alert, phone: await pocketPhone(agent) };
}

test('a new lead gives one notification, however often the task runs', async () => {
  const { data, agent, phone } = await agentWithClosedApp();
  await sendPuneTo(data, [agent]);
  await postForm(await createSampleForm(data), { ...MEERA, city: 'Pune' });

  await phone.wake();
  await phone.wake();

  expect(phone.reminders.shown.map(({ title, body }) => title + body)).toEqual([
    expect.stringContaining(MEERA.name),
  ]);
});

test('several alerts that have gathered are one notification', async () => {
  const { alert, phone } = await agentWithClosedApp();
  for (const name of ['Meera', 'Farhan', 'Gauri']) await alert(newLeadAlert(name));

  await phone.wake();

  expect(phone.shownTitles()).toEqual(['3 new alerts']);
});

test('an alert that was read on another phone is not shown', async () => {
  const { data, agent, alert, phone } = await agentWithClosedApp();
  await alert(newLeadAlert('Meera'));
  await data.notificationsOf(agent.id).doc('newLead-Meera').update({ readAt: new Date() });

  await phone.wake();

  expect(phone.shownTitles()).toEqual([]);
});

test('the server’s alert does not repeat a reminder', async () => {
  const nextFollowUpAt = Date.now() + DAY;
  const { lead, alert, phone } = await agentWithClosedApp({ nextFollowUpAt });

  await phone.reminders.showDue(nextFollowUpAt);
  await alert(followUpAlert(lead, nextFollowUpAt));
  await phone.wake();

  expect(phone.shownTitles()).toEqual(['Follow up with Kiran Rao']);
});

test('a follow-up that fell due before the phone knew of it is shown, in the member’s language', async () => {
  const { change, manager, lead, alert, phone } = await agentWithClosedApp();
  await writePreference(phone.storage, 'language', 'hi');
  const after = { nextFollowUpAt: Date.now() - MINUTE };
  await change(manager, 'editLead', { leadId: lead.id, before: { nextFollowUpAt: null }, after });
  await alert(followUpAlert(lead, after.nextFollowUpAt));

  await phone.wake();

  expect(phone.shownTitles()).toEqual(['Kiran Rao से फ़ॉलो-अप करें']);
});

describe('a deactivated member’s phone', () => {
  async function wokenAfterDeactivation() {
    const { admin, agent, alert, phone } = await agentWithClosedApp({
      nextFollowUpAt: Date.now() + DAY,
    });
    expect(phone.scheduled()).toHaveLength(1);
    await alert(newLeadAlert('Meera'));
    await callAs(admin, deactivateMember, { memberId: agent.id, heirIds: [admin.id] });
    await phone.wake();
    return phone;
  }

  test('shows nothing, now or when a follow-up falls due', async () => {
    const phone = await wokenAfterDeactivation();

    await phone.reminders.showDue(Infinity);

    expect(phone.shownTitles()).toEqual([]);
  });

  test('no longer holds the leads', async () => {
    expect((await wokenAfterDeactivation()).storedText()).not.toContain('Kiran Rao');
  });
});

test('a phone whose sign-in has ended loses its reminders', async () => {
  const { phone } = await agentWithClosedApp({ nextFollowUpAt: Date.now() + DAY });
  phone.keychain.clear();

  await phone.wake();

  expect(phone.scheduled()).toEqual([]);
});
