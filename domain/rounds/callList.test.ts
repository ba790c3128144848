import { aLead, at } from '../../__tests__/support/samples';
import { overviewOf } from '../leads/overview';
import { callListOf } from './callList';

const due = (id, time, ownerId = 'priya') => aLead({ id, ownerId, nextFollowUpAt: at(time) });
const idsToCall = leads =>
  callListOf(overviewOf(leads, [], at('2027-01-07 12:00')), 'priya').map(lead => lead.id);

test('overdue and due leads come once each, the longest due first', () => {
  const leads = [
    due('evening', '2027-01-07 18:00'),
    due('tomorrow', '2027-01-08 09:00'),
    due('morning', '2027-01-07 09:00'),
    due('monday', '2027-01-04 09:00'),
  ];

  expect(idsToCall(leads)).toEqual(['monday', 'morning', 'evening']);
});

test('waiting enquiries come before follow-ups, the latest first', () => {
  const enquiry = (id, time) => aLead({ id, enquiredAt: at(time) });
  const leads = [
    due('monday', '2027-01-04 09:00'),
    enquiry('yesterday', '2027-01-06 11:00'),
    enquiry('just now', '2027-01-07 11:55'),
  ];

  expect(idsToCall(leads)).toEqual(['just now', 'yesterday', 'monday']);
});

test('a member’s own leads come before their team’s', () => {
  const leads = [due('theirs', '2027-01-04 09:00', 'rohan'), due('mine', '2027-01-07 18:00')];

  expect(idsToCall(leads)).toEqual(['mine', 'theirs']);
});
