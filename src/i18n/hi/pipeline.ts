import type { pipeline as english } from '../en/pipeline';
import type { Translation } from '../Translation';

export const pipeline: Translation<typeof english> = {
  boardView: 'बोर्ड देखें',
  listView: 'सूची देखें',
  boardHint: 'कार्ड दबाए रखें, फिर खिसकाएँ',
  listHint: 'चरण समेटने के लिए उसे छुएँ',
  openValue: '{{value}} की डील चालू',
  everyone: 'सभी',
  moveLead: '{{name}} का चरण बदलें',
  contactLead: '{{name}} को कॉल या मैसेज करें',
  moved: '{{name}} अब {{stage}} में',
  quiet: '{{days, number}} दिन से संपर्क नहीं',
  emptyStage: 'यहाँ कोई लीड नहीं',
  addHere: 'यहाँ जोड़ें',
  empty: {
    title: 'अभी कोई डील नहीं',
    add: 'पहली लीड जोड़ें',
    message: 'लीड जोड़ें, फिर जीतने तक उसे एक-एक चरण आगे बढ़ाएँ।',
  },
  lost: {
    title: 'डील क्यों खोई?',
    other: 'कोई और कारण',
    save: 'कारण सेव करें',
    skip: 'बिना कारण आगे बढ़ें',
    reasons: {
      price: 'कीमत ज़्यादा लगी',
      competitor: 'किसी और से ले लिया',
      noResponse: 'जवाब देना बंद किया',
      notInterested: 'रुचि नहीं',
      timing: 'अभी सही समय नहीं',
      notQualified: 'ज़रूरत से मेल नहीं',
    },
  },
};
