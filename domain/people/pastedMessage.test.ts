import { readPastedMessage } from './pastedMessage';

const phonesIn = text => readPastedMessage(text).phones;

test.each([
  'Call my cousin on 98765 43210, he wants a 2 BHK',
  'उनका नंबर ९८७६५४३२१० है',
  'Ph: +91-98765-43210.',
  'Flat 402 9876543210',
  'Rent 60000-70000, call 9876543210',
  'no. (0) 987 654 3210',
  '919876543210',
])('the phone is found in "%s"', text => {
  expect(phonesIn(text)).toEqual(['+919876543210']);
});

test('two phones with only a space between them are both found', () => {
  expect(phonesIn('98765 43210 99887 76655')).toEqual(['+919876543210', '+919988776655']);
});

test('a foreign phone keeps its code', () => {
  expect(phonesIn('In Dubai, +971 50 123 4567')).toEqual(['+971501234567']);
});

test('amounts, dates and policy numbers are not phones', () => {
  expect(phonesIn('Budget 7500000 by 15-01-2027, policy 2212345678')).toEqual([]);
});

test('an email is found, and its digits are not a phone', () => {
  expect(readPastedMessage('Mail Kiran9876543210@Example.com.')).toMatchObject({
    email: 'kiran9876543210@example.com',
    phones: [],
  });
});

test.each(['Name: Kiran Rao', '*Name:* Kiran Rao', 'Hello\nनाम - Kiran Rao, Pune'])(
  'a name is taken from the line in %j',
  text => {
    expect(readPastedMessage(text).name).toBe('Kiran Rao');
  },
);

test.each([
  'Name: Kiran Rao Mobile: 9876543210',
  'Name - Kiran Rao +91 98765 43210',
  'Name: Kiran Rao (9876543210)',
  'Name: Kiran Rao kiran@example.com',
])('a name ends before the address on its line, in %j', text => {
  expect(readPastedMessage(text).name).toBe('Kiran Rao');
});

test('a name is not guessed from running text', () => {
  expect(readPastedMessage('Suresh says Kiran wants a flat').name).toBeNull();
});

test('whoever forwarded a number is not the lead', () => {
  expect(phonesIn('[08/01/27, 10:15 am] +91 99887 76655: Try Kiran, 9876543210')).toEqual([
    '+919876543210',
  ]);
});

test('the sender is the lead if the text gives no number', () => {
  expect(phonesIn('[08/01/27, 10:15 am] +91 99887 76655: Is the flat free?')).toEqual([
    '+919988776655',
  ]);
});
