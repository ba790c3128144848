import { readEmail, readEmails } from './email';

test.each([' Asha@Example.IN ', 'mailto:asha@example.in', 'Asha D <asha@example.in>'])(
  '%s is the same address',
  text => {
    expect(readEmail(text)).toBe('asha@example.in');
  },
);

test.each(['asha@example', 'asha d@example.in', '@example.in'])('%s is not an address', text => {
  expect(readEmail(text)).toBeNull();
});

test.each([', ', '; ', ' ::: ', ' '])('two addresses can be parted by %j', mark => {
  expect(readEmails(`a@example.in${mark}b@example.in`).values).toEqual([
    'a@example.in',
    'b@example.in',
  ]);
});
