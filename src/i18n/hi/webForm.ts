import type { webForm as english } from '../en/webForm';
import type { Translation } from '../Translation';

export const webForm: Translation<typeof english> = {
  title: 'वेब फ़ॉर्म',
  subtitle: 'हर पूछताछ लीड बनकर सही सदस्य तक',
  none: {
    title: 'अभी कोई फ़ॉर्म नहीं है',
    message:
      'WhatsApp पर भेजने या वेबसाइट पर लगाने के लिए फ़ॉर्म बनाएँ। हर पूछताछ लीड बनती है और उसके ज़िम्मेदार को सूचना मिलती है।',
  },
  create: 'फ़ॉर्म बनाएँ',
  edit: 'फ़ॉर्म बदलें',
  editorSubtitle: 'सेव करते ही लोगों को दिखेगा',
  link: 'आपके फ़ॉर्म का लिंक',
  shareLink: 'लिंक भेजें',
  open: 'खोलें',
  shareEmbed: 'एम्बेड कोड भेजें',
  embedHint: 'आपकी वेबसाइट सँभालने वाले के लिए',
  summary: 'फ़ॉर्म की सेटिंग',
  fields: 'फ़ॉर्म क्या पूछता है',
  fieldsHint: 'नाम हमेशा पूछा जाता है।',
  customField: 'कस्टम फ़ील्ड',
  defaultSource: 'डिफ़ॉल्ट स्रोत',
  sourceHint: 'फ़ॉर्म से आई लीड का स्रोत यही होगा।',
  language: 'फ़ॉर्म की भाषा',
  replace: {
    action: 'नया लिंक बनाएँ',
    hint: 'अगर इस लिंक से स्पैम आ रहा हो',
    title: 'नया लिंक बनाएँ?',
    message: 'पुराना लिंक और एम्बेड कोड हर जगह तुरंत बंद हो जाएँगे। आपकी लीड बनी रहेंगी।',
    confirm: 'नया बनाएँ',
    done: 'फ़ॉर्म का नया लिंक बन गया',
  },
  refusals: {
    tooFewFields: 'फ़ोन या ईमेल ज़रूर पूछें, ताकि आप जवाब दे सकें।',
    fieldGone: 'इनमें से एक कस्टम फ़ील्ड हटा दिया गया है। वापस जाकर फ़ॉर्म फिर खोलें।',
    sourceGone: 'वह स्रोत हटा दिया गया है। कोई और चुनें।',
    noForm: 'पहले फ़ॉर्म बनाएँ।',
  },
};
