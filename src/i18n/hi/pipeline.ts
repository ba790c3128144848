import type { pipeline as english } from '../en/pipeline';
import type { Translation } from '../Translation';

export const pipeline: Translation<typeof english> = {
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
