import type { Webhook } from '../../../domain/webhooks/webhook';
import type { ScreensOf } from '../../navigation/ScreensOf';
import { WebhookFormScreen } from './WebhookFormScreen';
import { WebhookScreen } from './WebhookScreen';
import { WebhooksScreen } from './WebhooksScreen';

export type WebhooksRoutes = {
  Webhooks: undefined;
  Webhook: { webhookId: string };
  WebhookForm: { webhook?: Webhook };
};

export const webhooksScreens: ScreensOf<WebhooksRoutes> = {
  Webhooks: WebhooksScreen,
  Webhook: WebhookScreen,
  WebhookForm: WebhookFormScreen,
};
