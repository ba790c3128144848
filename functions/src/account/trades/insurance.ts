import type { Preset } from './Preset';

export const insurance: Preset = {
  stages: [
    { id: 'prospect', name: ['Prospect', 'संभावित ग्राहक'] },
    { id: 'needs', name: ['Needs discussed', 'ज़रूरत समझी'] },
    { id: 'quote', name: ['Quote shared', 'कोटेशन भेजा'] },
    { id: 'proposal', name: ['Proposal submitted', 'प्रपोज़ल जमा'] },
    { id: 'won', name: ['Policy issued', 'पॉलिसी जारी'], kind: 'won' },
    { id: 'lost', name: ['Lost', 'खोई'], kind: 'lost' },
  ],
  sources: [
    ['Referral', 'रेफ़रल'],
    ['Existing client', 'पुराने ग्राहक'],
    ['Friends and family', 'दोस्त और परिवार'],
    ['Cold call', 'कोल्ड कॉल'],
    ['Website', 'वेबसाइट'],
    'Facebook',
    'Instagram',
    'WhatsApp',
  ],
  fields: [
    { id: 'policyNumber', label: ['Policy No', 'पॉलिसी नंबर'], type: 'text' },
    { id: 'plan', label: ['Plan', 'प्लान'], type: 'text' },
    {
      id: 'renewal',
      label: ['Renewal date', 'रिन्यूअल की तारीख'],
      type: 'date',
      reminder: { daysBefore: 30, repeatsYearly: true },
    },
    {
      id: 'birthday',
      label: ['Date of birth', 'जन्म की तारीख'],
      type: 'date',
      reminder: { daysBefore: 0, repeatsYearly: true },
    },
  ],
  lostReasons: [
    ['Premium too high', 'प्रीमियम ज़्यादा लगा'],
    ['Already insured', 'बीमा पहले से है'],
    ['Bought online', 'ऑनलाइन खरीद लिया'],
    ['Declined by the insurer', 'बीमा कंपनी ने मना किया'],
    'timing',
    'noResponse',
    'notInterested',
  ],
  messages: [
    {
      id: 'introduction',
      name: ['Introduction', 'परिचय'],
      body: [
        'Hello {firstName}, this is {owner} from {company}. Could we speak for ten minutes about the right cover for your family?',
        'नमस्ते {firstName} जी, मैं {company} से {owner}। क्या आपके परिवार के सही बीमे के बारे में दस मिनट बात हो सकती है?',
      ],
    },
    {
      id: 'renewal',
      name: ['Renewal reminder', 'रिन्यूअल की याद'],
      body: [
        'Hello {firstName}, your policy is due for renewal soon. Shall I help you renew it, so that your cover does not lapse?',
        'नमस्ते {firstName} जी, आपकी पॉलिसी का रिन्यूअल नज़दीक है। बीमा चालू रहे, इसके लिए क्या इसे रिन्यू करवा दें?',
      ],
    },
    {
      id: 'birthday',
      name: ['Birthday wishes', 'जन्मदिन की बधाई'],
      body: [
        'Happy birthday, {firstName}! Wishing you a healthy and happy year. {owner}, {company}',
        '{firstName} जी, जन्मदिन की बहुत-बहुत बधाई! आप स्वस्थ और खुश रहें। {owner}, {company}',
      ],
    },
  ],
};
