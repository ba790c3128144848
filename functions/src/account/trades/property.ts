import type { Preset } from './Preset';

export const property: Preset = {
  stages: [
    { id: 'enquiry', name: ['Enquiry', 'पूछताछ'] },
    { id: 'options', name: ['Options shared', 'विकल्प भेजे'] },
    { id: 'visit', name: ['Site visit', 'साइट विज़िट'] },
    { id: 'negotiation', name: ['Negotiation', 'मोलभाव'] },
    { id: 'won', name: ['Booked', 'बुक हुई'], kind: 'won' },
    { id: 'lost', name: ['Lost', 'खोई'], kind: 'lost' },
  ],
  sources: [
    ['Referral', 'रेफ़रल'],
    '99acres',
    'MagicBricks',
    'Housing.com',
    ['Walk-in', 'वॉक-इन'],
    ['Website', 'वेबसाइट'],
    'Facebook',
    'Instagram',
    'WhatsApp',
  ],
  fields: [
    { id: 'project', label: ['Project', 'प्रोजेक्ट'], type: 'text' },
    {
      id: 'lookingFor',
      label: ['Looking for', 'क्या चाहिए'],
      type: 'choice',
      choices: ['1 BHK', '2 BHK', '3 BHK', '4+ BHK', ['Plot', 'प्लॉट'], ['Commercial', 'कमर्शियल']],
    },
    {
      id: 'purpose',
      label: ['Purpose', 'किसलिए'],
      type: 'choice',
      choices: [
        ['To live in', 'रहने के लिए'],
        ['Investment', 'निवेश'],
        ['Rent', 'किराया'],
      ],
    },
  ],
  lostReasons: [
    'price',
    ['Location did not suit', 'जगह पसंद नहीं आई'],
    ['Bought elsewhere', 'कहीं और खरीद लिया'],
    ['Loan not approved', 'लोन नहीं मिला'],
    'timing',
    'noResponse',
    'notInterested',
  ],
  messages: [
    {
      id: 'introduction',
      name: ['Introduction', 'परिचय'],
      body: [
        'Hello {firstName}, this is {owner} from {company}. Thank you for your enquiry. When is a good time to talk about what you are looking for?',
        'नमस्ते {firstName} जी, मैं {company} से {owner}। पूछताछ के लिए धन्यवाद। आपकी ज़रूरत समझने के लिए कब बात कर सकते हैं?',
      ],
    },
    {
      id: 'visit',
      name: ['Invite to a site visit', 'साइट विज़िट का न्योता'],
      body: [
        'Hello {firstName}, would you like to see the property this weekend? Tell me a time that suits you, and I will arrange it.',
        'नमस्ते {firstName} जी, क्या आप इस हफ़्ते प्रॉपर्टी देखना चाहेंगे? अपना समय बताइए, इंतज़ाम हो जाएगा।',
      ],
    },
    {
      id: 'afterVisit',
      name: ['After the visit', 'विज़िट के बाद'],
      body: [
        'Thank you for visiting, {firstName}. What did you and your family think of it?',
        '{firstName} जी, आने के लिए धन्यवाद। आपको और परिवार को प्रॉपर्टी कैसी लगी?',
      ],
    },
  ],
};
