import { createServer } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from '../../../dev/ports';
import { mailFailureOf } from '../../../functions/src/mail/failure';
import { createSmtpMailer } from '../../../functions/src/mail/mailer';
import { BRIEFLY, closedPort, listen } from './troubledServers';

const IMPATIENT = { connectionTimeout: BRIEFLY, greetingTimeout: BRIEFLY, socketTimeout: BRIEFLY };

function serve(handlers) {
  const onAuth = ({ username }, _, done) => done(null, { user: username });
  const options = {
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
  };
  return listen(new SMTPServer({ ...options, onAuth, ...handlers }).on('error', jest.fn()));
}

async function failureAt(port, timeouts) {
  const account = {
    host: LOOPBACK,
    port,
    secure: false,
    requireTLS: false,
    auth: { user: 'us', pass: 'secret' },
  };
  const mailer = createSmtpMailer('hello@dealdori.example', account, timeouts);
  return mailer
    .send({ to: 'kiran@example.com', subject: 'Hello', text: 'Hello' })
    .catch(mailFailureOf)
    .finally(() => mailer.close());
}

test.each([
  ['onAuth', 535, '5.7.8 Username and password not accepted', 'account'],
  ['onMailFrom', 550, '5.4.5 Daily user sending limit exceeded', 'account'],
  ['onRcptTo', 554, '5.7.1 Relay access denied', 'account'],
  ['onData', 550, '5.4.5 Daily user sending limit exceeded', 'account'],
  ['onData', 554, 'Message rejected: Email address is not verified', 'account'],
  ['onRcptTo', 550, '5.1.1 No such user', 'recipient'],
  ['onRcptTo', 451, '4.3.0 Try again later', 'unknown'],
  ['onData', 451, '4.3.0 Local error', 'unknown'],
])(
  '%s answering %i %s is a fault of the kind %s',
  async (handler, responseCode, message, fault) => {
    const refusal = Object.assign(new Error(message), { responseCode });
    const refuse = (subject, _, done) =>
      handler === 'onData' ? subject.resume().on('end', () => done(refusal)) : done(refusal);

    expect(await failureAt(await serve({ [handler]: refuse }))).toMatchObject({ fault });
  },
);

test('a refused connection is worth another try', async () => {
  expect(await failureAt(await closedPort())).toMatchObject({
    fault: 'unknown',
    detail: 'ESOCKET',
  });
});

test.each([
  ['before its greeting', () => listen(createServer())],
  ['over the message', () => serve({ onData: jest.fn() })],
])('a server that hangs %s is given up on', async (_, start) => {
  expect(await failureAt(await start(), IMPATIENT)).toMatchObject({
    fault: 'unknown',
    detail: 'ETIMEDOUT',
  });
});
