import { screen } from '@testing-library/react-native';
import { DAY } from '../../domain/time';
import { expectGone, pickDate, tap, type } from '../support/app';
import { expectOpened } from '../support/leadScreens';
import { at } from '../support/samples';
import { openKiran } from './openKiran';

describe('reaching a lead', () => {
  test.each([
    ['Call', 'tel:+919876543210'],
    ['WhatsApp', 'https://wa.me/919876543210'],
    ['Email', 'mailto:kiran@example.com'],
  ])('%s opens its app, and offers to log it on return', async (button, link) => {
    const { phone, expectOnServer } = await openKiran();

    await tap(button);
    await expectOpened(phone, link);
    expect(screen.queryByText('Log this activity?')).not.toBeOnTheScreen();
    phone.comeBack();
    await tap('Log it');

    await expectOnServer([{ type: button.toLowerCase() }]);
  });

  test('the second phone can be called', async () => {
    const { phone } = await openKiran({ secondPhone: '+919876500001' });

    await tap('Call');
    await tap(/Second phone/);

    await expectOpened(phone, 'tel:+919876500001');
  });

  test('a file goes to the share sheet, and its name is logged', async () => {
    const { phone, expectOnServer } = await openKiran();
    phone.offerFile('Brochure.pdf', '%PDF');

    await tap('Send a file');
    await tap('Log it');

    expect(phone.shared).toMatchObject([{ name: 'Brochure.pdf' }]);
    await expectOnServer([{ type: 'whatsapp', summary: 'Sent a file: Brochure.pdf' }]);
  });

  test('a phone with no mail app says so, and has nothing to log', async () => {
    const { phone } = await openKiran();
    phone.links.open = () => Promise.reject(new Error('No activity found'));

    await tap('Email');
    await screen.findByText('No mail app could be opened on this phone.');
    phone.comeBack();

    expect(screen.queryByText('Log this activity?')).not.toBeOnTheScreen();
  });
});

describe('the quick log', () => {
  test('one tap saves a meeting', async () => {
    const { expectOnServer } = await openKiran();

    await tap('Log meeting');

    await expectOnServer([{ type: 'meeting', outcome: null }]);
  });

  test('an outcome, a note and a duration join the call just logged', async () => {
    const { expectOnServer } = await openKiran();

    await tap('Log call');
    await tap('Interested');
    await type('Remark', 'Wants a sea view');
    await type('Minutes', '12');
    await tap('Done');

    expect(await screen.findByText('Call · Interested · 12 min')).toBeOnTheScreen();
    await expectOnServer([{ outcome: 'interested', summary: 'Wants a sea view', durationMin: 12 }]);
  });

  test('a duration that is not whole minutes is marked at its field', async () => {
    await openKiran();

    await tap('Log call');
    await type('Minutes', '1.5');
    await tap('Done');

    expect(await screen.findByText('Whole minutes, up to 1,440.')).toBeOnTheScreen();
  });

  test('closing a half-written note asks first, and keeps the text', async () => {
    const { expectOnServer } = await openKiran();

    await tap('Add note');
    await type('Note', 'Prefers Sundays');
    await tap('Close');
    await tap('Keep editing');
    await tap('Save note');

    await expectOnServer([{ type: 'note', summary: 'Prefers Sundays', internal: true }]);
  });
});

describe('the follow-up', () => {
  test('a call clears an overdue follow-up', async () => {
    await openKiran({ nextFollowUpAt: Date.now() - 2 * DAY });
    await screen.findByText('Follow-up overdue by 2 days');

    await tap('Log call');
    await tap('Done');

    expect(await screen.findByText('Set a follow-up')).toBeOnTheScreen();
  });

  test('a call before the follow-up says that it stands, and one tap moves it', async () => {
    await openKiran({ nextFollowUpAt: at('2999-04-03 16:00') });

    await tap('Log call');
    await screen.findByText(/^Still due: 3 Apr 2999, 4:00 pm/);
    await tap('In a week');

    expect(await screen.findByRole('button', { name: /, 10:00 am$/ })).toBeOnTheScreen();
  });

  test('it can be set to an exact time, then cleared', async () => {
    await openKiran();

    await tap('Set a follow-up');
    await tap('Pick a time');
    await pickDate(at('2999-04-03 16:30'));
    await tap(/3 Apr 2999, 4:30 pm/);
    await tap('No follow-up');

    expect(await screen.findByText('Set a follow-up')).toBeOnTheScreen();
    await expectGone(/3 Apr 2999/);
  });

  test('a time that has passed is refused', async () => {
    await openKiran();

    await tap('Set a follow-up');
    await tap('Pick a time');
    await pickDate(Date.now() - DAY);

    expect(await screen.findByText('That time has passed. Pick a later one.')).toBeOnTheScreen();
  });
});
