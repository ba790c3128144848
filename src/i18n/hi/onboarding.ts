import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../Translation';

export const onboarding: Translation<typeof english> = {
  title: 'DealDori में स्वागत है',
  create: {
    title: 'अपना वर्कस्पेस बनाएँ',
    explanation: 'आप किसी वर्कस्पेस में नहीं हैं। अपने या अपनी टीम के लिए एक बनाएँ। आप उसके एडमिन होंगे।',
    nameExample: 'आपका कारोबार या टीम',
    trade: 'आपका कारोबार',
    tradeHint: 'इससे आपके काम के चरण, फ़ील्ड और संदेश बन जाएँगे। आप इन्हें बाद में बदल सकते हैं।',
    currency: 'मुद्रा',
    currencyHint: 'डील की रकम के लिए। इसे बाद में बदला नहीं जा सकता।',
    action: 'वर्कस्पेस बनाएँ',
  },
  trades: {
    property: 'प्रॉपर्टी',
    insurance: 'बीमा',
    marketing: 'मार्केटिंग',
    b2b: 'B2B',
    none: 'कुछ और',
  },
  farewell: {
    removed:
      'एडमिन ने आपको {{name}} से हटा दिया है, इसलिए उसकी लीड अब इस फ़ोन पर नहीं हैं। अगर यह गलती से हुआ है, तो उनसे फिर न्योता भेजने को कहें।',
    deleted: 'एडमिन ने {{name}} को उसकी सारी लीड के साथ हटा दिया है।',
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
