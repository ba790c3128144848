export const onboarding = {
  title: 'Welcome to DealDori',
  create: {
    title: 'Create your workspace',
    explanation: 'You are not in a workspace. Create one for yourself or your team, as its Admin.',
    nameExample: 'Your business or team',
    trade: 'Your trade',
    tradeHint: 'This sets up fitting stages, fields and messages. You can change them all.',
    currency: 'Currency',
    currencyHint: 'For deal values. It cannot be changed later.',
    action: 'Create workspace',
  },
  trades: {
    property: 'Property',
    insurance: 'Insurance',
    marketing: 'Marketing',
    b2b: 'B2B',
    none: 'Something else',
  },
  farewell: {
    removed:
      'An Admin removed you from {{name}}, so its leads are no longer on this phone. If that is a mistake, ask them to invite you again.',
    deleted: 'An Admin deleted {{name}}, with all its leads.',
  },
  waiting: {
    title: 'Joining a team?',
    advice: 'Ask its Admin to invite {{email}}.',
    check: 'Check for an invite',
    none: 'No invite has come yet',
  },
  invited: {
    title: 'You have an invite',
    proveFirst: 'To see it and join, prove that {{email}} is yours. Your password stays the same.',
    by: '{{inviterName}} invited you. Your role: {{role}}.',
    nameHint: 'As your colleagues will see it.',
    join: 'Join',
    createInstead: 'Create my own workspace instead',
  },
  currencies: {
    INR: 'Indian rupee',
    USD: 'US dollar',
    AED: 'UAE dirham',
    EUR: 'Euro',
    GBP: 'British pound',
    SGD: 'Singapore dollar',
    AUD: 'Australian dollar',
    CAD: 'Canadian dollar',
  },
};
