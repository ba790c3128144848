import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { whatsAppLine } from '../../functions/src/integrations/whatsapp/line';
import { createSmtpMailer } from '../../functions/src/mail/mailer';
import type { Services } from '../../functions/src/services';
import { LOOPBACK, ports, urls } from '../ports';
import { PROJECT_ID } from '../project';
import { forwardedOutbound, forwardedPush } from '../standIns/client';
import { DEV_OUTSIDE } from '../standIns/outside/settings';

// Otherwise firebase-admin looks for a cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${ports.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${ports.auth}`;

/** The server's services on this computer. The emulated functions, the job timer, tests and benchmarks all use them. */
export function createDevServices(): Services & { close(): Promise<void> } {
  // The emulator closes idle connections, and a busy process would reuse one before it noticed.
  const httpAgent = new Agent({ keepAlive: false });
  const app = initializeApp({ projectId: PROJECT_ID, httpAgent }, randomUUID());
  const db = getFirestore(app);
  const mailer = createSmtpMailer('hello@dealdori.example', {
    host: LOOPBACK,
    port: ports.smtp,
    secure: false,
    requireTLS: false,
  });

  return {
    db,
    auth: getAuth(app),
    clock: () => Date.now(),
    mailer,
    outbound: forwardedOutbound,
    outside: DEV_OUTSIDE,
    whatsApp: whatsAppLine,
    push: forwardedPush,
    settings: {
      publicUrl: urls.functions,
      signingKey: 'dev-signing-key',
      dailyMailCap: 5000,
      smtpDailyLimit: 1_000_000,
      operator: { name: 'DealDori Demo', email: 'privacy@dealdori.example' },
    },
    async close() {
      mailer.close();
      await db.terminate();
      await deleteApp(app);
    },
  };
}
