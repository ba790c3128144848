import type { Preset } from './Preset';

export const marketing: Preset = {
  stages: [
    { id: 'enquiry', name: ['Enquiry', 'पूछताछ'] },
    { id: 'brief', name: ['Brief taken', 'ब्रीफ़ ली'] },
    { id: 'proposal', name: ['Proposal sent', 'प्रपोज़ल भेजा'] },
    { id: 'negotiation', name: ['Negotiation', 'मोलभाव'] },
    { id: 'won', name: ['Signed', 'करार हुआ'], kind: 'won' },
    { id: 'lost', name: ['Lost', 'खोई'], kind: 'lost' },
  ],
  sources: [
    ['Referral', 'रेफ़रल'],
    ['Website', 'वेबसाइट'],
    'Google Ads',
    'LinkedIn',
    'Facebook',
    'Instagram',
    'WhatsApp',
    ['Cold call', 'कोल्ड कॉल'],
  ],
  fields: [
    {
      id: 'service',
      label: ['Service', 'सेवा'],
      type: 'choice',
      choices: [
        ['Social media', 'सोशल मीडिया'],
        ['Paid ads', 'विज्ञापन'],
        'SEO',
        ['Website', 'वेबसाइट'],
        ['Branding', 'ब्रांडिंग'],
      ],
    },
    { id: 'monthlyBudget', label: ['Monthly budget', 'मासिक बजट'], type: 'number' },
    {
      id: 'retainerEnd',
      label: ['Retainer ends', 'करार खत्म होने की तारीख'],
      type: 'date',
      reminder: { daysBefore: 30, repeatsYearly: false },
    },
  ],
  lostReasons: [
    'price',
    ['Chose another agency', 'दूसरी एजेंसी चुनी'],
    ['Doing it in-house', 'खुद ही करेंगे'],
    'timing',
    'noResponse',
    'notInterested',
  ],
  messages: [
    {
      id: 'introduction',
      name: ['Introduction', 'परिचय'],
      body: [
        'Hello {firstName}, this is {owner} from {company}. Could we have a short call about your goals this week?',
        'नमस्ते {firstName} जी, मैं {company} से {owner}। क्या इस हफ़्ते आपके लक्ष्यों पर थोड़ी बात हो सकती है?',
      ],
    },
    {
      id: 'proposal',
      name: ['Follow up a proposal', 'प्रपोज़ल के बाद'],
      body: [
        'Hello {firstName}, did you get a chance to read our proposal? I am happy to go through it with you.',
        'नमस्ते {firstName} जी, क्या आपने हमारा प्रपोज़ल देखा? कोई सवाल हो, तो ज़रूर बताइए।',
      ],
    },
  ],
};
