import { Router } from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  /** Each header's whole line, by its lower-case name. */
  headers: Record<string, string>;
}

/**
 * An SMTP server that keeps what it gets. It refuses `bounce…@` and defers `defer…@`. Mail to
 * `overlimit…@` meets the account's daily limit, which a relay reports once it has the message.
 */
export function createMailStandIn(log: (line: string) => void) {
  const received: ReceivedMail[] = [];

  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _, done) {
      if (address.startsWith('bounce')) return done(smtpError(550, '5.1.1 No such mailbox'));
      return done(
        address.startsWith('defer') ? smtpError(451, '4.3.0 Try again later') : undefined,
      );
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream, { skipTextToHtml: true }).then(
        ({ subject = '', text = '', headerLines }) => {
          if (envelope.rcptTo.some(({ address }) => address.startsWith('overlimit')))
            return done(smtpError(550, '5.4.5 Daily user sending limit exceeded'));
          const headers = Object.fromEntries(headerLines.map(({ key, line }) => [key, line]));
          for (const { address: to } of envelope.rcptTo) {
            received.push({ to, subject, text, headers });
            log(`Mail to ${to}: ${subject}`);
          }
          return done();
        },
        done,
      );
    },
  });
  smtp.on('error', error => log(`A mail connection failed: ${error.message}`));

  const router = Router().get('/', (request, response) => {
    response.json(received.filter(mail => mail.to === request.query.to));
  });
  return { smtp, router, received };
}

function smtpError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode });
}
