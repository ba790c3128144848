import {
  deleteWebhook,
  readSigningKey,
  resendDeliveries,
  saveWebhook,
  testWebhook,
} from '../../../domain/webhooks/calls';
import type { Feature } from '../core/feature';
import { forMember } from '../core/handlers';
import { retryDeliveries } from './deliver';
import { removeWebhook, showSigningKey, writeWebhook } from './editWebhooks';
import { resendFailed } from './resend';
import { sendTest } from './sendTest';

export const webhooks: Feature = {
  calls: [
    forMember(saveWebhook, ['admin'], writeWebhook),
    forMember(deleteWebhook, ['admin'], removeWebhook),
    forMember(readSigningKey, ['admin'], showSigningKey),
    forMember(testWebhook, ['admin'], sendTest),
    forMember(resendDeliveries, ['admin'], resendFailed),
  ],
  jobs: { retryDeliveries: { everyMinutes: 1, run: retryDeliveries } },
};
