import type { history as english } from '../en/history';
import type { Translation } from '../Translation';

export const history: Translation<typeof english> = {
  neverRead: 'पहले की गतिविधि इस फ़ोन पर नहीं है। इंटरनेट आते ही लोड होगी।',
  asOf: 'जानकारी पुरानी हो सकती है। आख़िरी अपडेट: {{when}}',
  behind: 'यह लीड बदल चुकी है, इसलिए यहाँ कुछ गतिविधि छूटी हो सकती है। आख़िरी अपडेट: {{when}}',
};
