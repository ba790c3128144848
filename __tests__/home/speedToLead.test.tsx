import { screen } from '@testing-library/react-native';
import { HOUR } from '../../domain/time';
import { inIndia, runLate, runOnTime } from '../alerts/jobs';
import { expectGone, openApp, tap } from '../support/app';
import { createTeam, createWorkspace, takeTurnsOn } from '../support/server';

takeTurnsOn('sendNudges');

test('Home lists an enquiry that nobody has answered, with the time waited', async () => {
  const { admin, addLeads } = await createWorkspace();
  await addLeads([
    { name: 'Meera Iyer', origin: 'form', createdAt: Date.now() - 3 * HOUR },
    { name: 'Omkar Patil', origin: 'hand' },
  ]);

  await openApp(admin);

  expect(await screen.findByText('Waiting for an answer')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Meera Iyer/ })).toHaveTextContent(/Waiting 3 h$/);
  expect(screen.queryByText('Omkar Patil')).toBeNull();
});

test('a logged call takes the enquiry off Home', async () => {
  const { admin, addLead, change } = await createWorkspace();
  const lead = await addLead({ origin: 'ad' });
  await openApp(admin);
  await screen.findByText('Waiting for an answer');

  await change(admin, 'logActivity', { leadId: lead.id, type: 'call' });

  await expectGone('Waiting for an answer');
});

test.each([
  ['agent', '11:15', /No contact yet, 15 minutes after their enquiry/],
  ['manager', '12:00', /Priya Nair has not made contact after 60 minutes/],
])('an enquiry at 11:00 nudges its %s at %s, and the nudge opens it', async (role, time, nudge) => {
  const team = await createTeam();
  await team.addLead({ origin: 'webhook', ownerId: team.agent.id, createdAt: inIndia('11:00') });
  await openApp(team[role]);

  await runOnTime('sendNudges', inIndia('11:00'));
  await runLate('sendNudges', inIndia(time));
  await tap('Notifications, 1 unread');
  await tap(nudge);

  expect(await screen.findByRole('heading', { name: 'Kiran Rao' })).toBeOnTheScreen();
});
