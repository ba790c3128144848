import type { integrations as english } from '../en/integrations';
import type { Translation } from '../Translation';

const MAILBOX =
  'आपकी अपनी लीड के ईमेल उनकी टाइमलाइन में दिखते हैं, और जवाब आने पर सीक्वेंस रुक जाता है। बाकी ईमेल सेव नहीं होते।';

export const integrations: Translation<typeof english> = {
  title: 'इंटीग्रेशन',
  subtitle: 'दूसरी सेवाएँ जोड़ें',
  forWorkspace: 'वर्कस्पेस के लिए',
  forYou: 'आपके अपने खाते',
  services: {
    whatsapp: {
      title: 'WhatsApp Business',
      detail: 'सीक्वेंस आपके मंज़ूर टेम्पलेट भेजते हैं। जवाब टाइमलाइन में आते हैं, और नया व्यक्ति लिखे तो लीड बन जाती है।',
    },
    leadAds: {
      title: 'Lead Ads',
      detail: 'Facebook या Instagram के विज्ञापन का फ़ॉर्म भरते ही लीड बन जाती है।',
    },
    gmail: { title: 'Gmail', detail: MAILBOX },
    outlook: { title: 'Outlook', detail: MAILBOX },
    sheets: {
      title: 'Google Sheets',
      detail: 'लीड नई स्प्रेडशीट में एक्सपोर्ट करें। DealDori आपकी दूसरी फ़ाइलें नहीं खोल सकता।',
    },
  },
  statuses: { connected: 'जुड़ा है', error: 'ध्यान दें' },
  synced: { never: 'अभी सिंक नहीं हुआ', last: 'पिछला सिंक: {{when}}' },
  used: { never: 'अभी इस्तेमाल नहीं हुआ', last: 'पिछला इस्तेमाल: {{when}}' },
  connect: '{{service}} जोड़ें',
  anotherPage: 'एक और पेज जोड़ें',
  reconnect: 'फिर से जोड़ें',
  syncNow: 'अभी सिंक करें',
  share: 'शेयर या कॉपी करें: {{label}}',
  leadAccess:
    'आपका कारोबार Leads Access Manager इस्तेमाल करता है, तो वहाँ DealDori को एक्सेस दें। छूटी हुई लीड फिर आ जाएँगी।',
  problemCode: 'सेवा का एरर कोड: {{code}}',
  disconnect: {
    action: 'डिस्कनेक्ट करें',
    title: '{{account}} को डिस्कनेक्ट करें?',
    message: 'DealDori अपना एक्सेस मिटा देगा। लीड और टाइमलाइन जैसी हैं, वैसी रहेंगी।',
    confirm: 'हाँ, डिस्कनेक्ट करें',
  },
  mailSync: {
    title: 'मेलबॉक्स सिंक',
    detail: 'हर सदस्य अपना Gmail या Outlook जोड़ सकेगा।',
    off: {
      title: 'मेलबॉक्स सिंक बंद करें?',
      message: 'सभी सदस्यों के मेलबॉक्स डिस्कनेक्ट हो जाएँगे। टाइमलाइन में आ चुके ईमेल वहीं रहेंगे।',
      confirmLabel: 'सिंक बंद करें',
    },
  },
  whatsAppForm: {
    introduction:
      'इसके लिए WhatsApp नंबर वाला Meta ऐप चाहिए। ये जानकारी developers.facebook.com से कॉपी करें।',
    phoneNumberId: { label: 'फ़ोन नंबर ID', hint: 'WhatsApp, API Setup में मिलेगी। यह फ़ोन नंबर नहीं है।' },
    businessAccountId: { label: 'बिज़नेस अकाउंट ID', hint: 'फ़ोन नंबर ID के पास मिलेगी।' },
    accessToken: {
      label: 'एक्सेस टोकन',
      hint: 'सिस्टम यूज़र का स्थायी टोकन, WhatsApp की दोनों अनुमतियों के साथ।',
    },
    appSecret: { label: 'ऐप सीक्रेट', hint: 'App settings, Basic में मिलेगा।' },
    pin: {
      label: 'टू-स्टेप PIN, नए नंबर के लिए',
      hint: 'छह अंक, जिनसे नंबर Meta में रजिस्टर होता है। नंबर से पहले ही संदेश जाते हैं, तो खाली छोड़ें।',
    },
    connect: 'जोड़ें',
  },
  whatsAppHook: {
    title: 'जवाब पाना चालू करें',
    detail: 'अपने Meta ऐप में DealDori का वेबहुक एक बार डालें।',
    steps:
      'Meta ऐप में WhatsApp, Configuration खोलकर ये दोनों डालें। फिर “messages” और “user_preferences” सब्सक्राइब करें।',
    url: 'कॉलबैक URL',
    verifyToken: 'वेरिफ़ाई टोकन',
  },
  sheetsOffline: 'Google Sheets के लिए इंटरनेट चाहिए। Excel और CSV उसके बिना भी बनते हैं।',
  refusals: {
    revoked: 'एक्सेस वापस ले लिया गया या खत्म हो गया है। जारी रखने के लिए फिर से जोड़ें।',
    restricted: 'सेवा ने इस खाते पर रोक लगाई है। वहाँ उसे ठीक करके फिर से जोड़ें।',
    rateLimited: 'सेवा ने हमें धीरे चलने को कहा है। कुछ मिनट में यह फिर चलना चाहिए।',
    unreachable: 'सेवा ने जवाब नहीं दिया। कुछ मिनट में यह फिर चलना चाहिए।',
    refused: 'सेवा ने पिछला अनुरोध नहीं माना। ऐसा होता रहे, तो फिर से जोड़ें।',
    noKeys: 'यह आपके DealDori सर्वर पर सेट नहीं है। सर्वर चलाने वाले इसकी कुंजियाँ जोड़ सकते हैं।',
    badKeys: 'सेवा अब आपके DealDori सर्वर की कुंजियाँ नहीं मान रही। सर्वर चलाने वाले को इन्हें नया करना होगा।',
    notRegistered:
      'यह नंबर Meta में रजिस्टर नहीं है। WhatsApp Manager में इसकी पुष्टि करें, फिर टू-स्टेप PIN के साथ जोड़ें।',
    nameUnapproved: 'Meta ने इस नंबर का डिस्प्ले नाम मंज़ूर नहीं किया है। WhatsApp Manager देखें।',
    marketingOff: 'इस खाते में Cloud API के लिए मार्केटिंग टेम्पलेट बंद हैं। इन्हें Meta में चालू करें।',
    maintenance: 'Meta इस खाते का रखरखाव कर रहा है। उसके बाद यह अपने-आप चलने लगेगा।',
    needsPin: 'यह नंबर अभी Meta में रजिस्टर नहीं है। इसका टू-स्टेप PIN डालें, या PIN न हो तो छह अंक चुनें।',
    wrongPin: 'यह इस नंबर का टू-स्टेप PIN नहीं है। इसे WhatsApp Manager में बदल सकते हैं।',
    mailSyncOff: 'पहले किसी एडमिन को मेलबॉक्स सिंक चालू करना होगा।',
    notConnected: 'यह अब जुड़ा नहीं है। इसे फिर से जोड़ें।',
    badCredentials: 'Meta ने इन्हें नहीं माना। अकाउंट ID, टोकन और सीक्रेट जाँचें।',
    unknownNumber: 'उस बिज़नेस अकाउंट में इस फ़ोन नंबर ID का कोई नंबर नहीं है।',
  },
};
