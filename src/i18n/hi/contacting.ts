import type { contacting as english } from '../en/contacting';
import type { Translation } from '../Translation';

export const contacting: Translation<typeof english> = {
  named: { call: '{{name}} को कॉल करें', whatsapp: '{{name}} को WhatsApp करें' },
  whichNumber: 'कौन-सा नंबर?',
  askToLog: 'यह गतिविधि दर्ज करें?',
  logIt: 'दर्ज करें',
  notNow: 'अभी नहीं',
  logged: {
    call: 'कॉल दर्ज हुई',
    meeting: 'मीटिंग दर्ज हुई',
    email: 'ईमेल दर्ज हुआ',
    whatsapp: 'WhatsApp दर्ज हुआ',
  },
  howDidItGo: 'क्या नतीजा रहा?',
  howDidItGoWith: '{{name}} के साथ क्या नतीजा रहा?',
  remark: 'टिप्पणी',
  minutes: 'मिनट',
  badMinutes: 'पूरे मिनट, {{max, number}} तक।',
  stillDue: 'फ़ॉलो-अप अब भी तय है: {{when}}। वह यही था, तो अगला चुनें।',
  nextAt: 'फ़ॉलो-अप: {{when}}',
  retryAt: 'फिर कॉल: {{when}}',
  markLost: 'खोई हुई मानें',
  sendFile: 'फ़ाइल भेजें',
  fileSent: 'फ़ाइल भेजी: {{name}}',
};
