import { INVITE_DAYS, type Invite } from '../../../domain/members/invite';
import type { Language } from '../../../domain/model/member';
import type { Mail } from '../mail/mailer';

type Wording = (invite: Invite, workspaceName: string) => Pick<Mail, 'subject' | 'text'>;

export const INVITE_MAIL: Record<Language, Wording> = {
  en: ({ inviterName, email }, workspaceName) => ({
    subject: `${inviterName} invited you to ${workspaceName} on DealDori`,
    text: [
      `${inviterName} invited you to join ${workspaceName} on DealDori, where the team keeps its leads and follow-ups.`,
      `Open the DealDori app on your phone, tap “Email me a code” and enter ${email}. Then tap Join.`,
      `The invite lasts ${INVITE_DAYS} days. If you are in another workspace, leave it first, under Settings. If you did not expect this mail, ignore it.`,
    ].join('\n\n'),
  }),
  hi: ({ inviterName, email }, workspaceName) => ({
    subject: `${inviterName} ने आपको DealDori पर ${workspaceName} में बुलाया है`,
    text: [
      `${inviterName} ने आपको DealDori पर ${workspaceName} से जुड़ने का न्योता भेजा है। टीम अपनी लीड और फ़ॉलो-अप वहीं रखती है।`,
      `अपने फ़ोन पर DealDori ऐप खोलें, “ईमेल पर कोड भेजें” दबाएँ और ${email} डालें। फिर “जुड़ें” दबाएँ।`,
      `यह न्योता ${INVITE_DAYS} दिन तक चलेगा। अगर आप किसी और वर्कस्पेस में हैं, तो पहले सेटिंग में जाकर उसे छोड़ें। अगर यह मेल आपके लिए नहीं है, तो इसे अनदेखा करें।`,
    ].join('\n\n'),
  }),
};
