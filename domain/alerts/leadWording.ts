import type { LeadAlertParams, WordingOf } from './alert';

export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

/** A nudge that was held overnight speaks of hours. */
const waited = (minutes: number, minutesWord: string, hoursWord: string) =>
  minutes < 120 ? `${minutes} ${minutesWord}` : `${Math.floor(minutes / 60)} ${hoursWord}`;

const sentences = (...parts: (string | false | undefined)[]) => parts.filter(Boolean).join(' ');

const en: WordingOf<LeadAlertParams> = {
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
  followUpDue: p => ({ title: `Follow up with ${p.leadName}`, body: 'This follow-up is due now.' }),
  followUpsDue: p => ({
    title: `${p.count} follow-ups are due now`,
    body: 'Open the list to work through them.',
  }),
  overdueSummary: ({ followUps, tasks, team }) => ({
    title: followUps + tasks > 0 ? 'Your overdue work' : 'Your team’s overdue work',
    body: sentences(
      followUps + tasks > 0 &&
        `Overdue: ${counted(followUps, 'follow-up')} and ${counted(tasks, 'task')}.`,
      team &&
        `Your team has ${counted(team.followUps, 'follow-up')} overdue and ${counted(team.enquiries, 'enquiry', 'enquiries')} waiting.`,
    ),
  }),
  leadWaiting: p => ({
    title: `${p.leadName} is waiting`,
    body: `No contact yet, ${waited(p.minutes, 'minutes', 'hours')} after their enquiry.`,
  }),
  leadsWaiting: p => ({
    title: `${p.count} enquiries are waiting`,
    body: 'Nobody has contacted them yet.',
  }),
  teamLeadWaiting: p => ({
    title: `${p.leadName} is still waiting`,
    body: `${p.ownerName}${p.isAway ? ' is away, and' : ''} has not made contact after ${waited(p.minutes, 'minutes', 'hours')}.`,
  }),
  teamLeadsWaiting: p => ({
    title: `${p.count} of your team’s enquiries are still waiting`,
    body: 'Open the list to answer or reassign them.',
  }),
};

const hi: WordingOf<LeadAlertParams> = {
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
  followUpDue: p => ({ title: `${p.leadName} से फ़ॉलो-अप करें`, body: 'इस फ़ॉलो-अप का समय हो गया है।' }),
  followUpsDue: p => ({
    title: `${p.count} फ़ॉलो-अप का समय हो गया है`,
    body: 'इन्हें एक-एक करके निपटाने के लिए सूची खोलें।',
  }),
  overdueSummary: ({ followUps, tasks, team }) => ({
    title: followUps + tasks > 0 ? 'आपके बकाया काम' : 'आपकी टीम के बकाया काम',
    body: sentences(
      followUps + tasks > 0 && `बकाया: ${followUps} फ़ॉलो-अप और ${tasks} काम।`,
      team && `आपकी टीम के ${team.followUps} फ़ॉलो-अप बकाया हैं और ${team.enquiries} पूछताछ इंतज़ार में हैं।`,
    ),
  }),
  leadWaiting: p => ({
    title: `${p.leadName} इंतज़ार में हैं`,
    body: `पूछताछ के ${waited(p.minutes, 'मिनट', 'घंटे')} बाद भी संपर्क नहीं हुआ।`,
  }),
  leadsWaiting: p => ({
    title: `${p.count} पूछताछ इंतज़ार में हैं`,
    body: 'इनसे अभी तक किसी ने संपर्क नहीं किया।',
  }),
  teamLeadWaiting: p => ({
    title: `${p.leadName} अब भी इंतज़ार में हैं`,
    body: `${p.ownerName}${p.isAway ? ' छुट्टी पर हैं, और उन्होंने' : ' ने'} ${waited(p.minutes, 'मिनट', 'घंटे')} बाद भी संपर्क नहीं किया।`,
  }),
  teamLeadsWaiting: p => ({
    title: `आपकी टीम की ${p.count} पूछताछ अब भी इंतज़ार में हैं`,
    body: 'जवाब देने या किसी और को सौंपने के लिए सूची खोलें।',
  }),
};

export const LEAD_ALERT_WORDING = { en, hi };
