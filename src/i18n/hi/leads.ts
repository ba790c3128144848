import type { leads as english } from '../en/leads';
import type { Translation } from '../Translation';

export const leads: Translation<typeof english> = {
  search: 'लीड खोजें',
  menu: {
    select: 'लीड चुनें',
    selectHint: 'कई लीड एक साथ बदलें। लीड को दबाए रखकर भी चुन सकते हैं।',
    import: 'CSV इंपोर्ट करें',
    export: 'एक्सपोर्ट करें',
  },
  sortBy: 'क्रम',
  sorts: { updated: 'हाल में बदली गई', score: 'सबसे ऊँचा स्कोर', followUp: 'फ़ॉलो-अप की तारीख' },
  filterBy: '{{label}} से छाँटें',
  removeFilter: '{{label}}: {{text}} हटाएँ',
  clearFilters: 'सब साफ़ करें',
  filters: {
    statuses: 'स्थिति',
    stageIds: 'चरण',
    followUp: 'फ़ॉलो-अप',
    sources: 'स्रोत',
    ownerIds: 'ज़िम्मेदार',
    cities: 'शहर',
    score: 'स्कोर',
    tags: 'टैग',
    created: 'जोड़ी गई',
    isAwaitingContact: 'पूछताछ',
  },
  followUps: {
    any: 'कोई भी',
    overdue: 'बकाया',
    today: 'आज',
    week: '7 दिन के अंदर',
    none: 'तय नहीं',
  },
  awaitingContact: 'नई, संपर्क बाकी',
  range: {
    min: 'कम से कम',
    max: 'ज़्यादा से ज़्यादा',
    firstDay: 'कब से',
    lastDay: 'कब तक',
    onwards: '{{min}} से',
    upTo: '{{max}} तक',
    notNumber: 'कोई संख्या लिखें, या इसे खाली छोड़ दें।',
    tooHigh: '{{highest}} या उससे कम लिखें।',
    backwards: 'सीमा का अंत उसकी शुरुआत से पहले है।',
  },
  none: {
    title: 'अभी कोई लीड नहीं',
    message: 'पहली लीड जोड़ने के लिए + दबाएँ, या स्प्रेडशीट से सारी लीड ले आएँ।',
  },
  noMatch: {
    title: 'कोई लीड नहीं मिली',
    message: 'नाम, फ़ोन या ईमेल का कुछ हिस्सा लिखें, या कोई फ़िल्टर हटाएँ।',
    showAll: 'सारी लीड दिखाएँ',
  },
};
