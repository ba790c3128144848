import type { webhooks as english } from '../en/webhooks';
import type { Translation } from '../Translation';

export const webhooks: Translation<typeof english> = {
  title: 'वेबहुक',
  subtitle: 'लीड अपने दूसरे ऐप में भेजें',
  add: 'वेबहुक जोड़ें',
  edit: 'वेबहुक बदलें',
  empty: {
    title: 'अभी कोई वेबहुक नहीं',
    message: 'लीड आने या किसी चरण में पहुँचने पर Zapier या अपने सिस्टम को बताएँ। नोट कभी नहीं भेजे जाते।',
  },
  name: 'वेबहुक का नाम',
  url: 'पता',
  urlHint: 'यह https:// से शुरू होता है। Zapier के लिए Catch Hook का पता डालें।',
  onNewLead: { title: 'हर नई लीड भेजें', detail: 'इंपोर्ट की गई लीड नहीं भेजी जातीं।' },
  enabled: { title: 'चालू', detail: 'बंद रहने पर न कुछ भेजा जाता है, न बाद के लिए रखा जाता है।' },
  off: 'बंद',
  offNote: 'यह वेबहुक बंद है। चालू करने के लिए इसे बदलें।',
  getsNewLeads: 'हर नई लीड यहाँ जाती है',
  getsTriggersOnly: 'सिर्फ़ चरण ट्रिगर से चलता है',
  unsent: {
    mark: 'ध्यान दें',
    title: 'कुछ डिलीवरी नहीं पहुँचीं',
    detail: 'टेस्ट भेजकर पता जाँचें, फिर इन्हें दोबारा भेजें। ये 30 दिन तक रखी जाती हैं।',
    resend: 'फिर भेजें',
    resent: 'ये एक मिनट में फिर जाएँगी।',
  },
  test: {
    send: 'टेस्ट भेजें',
    delivered: 'टेस्ट पहुँच गया।',
    failed: 'टेस्ट नहीं पहुँचा। पता जाँचें।',
  },
  key: {
    title: 'साइनिंग कुंजी',
    explanation:
      'इस कुंजी और किसी भी Standard Webhooks लाइब्रेरी से पाने वाला जाँच सकता है कि डिलीवरी आपने ही भेजी है। इसे गुप्त रखें।',
    share: 'शेयर या कॉपी करें',
  },
  log: {
    title: 'डिलीवरी',
    empty: 'हाल में कुछ नहीं भेजा गया। पता जाँचने के लिए टेस्ट भेजें।',
    latest: 'ये सबसे नई {{count}} हैं।',
    reply: 'जवाब {{replyStatus}} मिला',
    noReply: 'संपर्क नहीं हो सका',
    tries_one: '{{count}} कोशिश',
    tries_other: '{{count}} कोशिशें',
    nextTry: 'अगली: {{when}}',
  },
  events: { created: 'नई लीड', stageChanged: 'चरण बदला', test: 'टेस्ट' },
  statuses: { pending: 'कोशिश जारी', delivered: 'पहुँची', failed: 'विफल', cancelled: 'रद्द' },
  remove: {
    action: 'वेबहुक हटाएँ',
    title: 'यह वेबहुक हटाएँ?',
    message: 'इस पते पर अब कुछ नहीं जाएगा, और इसकी साइनिंग कुंजी मिट जाएगी।',
  },
  refusals: {
    notPublicHttps: 'https:// से शुरू होने वाला सार्वजनिक पता लिखें, जिसमें IP की जगह नाम हो।',
    tooMany: 'एक वर्कस्पेस में {{max}} वेबहुक हो सकते हैं। पहले कोई एक हटाएँ।',
    webhookOff: 'यह वेबहुक बंद है। पहले इसे चालू करें।',
    webhookGone: 'वह वेबहुक हटा दिया गया है।',
  },
};
