import { aLead, at } from '../../__tests__/support/samples';
import { monthByMember, progressOf } from './targets';

const now = at('2027-01-15 12:00');
const member = (id, measure, amount) => ({ id, target: measure ? { measure, amount } : null });
const won = (time, values) => aLead({ stageId: 'won', wonAt: at(time), dealValue: 100, ...values });
const progress = (members, leads) => progressOf(members, monthByMember(leads, [], now));

test('a month’s wins begin at its midnight', () => {
  const leads = [won('2026-12-31 23:59'), won('2027-01-01 00:00')];
  expect(progress([member('priya', 'deals', 5)], leads)).toMatchObject({ won: 1, target: 5 });
});

test('a win counts towards its winner’s target, whoever owns the lead', () => {
  const leads = [won('2027-01-10 10:00', { ownerId: 'rohan', wonById: 'priya' })];
  expect(progress([member('priya', 'value', 500)], leads).won).toBe(100);
  expect(progress([member('rohan', 'value', 500)], leads).won).toBe(0);
});

test('open deals with a close date in the month are expected, even if it has slipped', () => {
  const leads = [
    { expectedCloseDate: '2027-01-02', dealValue: 1 },
    { expectedCloseDate: '2027-01-31', dealValue: 10 },
    { expectedCloseDate: '2027-02-01', dealValue: 100 },
    { expectedCloseDate: '2027-01-20', dealValue: 1000, stageId: 'lost' },
    { expectedCloseDate: '2027-01-20', dealValue: 10000, stageId: 'won' },
  ].map(aLead);
  expect(progress([member('priya')], leads)).toMatchObject({ expected: 11, target: null });
});

test('a team’s target sums those set in the commoner measure, with just those members’ wins', () => {
  const team = [
    member('priya', 'value', 500),
    member('rohan', 'value', 300),
    member('sana', 'deals', 4),
  ];
  const leads = ['priya', 'sana'].map(ownerId => won('2027-01-10 10:00', { ownerId }));
  expect(progress(team, leads)).toEqual({ measure: 'value', won: 100, expected: 0, target: 800 });
});
