import type { reports as english } from '../en/reports';
import type { Translation } from '../Translation';

export const reports: Translation<typeof english> = {
  ownLeads: 'आपकी अपनी लीड',
  range: 'अवधि',
  ranges: {
    thisMonth: 'यह महीना',
    lastMonth: 'पिछला महीना',
    last7Days: 'पिछले 7 दिन',
    last30Days: 'पिछले 30 दिन',
    thisQuarter: 'यह तिमाही',
    financialYear: 'यह वित्त वर्ष',
    last12Months: 'पिछले 12 महीने',
    custom: 'अपनी चुनी तारीखें',
  },
  from: 'कब से',
  to: 'कब तक',
  showAll: 'सभी {{count, number}} दिखाएँ',
  showFewer: 'कम दिखाएँ',
  createdAndWon: '{{created, number}} आईं · {{won, number}} जीतीं',
  totals: {
    created: 'लीड आईं',
    won: 'डील जीतीं',
    conversion: 'कन्वर्ज़न दर',
    wonValue: 'जीती रकम',
  },
  sources: {
    title: 'लीड के स्रोत',
    none: 'इस अवधि में कोई लीड नहीं आई। लंबी अवधि चुनकर देखें।',
    chart: 'लीड के स्रोतों का पाई चार्ट: {{shares}}',
    rest: '{{count, number}} और स्रोत',
    unit_one: 'लीड',
    unit_other: 'लीड',
  },
  trend: {
    title: '12 महीनों का रुझान',
    none: 'लीड जोड़ने और डील जीतने पर यहाँ रुझान दिखेगा।',
    chart: 'पिछले 12 महीनों का बार चार्ट: {{created, number}} आईं, {{won, number}} जीतीं',
    created: '{{total, number}} आईं',
    won: '{{total, number}} जीतीं',
    showFigures: 'हर महीने के आँकड़े दिखाएँ',
    hideFigures: 'हर महीने के आँकड़े छिपाएँ',
  },
  conversion: {
    title: 'स्रोत के हिसाब से कन्वर्ज़न',
    none: 'इस अवधि में न कोई लीड आई, न जीती गई।',
  },
  leaderboard: {
    title: 'लीडरबोर्ड',
    none: 'इस अवधि में किसी ने न डील जीती, न कोई गतिविधि दर्ज की।',
    coversEveryone: 'इसमें आपकी पूरी टीम शामिल है, चाहे इस फ़ोन पर किसी की भी लीड हों।',
    won: '{{won, number}} जीत',
    activities_one: '{{count, number}} गतिविधि',
    activities_other: '{{count, number}} गतिविधियाँ',
  },
  firstContact: {
    title: 'पहले संपर्क में लगा समय',
    about: 'फ़ॉर्म, विज्ञापन, वेबहुक या WhatsApp से आई लीड का आम इंतज़ार (माध्यिका)।',
    none: 'इस अवधि में फ़ॉर्म, विज्ञापन, वेबहुक या WhatsApp से कोई लीड नहीं आई।',
    counts: '{{contacted, number}} से संपर्क हुआ · {{waiting, number}} बाकी',
  },
  lost: {
    title: 'डील खोने के कारण',
    none: 'इस अवधि में कोई डील नहीं खोई।',
    noReason: 'कारण नहीं बताया',
  },
};
