import { screen } from '@testing-library/react-native';
import { DAY, HOUR } from '../../domain/time';
import { expectGone, openApp, openTab, tap, type } from '../support/app';
import { eventually } from '../support/eventually';
import { createWorkspace } from '../support/server';
import { leaveAndReturnBy, leaveBy } from './steps';

let workspace, meera, dev, phone;

beforeEach(async () => {
  workspace = await createWorkspace();
  [meera, dev] = await workspace.addLeads([
    { name: 'Meera Iyer', phone: '+919876500001', enquiredAt: Date.now() - HOUR },
    { name: 'Dev Anand', phone: '+919876500002', nextFollowUpAt: Date.now() - 2 * DAY },
    { name: 'Uma Anand', phone: '+919876500003', updatedAt: Date.now() - DAY },
  ]);
  phone = await openApp(workspace.admin);
});

async function startToday() {
  await tap('Work through today');
  await screen.findByText('Lead 1 of 2');
}

async function threeTaps(outcome, nextDate) {
  await leaveAndReturnBy(phone, 'Call');
  await tap(outcome);
  await screen.findByRole('heading', { name: 'Call logged' });
  await tap(nextDate);
}

const expectLogged = (lead, entries) =>
  eventually(async () => expect(await workspace.activitiesOf(lead.id)).toMatchObject(entries));

test('offline, today’s round calls the waiting enquiry and then the follow-up, in three taps each', async () => {
  phone.goOffline();
  await startToday();

  await threeTaps('No answer', 'In 2 hours');
  await screen.findByText('Lead 2 of 2');
  await threeTaps('Interested', 'Tomorrow');
  await screen.findByText('2 contacted, 0 skipped');
  phone.goOnline();

  expect(phone.openedLinks).toEqual(['tel:+919876500001', 'tel:+919876500002']);
  await expectLogged(meera, [{ outcome: 'noAnswer' }]);
  await expectLogged(dev, [{ outcome: 'interested' }]);
});

test('a call that is not logged leaves the round on that lead', async () => {
  await startToday();

  await leaveAndReturnBy(phone, 'Call');
  await tap('Not now');

  expect(await screen.findByText('Lead 1 of 2')).toBeOnTheScreen();
});

test('skipped leads are offered again once the rest are reached, by WhatsApp too', async () => {
  await startToday();
  await tap('Skip');
  await leaveAndReturnBy(phone, 'WhatsApp');
  await tap('Log it');
  await screen.findByText('1 contacted, 1 skipped');

  await tap('Go through the skipped ones');

  expect(await screen.findByText('Meera Iyer')).toBeOnTheScreen();
});

test('a lead that is deleted on its turn gives way to the next', async () => {
  await startToday();

  await workspace.change(workspace.admin, 'deleteLead', { leadId: meera.id });

  expect(await screen.findByText('Dev Anand')).toBeOnTheScreen();
});

test('an app that is closed during a call opens on the outcome, and then on the round as it stood', async () => {
  await startToday();
  await tap('Skip');
  await leaveBy(phone, 'Call');

  await phone.restart();
  await tap('Log it');

  expect(await screen.findByText('1 contacted, 1 skipped')).toBeOnTheScreen();
});

describe('a round made of a search', () => {
  beforeEach(async () => {
    await openTab('Leads');
    await type('Search leads', 'anand');
    await tap('More');
    await tap(/^Call one by one/);
    await tap('Skip');
    await tap('Back');
    await openTab('Home');
  });

  test('is taken up again from Home where it was left', async () => {
    await tap('Continue calling: 1 to go');

    expect(await screen.findByText('Lead 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('Uma Anand')).toBeOnTheScreen();
  });

  test('can be ended from Home', async () => {
    await tap('End the round');
    await screen.findByText('End this round?');
    await tap('End the round');

    await expectGone('End this round?');
    expect(screen.queryByText(/^Continue calling/)).not.toBeOnTheScreen();
  });
});
