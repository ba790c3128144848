import { mailFailureOf } from './failure';

function failureFor(message, code, command) {
  const responseCode = parseInt(message, 10) || undefined;
  return mailFailureOf(Object.assign(new Error(message), { code, command, responseCode }));
}

test.each([
  ['451 4.3.0 Try again later', 'EENVELOPE', 'RCPT TO'],
  ['Connection timeout', 'ETIMEDOUT', 'CONN'],
  ['452 4.2.2 The recipient is over quota', 'EENVELOPE', 'RCPT TO'],
  ['554 5.7.1 Message looks like spam', 'EMESSAGE', 'DATA'],
])('“%s” is worth another try', (message, code, command) => {
  expect(failureFor(message, code, command).fault).toBe('unknown');
});

test.each([
  ['535 5.7.8 Bad credentials', 'EAUTH', 'AUTH PLAIN'],
  ['550 5.1.1 Unknown', 'EENVELOPE', 'MAIL FROM'],
  ['550 5.4.5 Limit exceeded', 'EENVELOPE', 'RCPT TO'],
  ['550 5.4.5 Daily user sending limit exceeded', 'EMESSAGE', 'DATA'],
  ['553 5.7.1 Sender address rejected: not owned by user', 'EENVELOPE', 'RCPT TO'],
  ['554 Message rejected: Email address is not verified', 'EMESSAGE', 'DATA'],
  ['454 Throttling failure: Daily message quota exceeded', 'EMESSAGE', 'DATA'],
])('“%s” is the fault of the deployment’s account', (message, code, command) => {
  expect(failureFor(message, code, command)).toMatchObject({
    fault: 'account',
    isNoSuchMailbox: false,
  });
});

test.each([
  ['550 5.7.1 Refused by policy', 'EENVELOPE', 'RCPT TO'],
  ['550 <author@daily.example> is not here', 'EENVELOPE', 'RCPT TO'],
  ['Invalid recipient', 'EENVELOPE', 'API'],
])('“%s” is final, and says nothing of the mailbox', (message, code, command) => {
  expect(failureFor(message, code, command)).toMatchObject({
    fault: 'recipient',
    isNoSuchMailbox: false,
  });
});

test('5.1.1 for the recipient means that there is no such mailbox', () => {
  expect(failureFor('550 5.1.1 Unknown user', 'EENVELOPE', 'RCPT TO')).toEqual({
    fault: 'recipient',
    isNoSuchMailbox: true,
    detail: 'SMTP 550 5.1.1',
  });
});
