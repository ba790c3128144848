import { listedPhones, readPhone } from './phone';

test.each([
  '9876500101',
  '098765 00101',
  '91-9876500101',
  '0091 98765 00101',
  '+91 (0) 98765-00101',
  'p:+919876500101',
  "'+91 98765 00101",
  '="9876500101"',
  '9876500101.0',
  '9.876500101E9',
  '\u202a+91 98765\u00a000101\u202c',
  '98765–00101',
  '९८७६५००१०१',
])('%s is the same Indian mobile', text => {
  expect(readPhone(text)).toBe('+919876500101');
});

test.each([
  ['9176500808', '+919176500808'],
  ['(020) 2555-0143', '+912025550143'],
  ['+1 (202) 555-0143', '+12025550143'],
])('%s is %s', (text, phone) => {
  expect(readPhone(text)).toBe(phone);
});

test.each(['', '987650010', '*121#', '9.19877E+11', '9.198765001E+11', 'call later'])(
  '“%s” is not a phone',
  text => {
    expect(readPhone(text)).toBeNull();
  },
);

test.each([' / ', ', ', ' ::: ', '\n', ' ', ' or '])('two numbers can be parted by %j', mark => {
  expect(listedPhones(`9876500101${mark}9876500102`)).toEqual(['9876500101', '9876500102']);
});

test('a number that a spreadsheet grouped like an amount is still one number', () => {
  expect(listedPhones('9,87,65,00,101')).toEqual(['9876500101']);
});
