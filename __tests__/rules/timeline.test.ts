import { newActivity } from '../../domain/model/timeline';
import { LEAD, OVERSEERS, whoCanList, whoCanWrite } from './world';

const call = (values = {}) =>
  newActivity({ id: 'call', leadId: 'lead', type: 'call', byMemberId: 'owner', at: 1, ...values });
const LOGGED = { 'activities/call': call() };
const MOVED = {
  'stageChanges/move': {
    leadId: 'lead',
    fromStageId: null,
    toStageId: 'contact',
    byMemberId: 'owner',
    at: 1,
  },
};

describe.each(['activities', 'stageChanges', 'enrolments'])('%s', collection => {
  test('those of a lead are read by whoever sees the lead', async () => {
    expect(await whoCanList(collection, { leadId: 'lead' })).toEqual(OVERSEERS);
  });

  test('only an Admin lists them all', async () => {
    expect(await whoCanList(collection)).toEqual(['admin']);
  });
});

test('only a lead’s owner logs an activity on it', async () => {
  expect(await whoCanWrite(uid => ({ 'activities/call': call({ byMemberId: uid }) }))).toEqual([
    'owner',
  ]);
});

test('nothing is logged on a deleted lead', async () => {
  expect(await whoCanWrite(LOGGED, { 'leads/lead': { ...LEAD, deletedAt: 1 } })).toEqual([]);
});

test.each([
  ['another author', { byMemberId: 'admin' }],
  ['the server’s type', { type: 'system' }],
  ['an automatic event', { event: 'stepSent' }],
  ['too long a summary', { summary: 'x'.repeat(4001) }],
  ['a negative duration', { durationMin: -1 }],
  ['a time in the future', { at: Date.UTC(2999, 0) }],
  ['an unknown field', { extra: true }],
])('an activity cannot have %s', async (_, values) => {
  expect(await whoCanWrite({ 'activities/call': call(values) })).toEqual([]);
});

test('only its author adds an outcome to an activity', async () => {
  expect(await whoCanWrite({ 'activities/call': { outcome: 'busy' } }, LOGGED)).toEqual(['owner']);
});

test('a lead’s owner cannot edit what their Manager logged', async () => {
  expect(
    await whoCanWrite(
      { 'activities/call': { outcome: 'busy' } },
      { 'activities/call': call({ byMemberId: 'manager' }) },
    ),
  ).toEqual([]);
});

test('an activity’s time is never changed', async () => {
  expect(await whoCanWrite({ 'activities/call': { at: 5 } }, LOGGED)).toEqual([]);
});

test('no phone deletes an activity, which is left to the server', async () => {
  expect(await whoCanWrite({ 'activities/call': null }, LOGGED)).toEqual([]);
});

test('a stage change without its move is refused', async () => {
  expect(await whoCanWrite(MOVED)).toEqual([]);
});

test('a stage change is never edited or deleted', async () => {
  expect(await whoCanWrite({ 'stageChanges/move': { at: 5 } }, MOVED)).toEqual([]);
  expect(await whoCanWrite({ 'stageChanges/move': null }, MOVED)).toEqual([]);
});
