import { once } from 'node:events';
import express from 'express';
import { LOOPBACK, ports } from '../ports';
import { createMailStandIn } from './mail';
import { outboxPage } from './outboxPage';
import { outsideRouter } from './outside/router';
import { createPushStandIn } from './pushes';
import { createWebhookStandIn } from './webhooks';

/** Starts the stand-ins for everything outside Firebase. They end with this process. */
export async function startStandIns(log: (line: string) => void): Promise<void> {
  const mail = createMailStandIn(log);
  const pushes = createPushStandIn(log);
  const webhooks = createWebhookStandIn(log);

  const app = express();
  app.use('/mail', mail.router);
  app.use('/pushes', pushes.router);
  app.use('/webhooks', webhooks.router);
  app.use(outsideRouter);
  app.get('/', (_, response) => {
    response.send(
      outboxPage({
        Mail: mail.received.map(({ to, subject, text }) => ({
          heading: `${to}: ${subject}`,
          text,
        })),
        Pushes: pushes.received.map(({ title, body }) => ({ heading: title, text: body })),
        Webhooks: webhooks.received.map(({ url, body }) => ({ heading: url, text: body })),
      }),
    );
  });

  const http = app.listen(ports.standIns, LOOPBACK);
  // A busy client may reuse a connection just as the default five seconds end it.
  http.keepAliveTimeout = 0;
  await Promise.all([
    once(http, 'listening'),
    once(mail.smtp.listen(ports.smtp, LOOPBACK), 'listening'),
  ]);
}
