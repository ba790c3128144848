import { aLead } from '../../__tests__/support/samples';
import { audienceOf, messageProgress, newMessageRound } from './messageRound';

const DIWALI = { id: 'diwali', name: 'Diwali', channel: 'whatsapp', body: 'Happy Diwali' };
const meera = aLead({ id: 'meera', phone: '+919876500001' });
const dev = aLead({ id: 'dev', phone: '+919876500002' });
const idsOf = leads => leads.map(lead => lead.id);

test('a person with two deals gets the message once', () => {
  const leads = [meera, { ...meera, id: 'second-policy' }];

  expect(audienceOf(leads, leads)).toMatchObject({
    recipients: [meera],
    leftOut: { samePhone: 1 },
  });
});

test('someone who opted out on a deal outside the list is left out', () => {
  const otherDeal = aLead({ id: 'other', secondPhone: meera.phone, optedOutAt: 5 });

  expect(audienceOf([meera, dev], [meera, dev, otherDeal])).toMatchObject({
    recipients: [dev],
    leftOut: { optedOut: 1 },
  });
});

test('a second phone will do, and no phone will not', () => {
  const leads = [aLead({ id: 'second', secondPhone: '+919876500003' }), aLead({ id: 'none' })];

  expect(audienceOf(leads, leads)).toMatchObject({
    recipients: [{ id: 'second' }],
    leftOut: { noPhone: 1 },
  });
});

test('a lead who opts out during the round drops out of it', () => {
  const round = newMessageRound([meera, dev], DIWALI, null);

  expect(idsOf(messageProgress(round, [{ ...meera, optedOutAt: 5 }, dev]).waiting)).toEqual([
    'dev',
  ]);
});

test.each([
  ['the same message leaves out', DIWALI, ['dev']],
  ['another message includes', { ...DIWALI, body: 'Happy New Year' }, ['meera', 'dev']],
])('starting over with %s those who were sent the first', (_, message, waiting) => {
  const unfinished = { ...newMessageRound([meera, dev], DIWALI, null), sentIds: ['meera'] };
  const round = newMessageRound([meera, dev], message, unfinished);

  expect(idsOf(messageProgress(round, [meera, dev]).waiting)).toEqual(waiting);
});
