import dayjs from 'dayjs';
import type { Language } from '../model/member';
import { formatDay } from '../wording/format';
import type { TaskParams, TeamAlertParams, WordingOf } from './alert';
import { counted } from './leadWording';

function taskLine({ title, leadName, due }: TaskParams, language: Language): string {
  const when = due && `${formatDay(due, language)}, ${dayjs(due).format('h:mm a')}`;
  return [title, leadName, when].filter(Boolean).join(' · ');
}

const en: WordingOf<TeamAlertParams> = {
  noteAdded: p => ({ title: `${p.byName} wrote about ${p.leadName}`, body: p.text }),
  mentioned: p => ({ title: `${p.byName} mentioned you on ${p.leadName}`, body: p.text }),
  taskAssigned: p => ({
    title: p.byName ? `New task from ${p.byName}` : 'New task for you',
    body: taskLine(p, 'en'),
  }),
  taskChanged: p => ({ title: `${p.byName} changed your task`, body: taskLine(p, 'en') }),
  taskWithdrawn: p => ({ title: `${p.byName} took a task off your list`, body: taskLine(p, 'en') }),
  taskDone: p => ({ title: `${p.byName} finished a task`, body: taskLine(p, 'en') }),
  clash: p => ({
    title: `${p.byName} also has ${p.leadName}`,
    body: 'Their lead has the same phone or email as yours. Agree who follows up.',
  }),
  teamClash: p => ({
    title: `Two members have ${p.leadName}`,
    body: `${p.ownerName} had this buyer, and now ${p.byName} has too. Merge, reassign or dismiss it.`,
  }),
  awayWithEnquiries: p => ({
    title: `${p.memberName} is away, with ${counted(p.count, 'enquiry', 'enquiries')} waiting`,
    body: 'Answer or reassign what is waiting.',
  }),
};

const hi: WordingOf<TeamAlertParams> = {
  noteAdded: p => ({ title: `${p.byName} ने ${p.leadName} के बारे में लिखा`, body: p.text }),
  mentioned: p => ({ title: `${p.byName} ने ${p.leadName} पर आपका ज़िक्र किया`, body: p.text }),
  taskAssigned: p => ({
    title: p.byName ? `${p.byName} ने नया काम दिया` : 'आपके लिए नया काम',
    body: taskLine(p, 'hi'),
  }),
  taskChanged: p => ({ title: `${p.byName} ने आपका काम बदला`, body: taskLine(p, 'hi') }),
  taskWithdrawn: p => ({ title: `${p.byName} ने आपकी सूची से एक काम हटाया`, body: taskLine(p, 'hi') }),
  taskDone: p => ({ title: `${p.byName} ने काम पूरा किया`, body: taskLine(p, 'hi') }),
  clash: p => ({
    title: `${p.leadName} की लीड ${p.byName} के पास भी है`,
    body: 'उनकी लीड का फ़ोन या ईमेल वही है जो आपकी लीड का। आपस में तय कर लें कि फ़ॉलो-अप कौन करेगा।',
  }),
  teamClash: p => ({
    title: `${p.leadName} की लीड दो सदस्यों के पास है`,
    body: `यह ग्राहक ${p.ownerName} के पास था, और अब ${p.byName} के पास भी है। इसे मिलाएँ, सौंपें या रहने दें।`,
  }),
  awayWithEnquiries: p => ({
    title: `${p.memberName} छुट्टी पर हैं, और ${p.count} पूछताछ इंतज़ार में हैं`,
    body: 'जवाब दें या किसी और को सौंपें।',
  }),
};

export const TEAM_ALERT_WORDING = { en, hi };
