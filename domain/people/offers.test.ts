import { aLead } from '../../__tests__/support/samples';
import { changesToAccept, fieldFor, openOffers } from './offers';

const [phone, email] = ['+919876543210', 'kiran@example.com'];

test('an offer lapses once the lead has that address', () => {
  expect(openOffers(aLead({ email, offeredAddresses: [email, phone] }))).toEqual([phone]);
});

test('an offered phone never replaces the first phone', () => {
  const full = aLead({ phone: '+919000000001', secondPhone: '+919000000002' });
  expect(fieldFor(phone, full)).toBe('secondPhone');
});

test('an accepted address also goes to the other deals that have room for it', () => {
  const deals = [aLead({ id: 'blank' }), aLead({ id: 'full', email: 'office@example.com' })];
  const changes = changesToAccept(email, aLead(), { deals, samePhone: [], sameCompany: [] });
  expect(changes.map(change => change.payload.leadId)).toEqual(['lead', 'blank']);
});
