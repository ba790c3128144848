import { mailFailureOf } from './failure';

function failureFor(message, code, command) {
  const responseCode = parseInt(message, 10) || undefined;
  return mailFailureOf(Object.assign(new Error(message), { code, command, responseCode }));
}

test.each([
  ['451 4.3.0 Try again later', 'EENVELOPE', 'RCPT TO'],
  ['Connection timeout', 'ETIMEDOUT', 'CONN'],
  ['535 5.7.8 Bad credentials', 'EAUTH', 'AUTH PLAIN'],
])('“%s” is worth another try', (message, code, command) => {
  expect(failureFor(message, code, command).isFinal).toBe(false);
});

test.each([
  ['550 5.7.1 Refused by policy', 'EENVELOPE', 'RCPT TO'],
  ['550 5.1.1 Unknown sender', 'EENVELOPE', 'MAIL FROM'],
  ['Invalid recipient', 'EENVELOPE', 'API'],
])('“%s” is final, and says nothing of the mailbox', (message, code, command) => {
  expect(failureFor(message, code, command)).toMatchObject({
    isFinal: true,
    isNoSuchMailbox: false,
  });
});

test('5.1.1 for the recipient means that there is no such mailbox', () => {
  expect(failureFor('550 5.1.1 Unknown user', 'EENVELOPE', 'RCPT TO')).toEqual({
    isFinal: true,
    isNoSuchMailbox: true,
    detail: 'SMTP 550 5.1.1',
  });
});
