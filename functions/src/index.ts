import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './core/createFunctions';
import { FEATURES } from './features';
import { liveOutside, vendorSecrets } from './integrations/liveOutside';
import { whatsAppLine } from './integrations/whatsapp/line';
import { createSmtpMailer } from './mail/mailer';
import { createOutboundSender } from './outbound/sender';
import type { Services } from './services';

const IMPLICIT_TLS_PORT = 465;

const publicUrl = defineString('PUBLIC_URL');
const operatorName = defineString('OPERATOR_NAME');
const operatorEmail = defineString('OPERATOR_EMAIL');
const mailFrom = defineString('MAIL_FROM');
const dailyMailCap = defineInt('DAILY_MAIL_CAP', { default: 500 });
const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT', { default: IMPLICIT_TLS_PORT });
const smtpDailyLimit = defineInt('SMTP_DAILY_LIMIT', { default: 2000 });
const smtpUser = defineString('SMTP_USER');
const smtpPassword = defineSecret('SMTP_PASSWORD');
const signingKey = defineSecret('SIGNING_KEY');

function buildServices(): Services {
  const app = initializeApp();
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    clock: Date.now,
    mailer: createSmtpMailer(mailFrom.value(), {
      host: smtpHost.value(),
      port: smtpPort.value(),
      secure: smtpPort.value() === IMPLICIT_TLS_PORT,
      requireTLS: true,
      auth: { user: smtpUser.value(), pass: smtpPassword.value() },
    }),
    outbound: createOutboundSender(),
    outside: liveOutside(process.env),
    whatsApp: whatsAppLine,
    settings: {
      publicUrl: publicUrl.value(),
      signingKey: signingKey.value(),
      dailyMailCap: dailyMailCap.value(),
      smtpDailyLimit: smtpDailyLimit.value(),
      operator: { name: operatorName.value(), email: operatorEmail.value() },
    },
  };
}

export = createFunctions(FEATURES, buildServices, [
  smtpPassword,
  signingKey,
  ...vendorSecrets(process.cwd(), process.env.GCLOUD_PROJECT),
]);
