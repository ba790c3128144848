import type { people as english } from '../en/people';
import type { Translation } from '../Translation';

export const people: Translation<typeof english> = {
  note: 'नोट',
  newDeal: 'नई डील',
  newDealFor: 'इनके लिए नई डील',
  dealAdded: 'डील जुड़ गई',
  dealOf: '{{day}} की डील',
  otherDeals: 'दूसरी डील',
  won: 'कुल {{count, number}} जीती',
  samePhone: 'यही फ़ोन',
  sameCompany: '{{company}} के और लोग',
  showMore: '{{count}} और दिखाएँ',
  waiting: {
    title: 'इन्होंने संपर्क किया',
    end: 'जवाब दे दिया',
    ended: 'इंतज़ार की सूची से हटा दी गई',
  },
  offer: {
    adding: 'पूछताछ में, या मिलाई गई लीड में दिया गया।',
    replacing: 'पूछताछ में, या मिलाई गई लीड में दिया गया। यह {{replaced}} की जगह लेगा।',
    add: 'लीड में जोड़ें',
    replace: 'बदलें',
    dismiss: 'रहने दें',
    note: '{{label}} पहले {{replaced}} था',
  },
  merge: {
    action: 'दूसरी लीड के साथ मिलाएँ',
    title: 'किसके साथ मिलाएँ',
    search: 'दूसरी लीड खोजें',
    likely: 'इनका फ़ोन, ईमेल या नाम यही है।',
    noneLikely: 'इस जैसी कोई और लीड नहीं दिखी',
    noneFound: 'कोई लीड नहीं मिली',
    searchHint: 'दूसरी लीड को उसके नाम या फ़ोन से खोजें।',
    which: 'कौन-सी लीड रखनी है?',
    effect:
      'उसका ज़िम्मेदार और चरण वही रहेगा, और दूसरी लीड की टाइमलाइन और काम उसमें आ जाएँगे। उसकी खाली जानकारी भर जाएगी और अलग जानकारी टाइमलाइन में जाएगी। इसे वापस नहीं लिया जा सकता।',
    confirm: 'मिलाकर एक लीड बनाएँ',
    link: 'दोनों रखें, एक ही व्यक्ति की डील मानकर',
    linked: 'अब ये एक ही व्यक्ति की डील हैं',
    offline: 'इसके लिए इंटरनेट चाहिए।',
    pending: 'इन लीड में आपके बदलाव सिंक होने का इंतज़ार है।',
  },
  refusals: {
    winWouldBeLost: 'दूसरी डील की जीत मिट जाएगी। उसी लीड को रखें।',
    earlierWinWouldBeLost:
      'दूसरी डील किसी पिछले महीने में जीती गई थी, जिसके आँकड़े बदल जाएँगे। वही लीड रखें, या दोनों रखें।',
  },
};
