import type { Preset } from './Preset';

export const b2b: Preset = {
  stages: [
    { id: 'enquiry', name: ['Enquiry', 'पूछताछ'] },
    { id: 'sample', name: ['Demo or sample', 'डेमो या सैंपल'] },
    { id: 'quotation', name: ['Quotation sent', 'कोटेशन भेजा'] },
    { id: 'negotiation', name: ['Negotiation', 'मोलभाव'] },
    { id: 'won', name: ['Order received', 'ऑर्डर मिला'], kind: 'won' },
    { id: 'lost', name: ['Lost', 'खोई'], kind: 'lost' },
  ],
  sources: [
    ['Referral', 'रेफ़रल'],
    'IndiaMART',
    'JustDial',
    ['Trade fair', 'व्यापार मेला'],
    ['Website', 'वेबसाइट'],
    'LinkedIn',
    'WhatsApp',
    ['Cold call', 'कोल्ड कॉल'],
  ],
  fields: [
    { id: 'product', label: ['Product', 'प्रोडक्ट'], type: 'text' },
    { id: 'quantity', label: ['Quantity', 'मात्रा'], type: 'number' },
    { id: 'designation', label: ['Designation', 'पद'], type: 'text' },
    { id: 'gstin', label: 'GSTIN', type: 'text' },
    {
      id: 'reorder',
      label: ['Next order due', 'अगले ऑर्डर की तारीख'],
      type: 'date',
      reminder: { daysBefore: 7, repeatsYearly: false },
    },
  ],
  lostReasons: [
    'price',
    ['Chose another supplier', 'दूसरा सप्लायर चुना'],
    ['Credit terms', 'उधारी की शर्तें'],
    ['Delivery time', 'डिलीवरी का समय'],
    'timing',
    'noResponse',
    'notInterested',
  ],
  messages: [
    {
      id: 'introduction',
      name: ['Introduction', 'परिचय'],
      body: [
        'Hello {firstName}, this is {owner} from {company}. Thank you for your enquiry. Please tell me the quantity and where to deliver, and I will send our best price.',
        'नमस्ते {firstName} जी, मैं {company} से {owner}। पूछताछ के लिए धन्यवाद। मात्रा और डिलीवरी की जगह बताइए, ताकि सबसे अच्छा दाम भेज सकें।',
      ],
    },
    {
      id: 'quotation',
      name: ['Follow up a quotation', 'कोटेशन के बाद'],
      body: [
        'Hello {firstName}, have you had a chance to look at our quotation? Tell me if anything needs changing.',
        'नमस्ते {firstName} जी, क्या आपने हमारा कोटेशन देखा? कुछ बदलना हो, तो बताइए।',
      ],
    },
  ],
};
