import { BLANK_FIELDS } from '../leadFields/schema';
import { searchLeads } from './search';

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
