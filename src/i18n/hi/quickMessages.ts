import type { quickMessages as english } from '../en/quickMessages';
import type { Translation } from '../Translation';

export const quickMessages: Translation<typeof english> = {
  title: 'झटपट संदेश',
  subtitle: 'WhatsApp और ईमेल के लिए तैयार संदेश',
  add: 'संदेश जोड़ें',
  edit: 'संदेश बदलें',
  empty: {
    title: 'अभी कोई झटपट संदेश नहीं',
    message:
      'संदेश एक बार लिखें। आपकी टीम उसे लीड के WhatsApp या ईमेल बटन से भेजेगी, और नाम अपने-आप भर जाएगा।',
  },
  name: 'संदेश का नाम',
  nameHint: 'यह सिर्फ़ आपकी टीम को दिखता है।',
  subject: 'विषय',
  body: 'संदेश',
  delete: {
    action: 'संदेश हटाएँ',
    title: 'यह संदेश हटाएँ?',
    message: 'यह आपकी टीम को फिर नहीं दिखेगा। भेजे गए संदेश टाइमलाइन में रहेंगे।',
  },
  choose: 'संदेश चुनें',
  writeOwn: 'खुद लिखें',
  optedOut: 'इस लीड ने संदेश भेजने से मना किया है।',
  fallbackHint: 'कुछ लीड में यह जानकारी नहीं होती। उनके लिए कुछ और लिखना हो, तो ऐसे लिखें: {{example}}',
  otherWords: 'दूसरे शब्द',
  gaps: {
    missing: 'खाली है: {{labels}}',
    title: 'जो खाली है, उसे भरें',
    open: { whatsapp: 'WhatsApp खोलें', email: 'मेल ऐप खोलें' },
  },
  refusals: {
    tooMany: 'एक वर्कस्पेस में {{max}} झटपट संदेश तक रह सकते हैं। नया जोड़ने के लिए कोई एक हटाएँ।',
    unknownPlaceholder: '“{{name}}” नाम का कोई प्लेसहोल्डर नहीं है।',
  },
};
