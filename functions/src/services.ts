import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { PushGateway } from '../../domain/alerts/PushGateway';
import type { Outside } from './integrations/outside';
import type { Mailer } from './mail/mailer';
import type { OutboundSender } from './outbound/sender';
import type { WhatsAppLine } from './sequences/channel';

/** Everything the server reaches outside its own code. An entry point builds it. */
export interface Services {
  db: Firestore;
  auth: Auth;
  /** Milliseconds since 1970. */
  clock: () => number;
  mailer: Mailer;
  outbound: OutboundSender;
  outside: Outside;
  whatsApp: WhatsAppLine;
  /** Absent until a push provider is chosen. */
  push?: Pick<PushGateway, 'send'>;
  settings: {
    /** Where the functions are served, with no slash at the end. */
    publicUrl: string;
    /** Keys every hash and token that the server makes. */
    signingKey: string;
    /** Invites and sequence mail that one workspace may send in a day. */
    dailyMailCap: number;
    /** What the mail provider lets the whole deployment send in 24 hours. */
    smtpDailyLimit: number;
    /** Who runs this deployment, as the privacy notice names them. */
    operator: { name: string; email: string };
  };
}
