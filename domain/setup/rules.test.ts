import { withRule } from './rules';

const pune = { id: 'pune', field: 'city', value: 'Pune', assigneeIds: ['priya', 'rohan'] };

test('editing a rule keeps whose turn it is', () => {
  const [edited] = withRule([{ ...pune, roundRobinIndex: 1 }], { ...pune, value: 'Thane' });
  expect(edited).toMatchObject({ value: 'Thane', roundRobinIndex: 1 });
});

test('a member named twice gets one turn', () => {
  const [added] = withRule([], { ...pune, assigneeIds: ['priya', 'priya'] });
  expect(added.assigneeIds).toEqual(['priya']);
});

test('a second rule for the same city is refused', () => {
  expect(() => withRule([pune], { ...pune, id: 'again', value: 'PUNE' })).toThrow('ruleRepeated');
});

test('a rule past the hundredth is refused', () => {
  const rules = Array.from({ length: 100 }, (_, n) => ({ ...pune, id: `${n}`, value: `${n}` }));
  expect(() => withRule(rules, pune)).toThrow('tooManyRules');
});
