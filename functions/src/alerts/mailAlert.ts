import type { Alert, AlertKind, AlertText } from '../../../domain/alerts/alert';
import { alertText } from '../../../domain/alerts/wording';
import type { Language, Member } from '../../../domain/model/member';
import type { Services } from '../services';

/** These also go by email, because a closed app gets no push until a provider is chosen. */
const MAILED_KINDS: AlertKind[] = ['newLead', 'repeatEnquiry', 'leadsAssigned', 'overdueSummary'];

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
  const hidesLead = 'leadName' in alert.params && !(await hasProvedAddress(services, member));
  const { title, body } = hidesLead ? NAMELESS_ENQUIRY[language] : alertText(alert, language);
  const text = `${body}\n\n${HOW_TO_STOP_MAIL[language]}`;
  await services.mailer.send({ to: email, subject: title, text });
}

/** An address that was typed at sign-up and never proved may be a stranger's. */
async function hasProvedAddress({ auth }: Services, member: Member): Promise<boolean> {
  const user = await auth.getUser(member.id);
  return user.emailVerified && user.email === member.email;
}
