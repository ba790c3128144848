import { readLeadFields } from './read';

const workspace = {
  sources: ['Cold call'],
  customFields: [
    { id: 'acres', label: 'Acres', type: 'number', choices: [], removed: false },
    { id: 'loan', label: 'Loan', type: 'choice', choices: ['Yes', 'N/A'], removed: false },
    { id: 'old', label: 'Old', type: 'text', choices: [], removed: true },
  ],
};
const read = (texts, options) =>
  readLeadFields({ name: 'Asha', phone: '9876500101', ...texts }, workspace, options);

test.each([
  ['COLD CALL', 'Cold call'],
  ['Trade Show', 'Trade Show'],
  ['', 'Other'],
])('the source “%s” is stored as %s', (source, stored) => {
  expect(read({ source }).fields.source).toBe(stored);
});

test('a lead with no source takes the one that the caller names', () => {
  expect(read({}, { fallbackSource: 'Website' }).fields.source).toBe('Website');
});

test.each(['-', 'NA', 'N/A', '#N/A'])('%s means no value, and is no problem', text => {
  expect(read({ email: text, dealValue: text })).toMatchObject({
    fields: { email: null, dealValue: null },
    problems: [],
  });
});

test.each([
  [{ name: ' ' }, 'name', 'missing'],
  [{ name: 'A'.repeat(121) }, 'name', 'tooLong'],
  [{ phone: '' }, 'phone', 'noContact'],
  [{ phone: '9.19877E+11' }, 'phone', 'digitsLost'],
  [{ phone: '6175550143', countryCode: 'America' }, 'phone', 'invalid'],
  [{ score: '101' }, 'score', 'invalid'],
  [{ 'custom.loan': 'Maybe' }, 'custom.loan', 'invalid'],
])('%j is reported', (texts, field, cause) => {
  expect(read(texts).problems).toMatchObject([{ field, cause }]);
});

test.each(['1', '+1', '001', '1.0', 'US', 'USA'])('%s is a country code', countryCode => {
  expect(read({ phone: '6.175550143E+09', countryCode }).fields.phone).toBe('+16175550143');
});

test.each(['HOT', 'Hot.', 'हॉट'])('%s is a status', status => {
  expect(read({ status }).fields.status).toBe('hot');
});

test('a custom number keeps its decimals', () => {
  expect(read({ 'custom.acres': '2.125' }).fields.custom).toEqual({ acres: '2.125' });
});

test('a choice that is called N/A can be chosen', () => {
  expect(read({ 'custom.loan': 'N/A' }).fields.custom).toEqual({ loan: 'N/A' });
});

test('a removed custom field takes no value', () => {
  expect(read({ 'custom.old': 'text' }).fields.custom).toEqual({});
});
