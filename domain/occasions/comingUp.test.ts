import { changesToMark, comingUp, reminderDays } from './comingUp';

const TODAY = '2027-01-08';

const dateField = (id, daysBefore, repeatsYearly = true) => ({
  id,
  type: 'date',
  removed: false,
  reminder: { daysBefore, repeatsYearly },
});
const renewal = dateField('renewal', 30);
const birthday = dateField('birthday', 0);

const lead = (id, custom, rest = {}) => ({
  id,
  personId: null,
  status: 'warm',
  doneOccasions: {},
  custom,
  ...rest,
});
const daysOf = (leads, fields = [renewal, birthday], today = TODAY) =>
  comingUp(leads, fields, today).map(({ day }) => day);

test('an occasion comes into view so many days before, and no sooner', () => {
  const leads = [lead('a', { renewal: '2020-02-07' }), lead('b', { renewal: '2020-02-08' })];
  expect(daysOf(leads)).toEqual(['2027-02-07']);
});

test('occasions of every field come earliest first', () => {
  const leads = [lead('a', { renewal: '2020-01-20' }), lead('b', { birthday: '1980-01-08' })];
  expect(daysOf(leads)).toEqual(['2027-01-08', '2027-01-20']);
});

test('January’s renewals are in view in December', () => {
  expect(daysOf([lead('a', { renewal: '2020-01-05' })], [renewal], '2026-12-20')).toEqual([
    '2027-01-05',
  ]);
});

test('a missed renewal stays for a week', () => {
  const leads = [lead('a', { renewal: '2020-01-01' }), lead('b', { renewal: '2020-12-31' })];
  expect(daysOf(leads)).toEqual(['2027-01-01']);
});

test('today’s birthday is not pushed down by a missed renewal', () => {
  const leads = [lead('a', { renewal: '2020-01-05' }), lead('b', { birthday: '1980-01-08' })];
  expect(daysOf(leads)).toEqual(['2027-01-08', '2027-01-05']);
});

test('a birthday with no notice is gone the next day', () => {
  expect(daysOf([lead('a', { birthday: '1980-01-07' })])).toEqual([]);
});

test('one that is done for this year returns the next year', () => {
  const done = lead('a', { renewal: '2020-01-20' }, { doneOccasions: { renewal: '2027-01-20' } });
  expect(daysOf([done])).toEqual([]);
  expect(daysOf([done], [renewal], '2028-01-08')).toEqual(['2028-01-20']);
});

test('a date that does not repeat comes up once', () => {
  const leads = [lead('a', { lease: '2027-01-10' }), lead('b', { lease: '2026-01-10' })];
  expect(daysOf(leads, [dateField('lease', 7, false)])).toEqual(['2027-01-10']);
});

test('a lost deal has no occasions', () => {
  expect(daysOf([lead('a', { renewal: '2020-01-20' }, { status: 'lost' })])).toEqual([]);
});

test.each([{ removed: true }, { reminder: null }])('a field with %j has no occasions', change => {
  expect(daysOf([lead('a', { renewal: '2020-01-20' })], [{ ...renewal, ...change }])).toEqual([]);
});

test('a birthday on two deals of one person is one occasion, and is marked on both', () => {
  const custom = { birthday: '1980-01-08' };
  const leads = [lead('a', custom), lead('b', custom, { personId: 'a' })];

  const occasions = comingUp(leads, [birthday], TODAY);

  expect(occasions).toHaveLength(1);
  expect(changesToMark(occasions[0], true).map(change => change.payload)).toEqual([
    { leadId: 'a', fieldId: 'birthday', day: TODAY },
    { leadId: 'b', fieldId: 'birthday', day: TODAY },
  ]);
});

test('a policy and the deal that renewed it come up once', () => {
  const leads = [
    lead('a', { renewal: '2026-01-20' }),
    lead('b', { renewal: '2027-01-20' }, { personId: 'a' }),
  ];
  expect(daysOf(leads)).toEqual(['2027-01-20']);
});

test('the phone reminds on the day that an occasion comes into view, and on the day itself', () => {
  const days = reminderDays([lead('a', { renewal: '2020-02-10' })], [renewal], TODAY, 60);
  expect(days.map(({ day }) => day)).toEqual(['2027-01-11', '2027-02-10']);
});

test('occasions that share a day share one reminder', () => {
  const leads = [lead('a', { renewal: '2020-02-10' }), lead('b', { birthday: '1980-01-11' })];
  const [first, ...rest] = reminderDays(leads, [renewal, birthday], TODAY, 14);
  expect(first.occasions.map(each => each.lead.id)).toEqual(['b', 'a']);
  expect(rest).toEqual([]);
});
