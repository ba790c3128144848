import type { settings as english } from '../en/settings';
import type { Translation } from '../Translation';

export const settings: Translation<typeof english> = {
  profile: 'प्रोफ़ाइल और खाता',
  language: 'भाषा',
  theme: 'थीम',
  themes: { system: 'अपने-आप', light: 'लाइट', dark: 'डार्क' },
  sections: { team: 'कामकाज', phone: 'यह फ़ोन', workspace: 'वर्कस्पेस', automation: 'ऑटोमेशन' },
  links: {
    TeamMember: 'मेरा लक्ष्य और छुट्टी',
    Team: 'टीम, लक्ष्य और छुट्टी',
    Clashes: 'टकराव',
    AuditLog: 'एक्सपोर्ट और लॉग',
    NotificationSettings: 'रिमाइंडर और अलर्ट',
    Sync: 'सिंक',
    CarriedLeads: 'इस फ़ोन की लीड',
    Members: 'सदस्य',
    Stages: 'चरण',
    Sources: 'स्रोत',
    CustomFields: 'कस्टम फ़ील्ड',
    QuickMessages: 'झटपट संदेश',
    DeletedLeads: 'हटाई गई लीड',
    AssignmentRules: 'लीड बाँटने के नियम',
    WebForm: 'वेब फ़ॉर्म',
    Sequences: 'सीक्वेंस',
    Triggers: 'चरण ट्रिगर',
    Webhooks: 'वेबहुक',
    Integrations: 'इंटीग्रेशन',
  },
  ai: {
    title: 'AI सहायता',
    comingSoon: 'जल्द आ रहा है',
    detail: 'लीड स्कोरिंग, जीत की संभावना, संदेशों के ड्राफ़्ट, वेबसाइट चैटबॉट, कोचिंग और पाइपलाइन की सेहत।',
  },
  version: 'DealDori {{version}}',
};
