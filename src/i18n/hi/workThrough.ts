import type { workThrough as english } from '../en/workThrough';
import type { Translation } from '../Translation';

export const workThrough: Translation<typeof english> = {
  start: {
    call: 'एक-एक करके कॉल करें',
    whatsapp: 'हर एक को मैसेज भेजें',
    tooLong: 'एक राउंड में {{most, number}} तक लीड आती हैं। पहले सूची छोटी करें।',
  },
  callRound: 'कॉल राउंड',
  position: '{{total, number}} में से लीड {{position, number}}',
  lately: 'हाल की गतिविधि',
  noPhone: 'इस लीड का फ़ोन नंबर नहीं है। किसी और तरह संपर्क करें, या अभी छोड़ दें।',
  skip: 'अभी छोड़ें',
  allDone: 'आज का काम पूरा हुआ',
  endOfList: 'सूची पूरी हुई',
  tally: '{{called, number}} से संपर्क किया, {{skipped, number}} को छोड़ा',
  returnToSkipped: 'छोड़ी हुई लीड निपटाएँ',
  finish: 'पूरा करें',
  unfinished: {
    call: 'कॉल जारी रखें: {{count, number}} बाकी',
    whatsapp: 'भेजना जारी रखें: {{count, number}} बाकी',
    end: 'राउंड खत्म करें',
    endTitle: 'यह राउंड खत्म करें?',
    endMessage: 'इसमें {{count, number}} बाकी हैं। जो दर्ज हो चुका है, वह बना रहेगा।',
  },
  messages: {
    title: 'मैसेज राउंड',
    choose: 'मैसेज चुनें',
    recipients_one: '{{count, number}} व्यक्ति को, आपके अपने WhatsApp से',
    recipients_other: '{{count, number}} लोगों को, आपके अपने WhatsApp से',
    leftOut: {
      list: 'शामिल नहीं: {{reasons}}।',
      optedOut: '{{count, number}} ने मैसेज से मना किया है',
      noPhone: '{{count, number}} का फ़ोन नंबर नहीं है',
      samePhone: '{{count, number}} का नंबर पहले से राउंड में है',
    },
    nobody: {
      title: 'इनमें से किसी को मैसेज नहीं भेजा जा सकता',
      message: 'वापस जाकर दूसरी लीड चुनें।',
    },
    writeOwn: 'नया मैसेज लिखें',
    own: 'आपका मैसेज',
    begin: 'राउंड शुरू करें',
    open: 'WhatsApp खोलें',
    didItGo: 'क्या आपने {{name}} को भेज दिया?',
    sent: 'भेज दिया',
    sentAndNext: 'भेज दिया, अगला खोलें',
    notSent: 'नहीं भेजा',
    sentTo: '{{name}} को भेजना दर्ज हुआ',
    upNext: 'अगली बारी: {{name}}',
    tally: '{{sent, number}} को भेजा, {{skipped, number}} को छोड़ा',
  },
};
