import { readPhone, readPhones } from './phone';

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

test.each([
  '',
  '16175550143',
  '987650010',
  '*121#',
  '9.19877E+11',
  '9.198765001E+11',
  'call later',
])('“%s” is not a phone', text => {
  expect(readPhone(text)).toBeNull();
});

test.each([' / ', ', ', ' ::: ', '\n', ' ', '-', ' or '])(
  'two numbers can be parted by %j',
  mark => {
    expect(readPhones(`98765 00101${mark}+91 9876500102`)).toEqual({
      values: ['+919876500101', '+919876500102'],
      isWhole: true,
    });
  },
);

test.each([
  '9876500101 (Husband)',
  "9876500101 (son's no)",
  '9876500101 [office]',
  '9876500101 (પતિ)',
  'Mob. 98765 00101',
  '9876500101 ext 12',
  '9876500101-घर',
  '9876500101/02',
])('“%s” gives its number, and says that there is more', text => {
  expect(readPhones(text)).toEqual({ values: ['+919876500101'], isWhole: false });
});

test.each(['1 6175550143', '98765 00101 1', '9,1987650012E+11'])(
  'no number is picked out of “%s”',
  text => {
    expect(readPhones(text).values).toEqual([]);
  },
);

test.each([
  ['07400 120105', '+447400120105'],
  ['447400120105', '+447400120105'],
  ['+91 98765 00101', '+919876500101'],
])('beside the country code 44, %s is %s', (text, phone) => {
  expect(readPhones(text, '44').values).toEqual([phone]);
});

test('a number that a spreadsheet grouped like an amount is still one number', () => {
  expect(readPhones('9,87,65,00,101').values).toEqual(['+919876500101']);
});
