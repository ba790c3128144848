import fc from 'fast-check';
import { upgraded } from '../upgrade';
import { createAssigner } from './assigner';

const city = (...values) => ({ field: 'city', values });
const rule = values => ({
  id: 'pune',
  order: 0,
  conditions: [city('Pune')],
  assigneeIds: ['priya'],
  roundRobinIndex: 0,
  ...values,
});
const lead = values => ({
  city: 'Pune',
  area: null,
  source: 'Website',
  dealValue: null,
  custom: {},
  ...values,
});
const assignerOf = rules => createAssigner(rules, id => id !== 'away');
const ownerOf = (rules, values) => assignerOf(rules).assign(lead(values))?.ownerId;
const matches = (condition, values) =>
  ownerOf([rule({ conditions: [condition] })], values) === 'priya';
const deal = (assigner, count) =>
  Array.from({ length: count }, () => assigner.assign(lead()).ownerId);

describe('conditions', () => {
  test.each(['city', 'source', 'area'])('a rule can match a lead’s %s', field => {
    expect(matches({ field, values: ['Baner'] }, { [field]: 'Baner' })).toBe(true);
  });

  test.each([
    ' PUNE ',
    'Pune.',
    'Pune, MH',
    'Pune (M.H.)',
    'pune maharashtra',
    'Pune, Maharashtra, India',
    'Pune - 411001',
    'Pune 411001, Maharashtra',
    'पुणे, महाराष्ट्र।',
    'Poona',
    'पुणे',
    'पुणे, महाराष्ट्र',
  ])('a rule for Pune matches “%s”', spelling => {
    expect(matches(city('Pune'), { city: spelling })).toBe(true);
  });

  test.each([
    ['Pune', 'Pune East'],
    ['Pune', null],
    ['Mumbai', 'Navi Mumbai'],
    ['Aurangabad, Bihar', 'Aurangabad, MH'],
    ['North Goa', 'North'],
    ['Sector 12', 'Sector 1-2'],
  ])('a rule for %s does not match %s', (value, spelling) => {
    expect(matches(city(value), { city: spelling })).toBe(false);
  });

  test('any one of a condition’s spellings is enough', () => {
    expect(matches(city('Pimpri-Chinchwad', 'PCMC'), { city: 'P.C.M.C.' })).toBe(true);
  });

  test('a rule can match a custom field', () => {
    const project = { field: 'custom.project', values: ['Green Acres'] };
    expect(matches(project, { custom: { project: 'green-acres' } })).toBe(true);
  });

  test.each([
    [4_999_999, false],
    [5_000_000, true],
    [10_000_000, true],
    [10_000_001, false],
    [null, false],
  ])('a value of %s is within 50 lakh to a crore: %s', (dealValue, expected) => {
    expect(matches({ field: 'dealValue', min: 5e6, max: 1e7 }, { dealValue })).toBe(expected);
  });

  test('a lead must meet every condition of a rule', () => {
    const rules = [rule({ conditions: [city('Pune'), { field: 'source', values: ['Referral'] }] })];
    expect([ownerOf(rules, { source: 'Referral' }), ownerOf(rules)]).toEqual(['priya', undefined]);
  });
});

describe('choosing a rule', () => {
  test('of two rules that match, the one that comes first in order wins', () => {
    const conditions = [{ field: 'source', values: ['Website'] }];
    const bySource = rule({ id: 'web', order: 1, conditions, assigneeIds: ['rohan'] });
    expect(ownerOf([bySource, rule()], { city: 'Pune, MH' })).toBe('priya');
  });

  test('a rule for large deals keeps a lead that a later, wider rule spells better', () => {
    const from = min => ({ field: 'dealValue', min, max: null });
    const large = rule({ conditions: [city('Pune'), from(1e7)] });
    const conditions = [city('Pune', 'Poona'), from(2e6)];
    const wider = rule({ id: 'wider', order: 1, conditions, assigneeIds: ['rohan'] });
    expect(ownerOf([large, wider], { city: 'Poona', dealValue: 2e7 })).toBe('priya');
  });

  test('the rule with no conditions takes everything else', () => {
    const rest = rule({ id: 'rest', order: 1, conditions: [], assigneeIds: ['rohan'] });
    expect(ownerOf([rule(), rest], { city: null })).toBe('rohan');
  });

  test('a rule with nobody at work gives way to the next', () => {
    expect(ownerOf([rule({ assigneeIds: ['away'] }), rule({ id: 'next', order: 1 })])).toBe(
      'priya',
    );
  });

  test('rules that 1.0 stored for spellings of one city each keep their own leads', () => {
    const spellings = ['Pune', 'Pune, MH', 'पुणे'];
    const rules = spellings.map((value, order) =>
      upgraded('rules', {
        id: value,
        order,
        field: 'city',
        value,
        assigneeIds: [value],
        roundRobinIndex: 0,
      }),
    );
    expect(spellings.map(each => ownerOf(rules, { city: each }))).toEqual(spellings);
  });
});

describe('taking turns', () => {
  test('a rule’s members take turns, starting where it left off', () => {
    const rules = [rule({ assigneeIds: ['priya', 'rohan', 'sana'], roundRobinIndex: 2 })];
    expect(deal(assignerOf(rules), 4)).toEqual(['sana', 'priya', 'rohan', 'sana']);
  });

  test('a member who is away gets no turn', () => {
    const rules = [rule({ assigneeIds: ['priya', 'away', 'rohan'] })];
    expect(deal(assignerOf(rules), 4)).toEqual(['priya', 'rohan', 'priya', 'rohan']);
  });

  test('over any mix of single leads and imports, nobody gets two more than another', () => {
    const atWork = ['priya', 'rohan', 'sana'];
    const fairness = fc.property(
      fc.array(fc.integer({ min: 1, max: 40 })),
      fc.shuffledSubarray([...atWork, 'away'], { minLength: 4 }),
      (batchSizes, assigneeIds) => {
        let roundRobinIndex = 0;
        const owners = batchSizes.flatMap(size => {
          const assigner = assignerOf([rule({ assigneeIds, roundRobinIndex })]);
          const batch = deal(assigner, size);
          roundRobinIndex = assigner.turns.get('pune');
          return batch;
        });
        const shares = atWork.map(id => owners.filter(owner => owner === id).length);
        expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
      },
    );
    fc.assert(fairness, { seed: 3 });
  });
});
