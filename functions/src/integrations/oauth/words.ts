import type { Language } from '../../../../domain/model/member';

const MAIL_EN =
  'This workspace will see the subject and first lines of your mail with this member’s leads.';
const MAIL_HI = 'इस सदस्य की लीड के साथ आपके ईमेल का विषय और शुरुआती पंक्तियाँ इस वर्कस्पेस को दिखेंगी।';

const en = {
  title: (service: string) => `Connect ${service} to DealDori?`,
  effects: {
    leadAds: 'This workspace will get every lead from the Page that you choose.',
    gmail: MAIL_EN,
    outlook: MAIL_EN,
    sheets: 'This member will be able to create spreadsheets in your Google Drive.',
  },
  workspace: 'Workspace',
  member: 'Member',
  warning:
    'Go on only if you have just tapped Connect in DealDori yourself. If someone sent you this link, cancel.',
  connect: (account: string) => `Connect ${account}`,
  cancel: 'Cancel',
  backToApp: 'Back to DealDori',
  endings: {
    connected: { title: 'Connected', text: 'You can close this page and carry on in the app.' },
    cancelled: { title: 'Nothing was connected', text: 'DealDori has kept no access.' },
    expired: {
      title: 'This link has expired',
      text: 'It works once, for 15 minutes. Tap Connect in the app to start again.',
    },
    noPages: {
      title: 'No Page was shared',
      text: 'Connect again, and choose at least one Page that you manage.',
    },
    failed: {
      title: 'It could not be connected',
      text: 'Tap Connect in the app to try again, and allow everything that is asked for.',
    },
  },
};

const hi: typeof en = {
  title: service => `${service} को DealDori से जोड़ें?`,
  effects: {
    leadAds: 'आप जो पेज चुनेंगे, उसकी हर लीड इस वर्कस्पेस को मिलेगी।',
    gmail: MAIL_HI,
    outlook: MAIL_HI,
    sheets: 'यह सदस्य आपकी Google Drive में स्प्रेडशीट बना सकेगा।',
  },
  workspace: 'वर्कस्पेस',
  member: 'सदस्य',
  warning: 'आगे तभी बढ़ें, जब आपने खुद अभी DealDori में “जोड़ें” दबाया हो। यह लिंक किसी ने भेजा है, तो रद्द करें।',
  connect: account => `${account} जोड़ें`,
  cancel: 'रद्द करें',
  backToApp: 'DealDori पर लौटें',
  endings: {
    connected: { title: 'जुड़ गया', text: 'अब यह पेज बंद करके ऐप में काम जारी रखें।' },
    cancelled: { title: 'कुछ नहीं जोड़ा गया', text: 'DealDori ने कोई एक्सेस नहीं रखा है।' },
    expired: {
      title: 'इस लिंक का समय खत्म हो गया',
      text: 'यह एक बार, 15 मिनट तक चलता है। ऐप में “जोड़ें” दबाकर फिर शुरू करें।',
    },
    noPages: {
      title: 'कोई पेज शेयर नहीं हुआ',
      text: 'फिर से जोड़ें और अपना कम से कम एक पेज चुनें।',
    },
    failed: {
      title: 'यह जुड़ नहीं सका',
      text: 'ऐप में “जोड़ें” दबाकर फिर कोशिश करें और माँगी गई सभी अनुमतियाँ दें।',
    },
  },
};

export type Ending = keyof typeof en.endings;

export const CONSENT_WORDS: Record<Language, typeof en> = { en, hi };
