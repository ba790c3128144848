import { createTransport } from 'nodemailer';
import { SECOND } from '../../../domain/time';

/** Nodemailer's own are minutes long, so a function would end before it learned of the failure. */
const TIMEOUTS = {
  connectionTimeout: 10 * SECOND,
  greetingTimeout: 10 * SECOND,
  socketTimeout: 60 * SECOND,
};

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** Shown beside the deployment's own address. */
  fromName?: string;
  replyTo?: { name: string; address: string };
  /** Adds RFC 8058 one-click unsubscribe. */
  unsubscribeUrl?: string;
}

export interface Mailer {
  /** Rejects with nodemailer's error, which carries `code` and `responseCode`. */
  send(mail: Mail): Promise<void>;
  close(): void;
}

export interface SmtpAccount {
  host: string;
  port: number;
  secure: boolean;
  requireTLS: boolean;
  auth?: { user: string; pass: string };
}

export function createSmtpMailer(
  fromAddress: string,
  account: SmtpAccount,
  timeouts = TIMEOUTS,
): Mailer {
  const transport = createTransport({ ...account, ...timeouts, pool: true });
  return {
    async send({ to, fromName = 'DealDori', unsubscribeUrl, ...content }) {
      await transport.sendMail({
        ...content,
        from: { name: fromName, address: fromAddress },
        to: { name: '', address: to },
        ...(unsubscribeUrl && { list: { unsubscribe: unsubscribeUrl, unsubscribePost: true } }),
      });
    },
    close: () => transport.close(),
  };
}
