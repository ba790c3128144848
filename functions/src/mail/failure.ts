import { z } from 'zod';

const smtpErrorSchema = z.object({
  message: z.string(),
  code: z.string().optional(),
  command: z.string().optional(),
  responseCode: z.number().optional(),
});
type SmtpError = z.infer<typeof smtpErrorSchema>;

const STATUS = /\b[45]\.\d{1,3}\.\d{1,3}\b/;

/** Of RFC 3463's statuses, those about the destination's address or mailbox. */
const RECIPIENT_STATUS = /^[45]\.(1\.([1-46]|10)|2\.[0-4])$/;

/** A bad sender's address, a missing login, and Gmail's daily limit. */
const ACCOUNT_STATUS = /^5\.(1\.[78]|7\.[08]|4\.5)$/;

/** Relays word the rest as they please, and many hold back a verdict on the sender until `RCPT TO`. */
const ACCOUNT_WORDS = /sender|sending|relay|auth|verif|quota|daily|suspend|credit/i;
const ADDRESS = /\S+@\S+/g;

export interface MailFailure {
  /**
   * - `recipient`: this address is refused, and sending again cannot help.
   * - `account`: the deployment's mail is refused, whoever it is to.
   * - `unknown`: another try may work.
   */
  fault: 'recipient' | 'account' | 'unknown';
  isNoSuchMailbox: boolean;
  /** Safe to show a member: it says nothing of the deployment's mail account. */
  detail: string;
}

/** Reads what `Mailer.send` rejected with. */
export function mailFailureOf(thrown: unknown): MailFailure {
  const error = smtpErrorSchema.safeParse(thrown).data ?? { message: '' };
  if (error.responseCode === undefined) {
    const isMalformedAddress = error.code === 'EENVELOPE';
    const fault = isMalformedAddress ? 'recipient' : 'unknown';
    return { fault, isNoSuchMailbox: false, detail: error.code ?? 'SMTP' };
  }
  const status = STATUS.exec(error.message)?.[0] ?? '';
  const fault = faultOf(error, status);
  return {
    fault,
    isNoSuchMailbox: fault === 'recipient' && status === '5.1.1',
    detail: `SMTP ${error.responseCode} ${status}`.trim(),
  };
}

function faultOf({ message, command, responseCode = 0 }: SmtpError, status: string) {
  const isPermanent = responseCode >= 500;
  const namesAccount =
    ACCOUNT_STATUS.test(status) || ACCOUNT_WORDS.test(message.replace(ADDRESS, ''));

  if (command === 'RCPT TO' && (RECIPIENT_STATUS.test(status) || !namesAccount))
    return isPermanent ? 'recipient' : 'unknown';
  // A refusal at DATA may be of this one message. Any earlier, the server has seen none.
  return namesAccount || (isPermanent && command !== 'DATA') ? 'account' : 'unknown';
}
