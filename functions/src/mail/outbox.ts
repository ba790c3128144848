import { GrpcStatus, type DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { DAY } from '../../../domain/time';
import { recordsIn } from '../core/records';
import { hasStatus } from '../core/retry';
import type { Services } from '../services';
import type { Mail } from './mailer';

interface QueuedMail {
  id: string;
  mail: Mail;
  /** A TTL policy clears away one that no watcher took. */
  expiresAt: number;
}

/** Hands a mail to a watcher, for a request whose answer must not wait for the mail server. */
export async function queueMail({ db, clock }: Services, mail: Mail): Promise<void> {
  const queued = recordsIn<QueuedMail>(db, 'outbox').doc();
  await queued.create({ id: queued.id, mail, expiresAt: clock() + DAY });
}

/** Whoever deletes the document sends its mail, so news that comes twice sends one. */
export async function sendQueuedMail({ mailer }: Services, created: DocumentSnapshot) {
  try {
    await created.ref.delete({ exists: true });
  } catch (error) {
    if (hasStatus(error, GrpcStatus.NOT_FOUND)) return;
    throw error;
  }
  await mailer
    .send(created.get('mail'))
    .catch(error => logger.error(`The queued mail ${created.id} was not sent`, error));
}
