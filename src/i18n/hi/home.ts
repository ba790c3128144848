import type { home as english } from '../en/home';
import type { Translation } from '../Translation';

export const home: Translation<typeof english> = {
  greeting: 'नमस्ते, {{name}}',
  reports: 'रिपोर्ट',
  totalLeads: 'कुल लीड',
  wonThisMonth: 'इस महीने जीतीं',
  pipelineValue: 'पाइपलाइन की रकम',
  overdue_one: '{{count, number}} फ़ॉलो-अप बकाया है',
  overdue_other: '{{count, number}} फ़ॉलो-अप बकाया हैं',
  workThrough: 'आज का काम निपटाएँ',
  awaitingContact: 'जवाब का इंतज़ार',
  earlier: 'बकाया फ़ॉलो-अप',
  tasks: 'विज़िट और काम',
  today: 'आज के फ़ॉलो-अप',
  viewAll: 'सभी {{count, number}} देखें',
  nothingToday: 'आज कोई फ़ॉलो-अप नहीं',
  setFollowUps: 'लीड अपने अगले फ़ॉलो-अप के दिन यहाँ दिखती है।',
  getStarted: 'अपनी पहली लीड जोड़ें, या स्प्रेडशीट से सारी लीड ले आएँ।',
  importLeads: 'स्प्रेडशीट इंपोर्ट करें',
};
