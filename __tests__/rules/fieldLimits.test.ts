import { LEAD_LIMITS, leadFieldsSchema } from '../../domain/leadFields/schema';
import { LEAD, mayOwnerWrite } from './world';

const letters = count => 'क'.repeat(count);
const numbered = count => Array.from({ length: count }, (_, index) => `n${index}`);
const valuesFor = count => Object.fromEntries(numbered(count).map(id => [id, 'x']));

const text = max => ({ fit: [letters(max)], unfit: ['', ' ', letters(max + 1), 5, null] });
const optionalText = max => ({ fit: [letters(max), null], unfit: ['', ' ', letters(max + 1), 5] });
const phone = {
  fit: ['+1234567', '+123456789012345', null],
  unfit: ['+123456', '+1234567890123456', '+0123456789', '9876543210'],
};

const BOUNDARIES = {
  name: text(LEAD_LIMITS.name),
  phone,
  secondPhone: phone,
  email: {
    fit: ['a@b', '@example.in'.padStart(LEAD_LIMITS.email, 'a'), null],
    unfit: ['A@b.in', 'a b@c.in', 'a@b@c', '@example.in'.padStart(LEAD_LIMITS.email + 1, 'a')],
  },
  company: optionalText(LEAD_LIMITS.name),
  address: optionalText(LEAD_LIMITS.address),
  source: text(LEAD_LIMITS.source),
  city: optionalText(LEAD_LIMITS.place),
  area: optionalText(LEAD_LIMITS.place),
  status: { fit: ['hot', 'lost'], unfit: ['boiling', null] },
  score: { fit: [0, 100], unfit: [-1, 101, 1.5, '5'] },
  dealName: optionalText(LEAD_LIMITS.name),
  dealValue: { fit: [0, 0.5, LEAD_LIMITS.dealValue], unfit: [-1, LEAD_LIMITS.dealValue + 1, '5'] },
  expectedCloseDate: { fit: ['2028-02-29'], unfit: ['2027-13-01', '2027-01-32', 'soon'] },
  nextFollowUpAt: { fit: [0, Date.UTC(2999, 0)], unfit: ['soon'] },
  tags: {
    fit: [numbered(LEAD_LIMITS.tags), [letters(LEAD_LIMITS.tag)]],
    unfit: [numbered(LEAD_LIMITS.tags + 1), [letters(LEAD_LIMITS.tag + 1)], ['a,b'], [''], [7]],
  },
  custom: {
    fit: [valuesFor(LEAD_LIMITS.customValues), { plan: letters(LEAD_LIMITS.customValue) }],
    unfit: [
      valuesFor(LEAD_LIMITS.customValues + 1),
      { plan: letters(LEAD_LIMITS.customValue + 1) },
      { plan: 'two\nlines' },
      { plan: '' },
      { plan: 5 },
    ],
  },
};

test.each(Object.keys(leadFieldsSchema.shape))('zod and the rules agree on %s', async field => {
  const { fit, unfit } = BOUNDARIES[field];
  const accepted = { zod: [], rules: [] };

  for (const value of [...fit, ...unfit]) {
    if (leadFieldsSchema.safeParse({ ...LEAD, [field]: value }).success) accepted.zod.push(value);
    if (await mayOwnerWrite({ 'leads/lead': { ...LEAD, revision: 2, [field]: value } }))
      accepted.rules.push(value);
  }

  expect(accepted).toEqual({ zod: fit, rules: fit });
});
