import fc from 'fast-check';
import { createAssigner } from './assignment';

const member = (id, values = {}) => ({ id, role: 'agent', active: true, joinedAt: 0, ...values });
const TEAM = [member('asha', { role: 'admin' }), member('priya'), member('rohan'), member('sana')];

const rule = values => ({
  id: 'pune',
  order: 0,
  field: 'city',
  value: 'Pune',
  assigneeIds: ['priya'],
  roundRobinIndex: 0,
  ...values,
});
const lead = values => ({ city: 'Pune', area: null, source: 'Website', ...values });
const deal = (assigner, count) => Array.from({ length: count }, () => assigner.nextOwner(lead()));

test.each(['city', 'source', 'area'])('a rule can match a lead’s %s', field => {
  const assigner = createAssigner([rule({ field, value: 'Baner' })], TEAM);
  expect(assigner.nextOwner(lead({ [field]: 'Baner' }))).toBe('priya');
});

test('matching ignores case and outer spaces', () => {
  const assigner = createAssigner([rule({ value: ' PUNE' })], TEAM);
  expect(assigner.nextOwner(lead({ city: 'pune  ' }))).toBe('priya');
});

test.each(['Pune East', null])('a rule for Pune does not match the city %s', city => {
  expect(createAssigner([rule()], TEAM).nextOwner(lead({ city }))).toBe('asha');
});

test('of two rules that match, the one that comes first in order wins', () => {
  const bySource = rule({ id: 'web', field: 'source', value: 'Website', assigneeIds: ['rohan'] });
  expect(createAssigner([rule({ order: 1 }), bySource], TEAM).nextOwner(lead())).toBe('rohan');
});

test('a rule’s members take turns, starting where it left off', () => {
  const rules = [rule({ assigneeIds: ['priya', 'rohan', 'sana'], roundRobinIndex: 2 })];
  expect(deal(createAssigner(rules, TEAM), 4)).toEqual(['sana', 'priya', 'rohan', 'sana']);
});

test('an inactive member gets no turn', () => {
  const rules = [rule({ assigneeIds: ['priya', 'gone', 'rohan'] })];
  const assigner = createAssigner(rules, [...TEAM, member('gone', { active: false })]);
  expect(deal(assigner, 3)).toEqual(['priya', 'rohan', 'priya']);
});

test('a rule with no active member gives way to the next', () => {
  const rules = [rule({ assigneeIds: ['gone'] }), rule({ id: 'next', order: 1 })];
  const assigner = createAssigner(rules, [...TEAM, member('gone', { active: false })]);
  expect(assigner.nextOwner(lead())).toBe('priya');
});

test('a lead that matches no rule goes to the longest-serving active Admin', () => {
  const admins = [
    member('newest', { role: 'admin', joinedAt: 3 }),
    member('senior', { role: 'admin', joinedAt: 2 }),
    member('founder', { role: 'admin', joinedAt: 1, active: false }),
  ];
  expect(createAssigner([], admins).nextOwner(lead())).toBe('senior');
});

test('over any mix of single leads and imports, nobody gets two more than another', () => {
  const assigneeIds = ['priya', 'rohan', 'sana'];
  const fairness = fc.property(fc.array(fc.integer({ min: 1, max: 40 })), batchSizes => {
    let roundRobinIndex = 0;
    const owners = batchSizes.flatMap(size => {
      const assigner = createAssigner([rule({ assigneeIds, roundRobinIndex })], TEAM);
      const batch = deal(assigner, size);
      roundRobinIndex = assigner.turns.get('pune');
      return batch;
    });
    const shares = assigneeIds.map(id => owners.filter(owner => owner === id).length);
    expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
  });
  fc.assert(fairness, { seed: 3 });
});
