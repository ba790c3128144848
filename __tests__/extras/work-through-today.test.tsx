import { screen } from '@testing-library/react-native';
import { DAY } from '../../domain/time';
import { openApp, tap } from '../support/app';
import { eventually } from '../support/eventually';
import { createWorkspace } from '../support/server';

let workspace, meera, dev, phone;

beforeEach(async () => {
  workspace = await createWorkspace();
  [meera, dev] = await workspace.addLeads([
    { name: 'Meera Iyer', phone: '+919876500001', nextFollowUpAt: Date.now() - 2 * DAY },
    { name: 'Dev Anand', phone: '+919876500002', nextFollowUpAt: Date.now() },
    { name: 'Not Due', phone: '+919876500003', nextFollowUpAt: Date.now() + 3 * DAY },
  ]);
  phone = await openApp(workspace.admin);
  await tap('Work through today');
  await screen.findByText('Lead 1 of 2');
});

async function threeTaps(lead, outcome, nextDate) {
  await screen.findByText(lead.name);
  await tap('Call');
  await tap(outcome);
  await tap(nextDate);
}

const expectCalls = (lead, calls) =>
  eventually(async () => expect(await workspace.activitiesOf(lead.id)).toMatchObject(calls));

test('three taps dial a lead, log the call, set the next date and bring the next lead', async () => {
  await threeTaps(meera, 'Interested', 'In 3 days');

  expect(await screen.findByText('Lead 2 of 2')).toBeOnTheScreen();
  expect(phone.openedLinks).toEqual(['tel:+919876500001']);
  await expectCalls(meera, [{ type: 'call', outcome: 'interested' }]);
  await eventually(async () =>
    expect((await workspace.readLead(meera.id)).nextFollowUpAt).toBeGreaterThan(Date.now() + DAY),
  );
});

test('the whole round works offline, and is sent on reconnecting', async () => {
  phone.goOffline();

  await threeTaps(meera, 'No answer', 'In 2 hours');
  await threeTaps(dev, 'Not interested', 'No follow-up');
  await screen.findByText('2 called, 0 skipped');
  phone.goOnline();

  await expectCalls(meera, [{ outcome: 'noAnswer' }]);
  await expectCalls(dev, [{ outcome: 'notInterested' }]);
});

test('a second outcome corrects the call, and does not log another', async () => {
  await tap('Call');
  await tap('No answer');
  await screen.findByText('Tomorrow');

  await tap('Call back');

  await expectCalls(meera, [{ outcome: 'callBack' }]);
});

test('skipped leads are offered again at the end', async () => {
  await tap('Skip');
  await threeTaps(dev, 'Interested', 'In a week');
  await screen.findByText('1 called, 1 skipped');

  await tap('Go through the skipped ones');

  expect(await screen.findByText('Meera Iyer')).toBeOnTheScreen();
});

test('a lead deleted in the middle of its call gives way to the next', async () => {
  await tap('Call');

  await workspace.change(workspace.admin, 'deleteLead', { leadId: meera.id });

  expect(await screen.findByText('Dev Anand')).toBeOnTheScreen();
  expect(screen.queryByText('How did it go?')).not.toBeOnTheScreen();
});
