const template = (name: string, status: string, ...components: object[]) => ({
  name,
  status,
  language: 'en',
  category: 'MARKETING',
  components,
});
const body = (text: string) => ({ type: 'BODY', text });

export const TEMPLATES = [
  template(
    'welcome',
    'APPROVED',
    body('Hello {{1}}, thank you for asking about {{2}}. Shall we call?'),
  ),
  template('diwali_offer', 'PENDING', body('Our Diwali prices end on Sunday.')),
  template('brochure', 'APPROVED', { type: 'HEADER', format: 'IMAGE' }, body('Here it is.')),
  template(
    'site_visit',
    'APPROVED',
    { type: 'HEADER', format: 'TEXT', text: 'A visit with {{company}}' },
    body('Dear {{name}}, would this weekend suit you?'),
    { type: 'BUTTONS', buttons: [{ type: 'QUICK_REPLY', text: 'Stop promotions' }] },
  ),
];

export const FORM_QUESTIONS = [
  { key: 'full_name', type: 'FULL_NAME', label: 'Full name' },
  { key: 'phone_number', type: 'PHONE', label: 'Phone number' },
  { key: 'शहर', type: 'CITY', label: 'शहर' },
  {
    key: 'which_home?',
    type: 'CUSTOM',
    label: 'Which home?',
    options: [{ key: '2_bhk', value: '2 BHK' }],
  },
];
