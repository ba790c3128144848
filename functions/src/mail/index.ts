import type { Feature } from '../core/feature';
import { sendQueuedMail } from './outbox';

export const mail: Feature = {
  watchers: { sendQueuedMail: { document: 'outbox/{id}', run: sendQueuedMail } },
};
