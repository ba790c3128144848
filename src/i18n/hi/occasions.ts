import type { occasions as english } from '../en/occasions';
import type { Translation } from '../Translation';

export const occasions: Translation<typeof english> = {
  title: 'आने वाली तारीखें',
  count_one: '{{count, number}} तारीख',
  count_other: '{{count, number}} तारीखें',
  ahead: '{{day}}, {{count}} दिन में',
  missed: '{{day}}, {{count}} दिन पहले',
  deals: '{{count}} डील',
  doneForYear: 'इस साल हो गया',
  viewAll: 'सभी {{count, number}} देखें',
  none: 'अभी कोई तारीख पास नहीं है',
  noneHint: 'रिन्यूअल और जन्मदिन पास आने पर यहाँ दिखेंगे।',
};
