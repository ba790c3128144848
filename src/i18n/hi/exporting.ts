import type { exporting as english } from '../en/exporting';
import type { Translation } from '../Translation';

export const exporting: Translation<typeof english> = {
  title: 'लीड एक्सपोर्ट करें',
  which: 'कौन-सी लीड',
  scopes: { filtered: 'फ़िल्टर के अनुसार', all: 'सभी लीड', carried: 'इस फ़ोन की सभी लीड' },
  fileScopes: { filtered: 'फ़िल्टर की लीड', all: 'लीड' },
  format: 'फ़ाइल का प्रकार',
  formats: {
    xlsx: { title: 'Excel (.xlsx)', detail: 'रकम और तारीखें छाँटने व जोड़ने के लिए तैयार मिलेंगी।' },
    csv: { title: 'CSV', detail: 'सादा टेक्स्ट, जिसे दूसरे ऐप और CRM इंपोर्ट कर सकते हैं।' },
    sheets: { title: 'Google Sheets', detail: 'आपकी अपनी Google Drive में एक नई स्प्रेडशीट।' },
  },
  contents: 'फ़ाइल में हर लीड के सभी फ़ील्ड होंगे, कस्टम भी, और इसे फिर इंपोर्ट किया जा सकता है।',
  history: {
    title: 'नोट और इतिहास भी जोड़ें',
    detail: 'हर नोट, कॉल, चरण का बदलाव और काम, एक अलग कॉलम में।',
    offline: 'नोट और इतिहास के लिए इंटरनेट चाहिए। लीड अभी एक्सपोर्ट करनी हों, तो इन्हें बंद करें।',
    fetching: 'इतिहास लाया जा रहा है: {{total, number}} में से {{done, number}}…',
    heading: 'इतिहास',
    openTask: 'बाकी काम',
    doneTask: 'पूरा हुआ काम',
  },
  switchedOff: {
    title: 'एक्सपोर्ट बंद है',
    message: 'एडमिन ने इसे एजेंटों के लिए बंद किया है। जो फ़ाइल चाहिए, उनसे माँगें।',
  },
  downloading: 'आपकी सभी लीड के इस फ़ोन पर आने का इंतज़ार है…',
  downloadOffline: 'कुछ लीड अभी इस फ़ोन पर नहीं आई हैं। इंटरनेट चालू करें, ताकि फ़ाइल में सभी आ सकें।',
  writing: '{{total, number}} में से {{done, number}} लिखी गईं…',
  start_one: '{{count, number}} लीड एक्सपोर्ट करें',
  start_other: '{{count, number}} लीड एक्सपोर्ट करें',
  empty: { title: 'एक्सपोर्ट के लिए कोई लीड नहीं', message: 'पहले कुछ लीड जोड़ें या इंपोर्ट करें।' },
};
