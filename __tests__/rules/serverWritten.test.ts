import { ACTIVE_MEMBERS, OVERSEERS, whoCanGet, whoCanList, whoCanWrite } from './world';

const ADMIN = ['admin'];
const NOBODY = [];

/** Each document that only the server writes, and who reads it. */
const READERS = {
  '/workspaces/ours': ACTIVE_MEMBERS,
  '/users/owner': ['owner'],
  'stages/one': ACTIVE_MEMBERS,
  'sequences/one': ACTIVE_MEMBERS,
  'enrolments/one': OVERSEERS,
  'departures/one': OVERSEERS,
  'imports/one': ['owner', 'admin'],
  'rules/one': ADMIN,
  'triggers/one': ADMIN,
  'webForms/one': ADMIN,
  'webhooks/one': ADMIN,
  'deliveries/one': ADMIN,
  'integrations/one': ADMIN,
  'invites/one': ADMIN,
  'inboundAddresses/one': ADMIN,
  'merges/one': NOBODY,
  'members/owner/refusals/one': NOBODY,
  'renameSweeps/one': NOBODY,
  'members/owner/formerReach/one': NOBODY,
  '/farewells/owner': NOBODY,
  'contactLocks/one': NOBODY,
  'counters/one': NOBODY,
  'optOuts/one': NOBODY,
  'optIns/one': NOBODY,
  'secrets/one': NOBODY,
  'bounces/one': NOBODY,
  'bulkReceipts/one': NOBODY,
  'firings/one': NOBODY,
  'handoverSweeps/one': NOBODY,
  'heldNudges/one': NOBODY,
  'importLocks/one': NOBODY,
  'importSummaries/one': NOBODY,
  'owedAlerts/one': NOBODY,
  'recentPosts/one': NOBODY,
  'stageSweeps/one': NOBODY,
  '/closures/one': NOBODY,
  '/jobs/one': NOBODY,
  '/signInCodes/one': NOBODY,
  '/tokens/one': NOBODY,
  '/proofs/owner': NOBODY,
};

describe.each(Object.entries(READERS))('%s', (path, readers) => {
  const existing = { [path]: { leadId: 'lead', ownerId: 'owner', byMemberId: 'owner' } };

  test(`is read by ${readers.join(', ') || 'nobody'}`, async () => {
    expect(await whoCanGet(path, existing)).toEqual(readers);
  });

  test('is created, changed and deleted by no phone', async () => {
    expect(await whoCanWrite(existing)).toEqual([]);
    expect(await whoCanWrite({ [path]: { plan: 'paid' } }, existing)).toEqual([]);
    expect(await whoCanWrite({ [path]: null }, existing)).toEqual([]);
  });
});

test('a former owner’s departures are listed by them, their Manager and an Admin', async () => {
  expect(await whoCanList('departures', { ownerId: 'owner' })).toEqual(OVERSEERS);
});
