import type { Language } from '../model/member';
import type { AlertContent, AlertKind, AlertText, AlertWording } from './alert';

const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** A nudge that was held overnight speaks of hours. */
const waited = (minutes: number, minutesWord: string, hoursWord: string) =>
  minutes < 120 ? `${minutes} ${minutesWord}` : `${Math.floor(minutes / 60)} ${hoursWord}`;

const en: AlertWording = {
  newLead: p => ({
    title: `New lead: ${p.leadName}`,
    body: `Source: ${p.source}. It is yours to follow up.`,
  }),
  repeatEnquiry: p => ({
    title: `${p.leadName} enquired again`,
    body: 'The enquiry is on their timeline.',
  }),
  leadsAssigned: p => ({
    title: `${counted(p.count, 'lead')} assigned to you`,
    body: 'Find them under Leads.',
  }),
  duplicateFound: p => ({
    title: `${p.leadName} may be a duplicate`,
    body: `A lead owned by ${p.ownerName} has the same phone or email.`,
  }),
  taskAssigned: p => ({ title: 'New task for you', body: p.title }),
  followUpDue: p => ({ title: `Follow up with ${p.leadName}`, body: 'This follow-up is due now.' }),
  overdueSummary: p => ({
    title: 'Your overdue work',
    body: `Overdue: ${p.hasMore ? 'at least ' : ''}${counted(p.followUps, 'follow-up')} and ${counted(p.tasks, 'task')}.`,
  }),
  leadWaiting: p => ({
    title: `${p.leadName} is waiting`,
    body: `No contact yet, ${waited(p.minutes, 'minutes', 'hours')} after their enquiry.`,
  }),
  teamLeadWaiting: p => ({
    title: `${p.leadName} is still waiting`,
    body: `${p.ownerName} has not made contact after ${waited(p.minutes, 'minutes', 'hours')}.`,
  }),
  stageReached: p => ({
    title: `${p.leadName} reached ${p.stageName}`,
    body: 'Open the lead to see what is next.',
  }),
  sequenceFailed: p => ({
    title: `A sequence failed for ${p.leadName}`,
    body: `A message of “${p.sequenceName}” could not be sent.`,
  }),
  leadReplied: p => ({ title: `${p.leadName} replied`, body: 'The message is on their timeline.' }),
  webhookDisabled: p => ({
    title: 'A webhook was switched off',
    body: `${p.host} no longer takes deliveries.`,
  }),
  integrationError: p => ({
    title: `${p.service} needs attention`,
    body: 'Reconnect it under Settings, Integrations.',
  }),
};

const hi: AlertWording = {
  newLead: p => ({
    title: `नई लीड: ${p.leadName}`,
    body: `स्रोत: ${p.source}। इसका फ़ॉलो-अप आपको करना है।`,
  }),
  repeatEnquiry: p => ({
    title: `${p.leadName} ने फिर से पूछताछ की`,
    body: 'पूछताछ उनकी टाइमलाइन में है।',
  }),
  leadsAssigned: p => ({ title: `आपको ${p.count} लीड सौंपी गईं`, body: 'इन्हें लीड टैब में देखें।' }),
  duplicateFound: p => ({
    title: `${p.leadName} डुप्लिकेट हो सकती है`,
    body: `${p.ownerName} की एक लीड का फ़ोन या ईमेल यही है।`,
  }),
  taskAssigned: p => ({ title: 'आपके लिए नया काम', body: p.title }),
  followUpDue: p => ({ title: `${p.leadName} से फ़ॉलो-अप करें`, body: 'इस फ़ॉलो-अप का समय हो गया है।' }),
  overdueSummary: p => ({
    title: 'आपके बकाया काम',
    body: `बकाया: ${p.hasMore ? 'कम से कम ' : ''}${p.followUps} फ़ॉलो-अप और ${p.tasks} काम।`,
  }),
  leadWaiting: p => ({
    title: `${p.leadName} इंतज़ार में हैं`,
    body: `पूछताछ के ${waited(p.minutes, 'मिनट', 'घंटे')} बाद भी संपर्क नहीं हुआ।`,
  }),
  teamLeadWaiting: p => ({
    title: `${p.leadName} अब भी इंतज़ार में हैं`,
    body: `${p.ownerName} ने ${waited(p.minutes, 'मिनट', 'घंटे')} बाद भी संपर्क नहीं किया।`,
  }),
  stageReached: p => ({
    title: `${p.leadName} अब ${p.stageName} में`,
    body: 'आगे का काम देखने के लिए लीड खोलें।',
  }),
  sequenceFailed: p => ({
    title: `${p.leadName} का सीक्वेंस विफल रहा`,
    body: `“${p.sequenceName}” का एक संदेश भेजा नहीं जा सका।`,
  }),
  leadReplied: p => ({ title: `${p.leadName} ने जवाब दिया`, body: 'संदेश उनकी टाइमलाइन में है।' }),
  webhookDisabled: p => ({
    title: 'एक वेबहुक बंद कर दिया गया',
    body: `${p.host} अब डिलीवरी नहीं ले रहा।`,
  }),
  integrationError: p => ({
    title: `${p.service} पर ध्यान दें`,
    body: 'सेटिंग में इंटीग्रेशन खोलकर इसे फिर से जोड़ें।',
  }),
};

const WORDING: Record<Language, AlertWording> = { en, hi };

/** The same words serve the inbox, pushes, reminders and mail. */
export function alertText<Kind extends AlertKind>(
  alert: AlertContent<Kind>,
  language: Language,
): AlertText {
  return WORDING[language][alert.kind](alert.params);
}
