import { z } from 'zod';

const smtpErrorSchema = z.object({
  message: z.string(),
  code: z.string().optional(),
  command: z.string().optional(),
  responseCode: z.number().optional(),
});

export interface MailFailure {
  /** Sending it again cannot help. */
  isFinal: boolean;
  isNoSuchMailbox: boolean;
  /** Safe to show a member: it says nothing of the deployment's mail account. */
  detail: string;
}

/** Reads what `Mailer.send` rejected with. */
export function mailFailureOf(error: unknown): MailFailure {
  const { message = '', code, command, responseCode } = smtpErrorSchema.safeParse(error).data ?? {};
  const status = /\b[45]\.\d{1,3}\.\d{1,3}\b/.exec(message)?.[0];
  if (responseCode === undefined) {
    const isMalformedAddress = code === 'EENVELOPE';
    return { isFinal: isMalformedAddress, isNoSuchMailbox: false, detail: code ?? 'SMTP' };
  }
  return {
    // A refused login is a failure to connect, which the deployment can mend before the next try.
    isFinal: responseCode >= 500 && code !== 'EAUTH',
    isNoSuchMailbox: command === 'RCPT TO' && status === '5.1.1',
    detail: status ? `SMTP ${responseCode} ${status}` : `SMTP ${responseCode}`,
  };
}
