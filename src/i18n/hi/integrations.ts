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
    inbound: {
      title: 'Zapier और लीड पोर्टल',
      detail: 'कुंजी से Zapier या कोई पोर्टल इस वर्कस्पेस में लीड जोड़ सकता है।',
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
  disconnect: {
    action: 'डिस्कनेक्ट करें',
    title: '{{account}} को डिस्कनेक्ट करें?',
    message: 'DealDori अपना एक्सेस मिटा देगा। लीड और टाइमलाइन जैसी हैं, वैसी रहेंगी।',
    confirm: 'हाँ, डिस्कनेक्ट करें',
  },
  revoke: {
    action: 'कुंजी बंद करें',
    title: 'कुंजी {{account}} बंद करें?',
    message: 'इससे लीड आना तुरंत रुक जाएगा। इसके बाद आप नई कुंजी बना सकते हैं।',
    confirm: 'हाँ, बंद करें',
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
  inbound: {
    create: 'कुंजी बनाएँ',
    title: 'आपकी नई कुंजी',
    shownOnce: 'इसे अभी कॉपी करें। यह दोबारा नहीं दिखेगी, और जिसके पास यह हो, वह लीड जोड़ सकता है।',
    howTo: 'Zapier या अपने पोर्टल से इस पते पर नाम और फ़ोन या ईमेल POST करवाएँ।',
    url: 'पता, कुंजी के साथ',
    key: 'कुंजी',
    out: { title: 'Zapier को लीड भेजें', detail: 'Catch Hook का पता वेबहुक के रूप में जोड़ें।' },
  },
  sheetsOffline: 'Google Sheets के लिए इंटरनेट चाहिए। Excel और CSV उसके बिना भी बनते हैं।',
  refusals: {
    revoked: 'एक्सेस वापस ले लिया गया या खत्म हो गया है। जारी रखने के लिए फिर से जोड़ें।',
    restricted: 'सेवा ने इस खाते पर रोक लगाई है। वहाँ उसे ठीक करके फिर से जोड़ें।',
    rateLimited: 'सेवा ने हमें धीरे चलने को कहा है। कुछ मिनट में यह फिर चलना चाहिए।',
    unreachable: 'सेवा ने जवाब नहीं दिया। कुछ मिनट में यह फिर चलना चाहिए।',
    refused: 'सेवा ने पिछला अनुरोध नहीं माना। ऐसा होता रहे, तो फिर से जोड़ें।',
    noKeys: 'यह आपके DealDori सर्वर पर सेट नहीं है। सर्वर चलाने वाले इसकी कुंजियाँ जोड़ सकते हैं।',
    mailSyncOff: 'पहले किसी एडमिन को मेलबॉक्स सिंक चालू करना होगा।',
    notConnected: 'यह अब जुड़ा नहीं है। इसे फिर से जोड़ें।',
    badCredentials: 'Meta ने इन्हें नहीं माना। अकाउंट ID, टोकन और सीक्रेट जाँचें।',
    unknownNumber: 'उस बिज़नेस अकाउंट में इस फ़ोन नंबर ID का कोई नंबर नहीं है।',
  },
};
