import { readEmailList } from './invite';

test('addresses are split at commas, semicolons, spaces and new lines', () => {
  const { emails } = readEmailList('a@example.com, b@example.com;c@example.com\n d@example.com\n');

  expect(emails).toEqual(['a@example.com', 'b@example.com', 'c@example.com', 'd@example.com']);
});

test('an address typed twice counts once', () => {
  expect(readEmailList('a@example.com A@Example.com').emails).toEqual(['a@example.com']);
});

test('an entry that is not an address is returned as it was typed', () => {
  expect(readEmailList('a@example.com Neha@').unreadable).toEqual(['Neha@']);
});

test('addresses copied with their names are read', () => {
  const pasted =
    'Asha Rao <asha@example.in>, "Nair, Priya" <priya@example.in> om@example.in Raj <raj@example.in>';

  expect(readEmailList(pasted)).toEqual({
    emails: ['asha@example.in', 'priya@example.in', 'om@example.in', 'raj@example.in'],
    unreadable: [],
  });
});
