import type { triggers as english } from '../en/triggers';
import type { Translation } from '../Translation';

export const triggers: Translation<typeof english> = {
  title: 'चरण ट्रिगर',
  subtitle: 'लीड के किसी चरण में पहुँचने पर क्या हो',
  add: 'ट्रिगर जोड़ें',
  edit: 'ट्रिगर बदलें',
  empty: {
    title: 'अभी कोई ट्रिगर नहीं',
    message:
      'लीड के किसी चरण में पहुँचने पर ट्रिगर काम बना सकता है, सीक्वेंस शुरू कर सकता है, सूचना भेज सकता है या वेबहुक चला सकता है।',
  },
  whenTheyFire:
    'हर बार चरण बदलने पर ट्रिगर एक बार चलता है। नई लीड पर उसके पहले चरण के ट्रिगर चलते हैं, पर इंपोर्ट की गई लीड पर नहीं।',
  stage: 'जब लीड इस चरण में पहुँचे',
  action: 'तब',
  actions: {
    createTask: 'काम बनाएँ',
    enrolSequence: 'सीक्वेंस में जोड़ें',
    notify: 'सूचना भेजें',
    webhook: 'वेबहुक चलाएँ',
  },
  taskTitle: 'काम',
  dueIn: 'कितने समय में',
  anHour: '1 घंटा',
  recipient: 'किसके लिए',
  recipientHint: 'अगर वे टीम में नहीं हैं या लीड नहीं देख सकते, तो यह लीड के ज़िम्मेदार को मिलेगा।',
  recipients: { owner: 'लीड के ज़िम्मेदार', manager: 'ज़िम्मेदार के मैनेजर' },
  sequence: 'सीक्वेंस',
  sequenceHint: 'नया बनाने के लिए सेटिंग में सीक्वेंस खोलें।',
  webhook: 'वेबहुक',
  webhookHint: 'नया जोड़ने के लिए सेटिंग में वेबहुक खोलें।',
  remove: {
    action: 'ट्रिगर हटाएँ',
    title: 'यह ट्रिगर हटाएँ?',
    message: 'इसके बनाए काम और शुरू किए सीक्वेंस वैसे ही रहेंगे।',
  },
  refusals: {
    closedStage: 'लीड जीतने या खोने पर सीक्वेंस रुक जाते हैं। कोई चालू चरण चुनें।',
    tooMany: 'एक वर्कस्पेस में {{max}} ट्रिगर हो सकते हैं। पहले कोई एक हटाएँ।',
  },
};
