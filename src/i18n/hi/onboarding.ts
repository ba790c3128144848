import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../Translation';

export const onboarding: Translation<typeof english> = {
  title: 'DealDori में स्वागत है',
  create: {
    title: 'अपना वर्कस्पेस बनाएँ',
    explanation: 'आप किसी वर्कस्पेस में नहीं हैं। अपने या अपनी टीम के लिए एक बनाएँ। आप उसके एडमिन होंगे।',
    nameExample: 'आपका कारोबार या टीम',
    currency: 'मुद्रा',
    currencyHint: 'डील की रकम के लिए। इसे बाद में बदला नहीं जा सकता।',
    action: 'वर्कस्पेस बनाएँ',
  },
  waiting: {
    title: 'किसी टीम से जुड़ना है?',
    advice: 'उसके एडमिन से {{email}} पर न्योता भेजने को कहें।',
    check: 'देखें, न्योता आया या नहीं',
    none: 'अभी कोई न्योता नहीं आया',
  },
  invited: {
    title: 'आपके लिए न्योता आया है',
    proveFirst: 'उसे देखने और जुड़ने के लिए पुष्टि करें कि {{email}} आपका है। आपका पासवर्ड वही रहेगा।',
    by: '{{inviterName}} ने आपको बुलाया है। आपकी भूमिका: {{role}}।',
    nameHint: 'आपके साथियों को यही नाम दिखेगा।',
    join: 'जुड़ें',
    createInstead: 'इसके बजाय अपना वर्कस्पेस बनाएँ',
  },
  currencies: {
    INR: 'भारतीय रुपया',
    USD: 'अमेरिकी डॉलर',
    AED: 'यूएई दिरहम',
    EUR: 'यूरो',
    GBP: 'ब्रिटिश पाउंड',
    SGD: 'सिंगापुर डॉलर',
    AUD: 'ऑस्ट्रेलियाई डॉलर',
    CAD: 'कनाडाई डॉलर',
  },
};
