import fc from 'fast-check';
import { BLANK_FIELDS } from '../leadFields/schema';
import { searchLeads } from './searchLeads';

const leads = [
  { name: 'Kiran Rao', phone: '+919876543210', email: 'kiran@example.com' },
  { name: 'Meera Kiran Shah', phone: '+919123400077' },
  { name: 'ज़ोया शर्मा'.normalize('NFC'), email: 'zoya@sharma.example' },
  { name: 'Tom (UK) Reed', phone: '+447911123456' },
].map(values => ({ ...BLANK_FIELDS, ...values }));

const namesFound = text => searchLeads(leads, text).map(lead => lead.name);

test.each([
  '9876543210',
  '98765 43210',
  '+91 98765-43210',
  '919876543210',
  '098765',
  '+91 098765',
  '0091 98765',
  '(987) 654',
  '3210',
  '९८७६५ ४३२१०',
  '\u202a+91 98765 43210\u202c',
])('a phone is found when typed as %s', text => {
  expect(namesFound(text)).toEqual(['Kiran Rao']);
});

test('zeros that start the typed digits may be the middle of a phone', () => {
  expect(namesFound('0077')).toEqual(['Meera Kiran Shah']);
});

test('a foreign phone is found by its dialling prefix', () => {
  expect(namesFound('0044 7911')).toEqual(['Tom (UK) Reed']);
});

test('part of a name matches in any case, and the order is kept', () => {
  expect(namesFound('IRA')).toEqual(['Kiran Rao', 'Meera Kiran Shah']);
});

test('every word must match, in any order and any field', () => {
  expect(namesFound('9123  kiran')).toEqual(['Meera Kiran Shah']);
});

test('part of an email matches', () => {
  expect(namesFound('@Sharma.')).toEqual([leads[2].name]);
});

test.each(['शर्मा', '\u095b\u094b', '\u091c\u093c\u094b'])(
  'a Hindi name is found by %s, however the keyboard composes it',
  text => {
    expect(namesFound(text)).toEqual([leads[2].name]);
  },
);

test('punctuation is text, not a pattern', () => {
  expect(namesFound('(uk')).toEqual(['Tom (UK) Reed']);
  expect(namesFound('.*')).toEqual([]);
});

test('blank text keeps every lead', () => {
  expect(searchLeads(leads, '  ')).toBe(leads);
});

const policy = { id: 'policy', type: 'text' };
const born = { id: 'born', type: 'date' };
const someone = (values = {}) => ({ ...BLANK_FIELDS, id: 'a', name: 'Kiran Rao', ...values });
const scopeWith = notes => ({ customFields: [policy, born], notes: new Map([['a', notes]]) });
const finds = (typed, lead, notes = []) => searchLeads([lead], typed, scopeWith(notes)).length > 0;

test.each([
  ['99887 76655', { secondPhone: '+919988776655' }],
  ['forge', { company: 'Bharat Forge' }],
  ['child plan', { dealName: 'Child Plan 2027' }],
  ['nashik', { city: 'Nashik' }],
  ['baner', { area: 'Baner' }],
  ['mg road', { address: '14, MG Road' }],
  ['nri', { tags: ['Investor', 'NRI'] }],
  ['lic/88', { custom: { policy: 'LIC/8823-1104' } }],
  ['88231104', { custom: { policy: 'LIC/8823-1104' } }],
  ['19/08/1966', { custom: { born: '1966-08-19' } }],
  ['east facing', { lastRemark: 'Wants east facing' }],
])('%s finds a lead with %j', (typed, values) => {
  expect(finds(typed, someone(values))).toBe(true);
  expect(finds(typed, someone())).toBe(false);
});

test('a short number among words is not looked for inside phones', () => {
  const phone = '+919876543210';
  expect(finds('2 bhk', someone({ phone, tags: ['2 BHK'] }))).toBe(true);
  expect(finds('2 bhk', someone({ phone, tags: ['3 BHK'] }))).toBe(false);
});

test('a note is searched', () => {
  expect(finds('child plan', someone(), ['Asked about a child plan'])).toBe(true);
});

test('a note that is added after a search is found by the next', () => {
  const list = [someone()];
  expect(searchLeads(list, 'loan', scopeWith([]))).toEqual([]);
  expect(searchLeads(list, 'loan', scopeWith(['Needs a loan']))).toEqual(list);
});

test('the value of a removed field is not searched', () => {
  expect(finds('tower', someone({ custom: { removed: 'Tower B' } }))).toBe(false);
});

test('digits do not match across two numbers', () => {
  expect(finds('1234', someone({ address: 'Flat 12', dealName: '34 lakh cover' }))).toBe(false);
});

test.each([
  ['dsouza', 'Maria D’Souza'],
  ["d'souza", 'Maria D’Souza'],
  ['jose', 'José Pinto'],
  ['josé', 'Jose Pinto'],
  ['खान', 'इमरान ख़ान'],
  ['ख़ान', 'इमरान खान'],
  ['चांद', 'चाँद बीबी'],
  ['चाँद', 'चांद बीबी'],
  ['लक्ष्मी', 'लक्\u200dष्मी नायर'],
])('%s finds %s', (typed, name) => {
  expect(finds(typed, someone({ name }))).toBe(true);
});

test('name matches come first, and whole names before those', () => {
  const list = [
    someone({ name: 'Asha Jain', lastRemark: 'Sent by Rahul Sharma' }),
    someone({ name: 'Rahul Jain', company: 'Sharma Traders' }),
    someone({ name: 'Rahul Sharma' }),
  ];
  expect(searchLeads(list, 'rahul sharma').map(lead => lead.name)).toEqual([
    'Rahul Sharma',
    'Rahul Jain',
    'Asha Jain',
  ]);
});

test('typing letter by letter, while leads come and go, finds what a fresh search finds', () => {
  const textOf = (...units) =>
    fc.string({ unit: fc.constantFrom(...units), minLength: 1, maxLength: 6 });
  const lead = fc
    .record({
      id: fc.uuid(),
      name: textOf('a', 'b'),
      city: textOf('a', 'b', '1'),
      phone: textOf('0', '1', '9').map(digits => `+91${digits}`),
    })
    .map(someone);
  const lists = fc
    .array(lead, { minLength: 1 })
    .chain(all => fc.array(fc.shuffledSubarray(all), { minLength: 2, maxLength: 2 }));
  const idsFound = (list, typed) => searchLeads(list, typed).map(({ id }) => id);

  fc.assert(
    fc.property(lists, textOf('a', 'b', '0', '1', '9', ' '), (each, typed) => {
      const steps = each.flatMap(list =>
        [...typed].map((_, end) => [list, typed.slice(0, end + 1)]),
      );
      const inTurn = steps.map(([list, text]) => idsFound(list, text));
      const afresh = steps.map(([list, text]) => idsFound(list.map(someone), text));
      expect(inTurn).toEqual(afresh);
    }),
    { seed: 13, numRuns: 500 },
  );
});
