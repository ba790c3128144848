import { withRule, withValueRenamed } from './rules';

const inCity = value => [{ field: 'city', values: [value] }];
const pune = { id: 'pune', conditions: inCity('Pune'), assigneeIds: ['priya', 'rohan'] };
const rest = { ...pune, id: 'rest', conditions: [] };

test('editing a rule keeps whose turn it is', () => {
  const conditions = inCity('Thane');
  const [edited] = withRule([{ ...pune, roundRobinIndex: 1 }], { ...pune, conditions });
  expect(edited).toMatchObject({ conditions, roundRobinIndex: 1 });
});

test('a member named twice gets one turn', () => {
  const [added] = withRule([], { ...pune, assigneeIds: ['priya', 'priya'] });
  expect(added.assigneeIds).toEqual(['priya']);
});

test('a second rule for the same city is refused', () => {
  const again = { ...pune, id: 'again', conditions: inCity('PUNE') };
  expect(() => withRule([pune], again)).toThrow('ruleRepeated');
});

test('a new rule goes before the one for everything else', () => {
  expect(withRule([rest], pune).map(rule => rule.id)).toEqual(['pune', 'rest']);
});

test('a second rule for everything else is refused', () => {
  expect(() => withRule([rest], { ...rest, id: 'again' })).toThrow('ruleRepeated');
});

test('a rule past the hundredth is refused', () => {
  const rules = Array.from({ length: 100 }, (_, n) => ({ id: `${n}`, conditions: inCity(`${n}`) }));
  expect(() => withRule(rules, pune)).toThrow('tooManyRules');
});

test('a rule follows a renamed source', () => {
  const rule = { conditions: [{ field: 'source', values: ['website', 'Referral'] }] };
  expect(withValueRenamed(rule, 'source', 'Website', 'Site').conditions).toEqual([
    { field: 'source', values: ['Site', 'Referral'] },
  ]);
});

test('renaming a source leaves a city of that name alone', () => {
  expect(withValueRenamed(pune, 'source', 'Pune', 'Poona')).toBe(pune);
});
