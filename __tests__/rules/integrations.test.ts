import { whoCanGet, whoCanList, whoCanWrite } from './world';

const STATUSES = ['integrations/whatsapp', 'integrations/gmail-owner', 'integrations/mailSync'];
const CLOSED = [
  'secrets/gmail-owner',
  'secrets/consent-one',
  'whatsAppSenders/one',
  'stepsHad/one',
  'unfinishedSheets/one',
  '/awaitedProofs/ours',
  '/mailUsage/sequences',
  '/outbox/one',
  '/unprovedMails/one',
];

const ownersAt = path => ({ [path]: { memberId: 'owner', leadId: 'lead' } });

test.each(STATUSES)('only an Admin reads %s', async path => {
  expect(await whoCanGet(path, ownersAt(path))).toEqual(['admin']);
});

test.each(CLOSED)('no phone reads %s, not even its own member’s', async path => {
  expect(await whoCanGet(path, ownersAt(path))).toEqual([]);
});

test('no phone finds a token by a query', async () => {
  const documents = ownersAt('secrets/gmail-owner');
  expect(await whoCanList('secrets', { memberId: 'owner' }, documents)).toEqual([]);
});

test.each([...STATUSES, ...CLOSED])('no phone creates, changes or deletes %s', async path => {
  expect(await whoCanWrite(ownersAt(path))).toEqual([]);
  expect(await whoCanWrite({ [path]: { status: 'connected' } }, ownersAt(path))).toEqual([]);
  expect(await whoCanWrite({ [path]: null }, ownersAt(path))).toEqual([]);
});
