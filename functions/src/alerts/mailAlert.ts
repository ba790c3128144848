import { GrpcStatus } from 'firebase-admin/firestore';
import type { Alert, AlertKind, AlertText } from '../../../domain/alerts/alert';
import { alertText } from '../../../domain/alerts/wording';
import type { Language, Member } from '../../../domain/model/member';
import { DAY } from '../../../domain/time';
import { keyedHash } from '../core/ids';
import { recordsIn } from '../core/records';
import { hasStatus } from '../core/retry';
import { hasProvedAddress } from '../mail/allowance';
import { queueMail } from '../mail/outbox';
import type { Services } from '../services';

const DAILY_MAILS_TO_UNPROVED = 3;

/** A visitor is waiting for their thank-you while these are raised. */
const ENQUIRY_KINDS: AlertKind[] = ['newLead', 'repeatEnquiry'];

/** These also go by email, because a closed app gets no push until a provider is chosen. */
const MAILED_KINDS: AlertKind[] = [
  ...ENQUIRY_KINDS,
  'leadsAssigned',
  'overdueSummary',
  'awayWithEnquiries',
];

const NAMELESS_ENQUIRY: Record<Language, AlertText> = {
  en: {
    title: 'You have a new enquiry',
    body: 'Open DealDori to see who it is from. These emails will name the lead once you prove your address: go to Settings and tap your name.',
  },
  hi: {
    title: 'आपके लिए नई पूछताछ आई है',
    body: 'यह किसकी है, देखने के लिए DealDori खोलें। अपने ईमेल की पुष्टि करने के बाद इन ईमेल में लीड का नाम भी आएगा: सेटिंग खोलें और अपने नाम पर टैप करें।',
  },
};

const HOW_TO_STOP_MAIL: Record<Language, string> = {
  en: 'To stop these emails, open DealDori, go to Settings, then Reminders and alerts, and switch off “Also by email”.',
  hi: 'ये ईमेल बंद करने के लिए DealDori की सेटिंग में “रिमाइंडर और अलर्ट” खोलें और “ईमेल पर भी” बंद कर दें।',
};

/** Mails an alert, if it is of a kind that is mailed and the member wants mail. */
export async function mailAlert(services: Services, member: Member, alert: Alert): Promise<void> {
  if (!member.notify.byEmail || !MAILED_KINDS.includes(alert.kind)) return;
  const { email, language } = member;
  const isProved = await hasProvedAddress(services, member);
  if (!isProved && !(await takeUnprovedSlot(services, email))) return;

  const hidesLead = 'leadName' in alert.params && !isProved;
  const { title, body } = hidesLead ? NAMELESS_ENQUIRY[language] : alertText(alert, language);
  const mail = { to: email, subject: title, text: `${body}\n\n${HOW_TO_STOP_MAIL[language]}` };
  if (ENQUIRY_KINDS.includes(alert.kind)) await queueMail(services, mail);
  else await services.mailer.send(mail);
}

/** Each of a day's mails is a document of its own, so a burst has no counter to contend for. */
async function takeUnprovedSlot({ db, clock, settings }: Services, email: string) {
  const slots = recordsIn<{ id: string; expiresAt: number }>(db, 'unprovedMails');
  const expiresAt = (Math.floor(clock() / DAY) + 1) * DAY;
  for (let slot = 0; slot < DAILY_MAILS_TO_UNPROVED; slot++) {
    const id = keyedHash(settings.signingKey, 'unprovedMail', email, `${expiresAt} ${slot}`);
    try {
      await slots.doc(id).create({ id, expiresAt });
      return true;
    } catch (error) {
      if (!hasStatus(error, GrpcStatus.ALREADY_EXISTS)) throw error;
    }
  }
  return false;
}
