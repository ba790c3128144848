import { ACTIVE_MEMBERS, changedMember, whoCanGet, whoCanList, whoCanWrite } from './world';

describe('members', () => {
  test('active members list the members', async () => {
    expect(await whoCanList('members')).toEqual(ACTIVE_MEMBERS);
  });

  test('a deactivated member still reads their own record', async () => {
    expect(await whoCanGet('members/inactive')).toEqual([...ACTIVE_MEMBERS, 'inactive']);
  });

  test('only that member edits their profile', async () => {
    const profile = {
      displayName: 'Priya',
      phone: '+919876543210',
      timeZone: 'Asia/Dubai',
      language: 'hi',
      notify: { summaryTime: '08:30' },
    };
    expect(await whoCanWrite({ 'members/owner': profile })).toEqual(['owner']);
  });

  test.each([
    { role: 'admin' },
    { managerId: 'otherManager' },
    { teamIds: ['otherAgent'] },
    { active: false },
    { minAuthTime: -1 },
    { email: 'new@example.com' },
    { displayName: '' },
    { notify: { summaryTime: '25:00' } },
  ])('no phone sets %j', async changes => {
    expect(await whoCanWrite({ 'members/owner': changes })).toEqual([]);
  });

  test('nobody reactivates a member', async () => {
    expect(await whoCanWrite({ 'members/inactive': { active: true } })).toEqual([]);
  });

  test('nobody adds a member', async () => {
    expect(
      await whoCanWrite({ 'members/outsider': changedMember('admin')['members/admin'] }),
    ).toEqual([]);
  });

  test('nobody removes a member', async () => {
    expect(await whoCanWrite({ 'members/owner': null })).toEqual([]);
  });
});

describe('notifications', () => {
  const PATH = 'members/owner/notifications/alert';
  const UNREAD = { [PATH]: { kind: 'newLead', readAt: null } };

  test('only that member reads their inbox', async () => {
    expect(await whoCanList('members/owner/notifications')).toEqual(['owner']);
  });

  test('only that member marks one read', async () => {
    expect(await whoCanWrite({ [PATH]: { readAt: 1 } }, UNREAD)).toEqual(['owner']);
  });

  test('nobody writes or rewords one', async () => {
    expect(await whoCanWrite(UNREAD)).toEqual([]);
    expect(await whoCanWrite({ [PATH]: { kind: 'followUpDue', readAt: 1 } }, UNREAD)).toEqual([]);
  });
});

describe('receipts', () => {
  const PATH = 'members/owner/receipts/op';
  const RECEIPT = { [PATH]: { conflicts: [], updatedAt: 1 } };

  test('only that member reads one', async () => {
    expect(await whoCanGet(PATH, RECEIPT)).toEqual(['owner']);
  });

  test('only that member lists them', async () => {
    expect(await whoCanList('members/owner/receipts')).toEqual(['owner']);
  });

  test('only that member creates one', async () => {
    expect(await whoCanWrite(RECEIPT)).toEqual(['owner']);
  });

  const WORD = {
    target: 'lead',
    phoneId: 'phone',
    madeAt: 1,
    revision: 2,
    settings: [{ field: 'city', from: null, to: 'Pune' }],
    undoes: null,
  };
  const withWord = values => ({
    [PATH]: { ...RECEIPT[PATH], leadId: 'lead', word: { ...WORD, ...values } },
  });

  test('only that member creates one that says what its op set', async () => {
    expect(await whoCanWrite(withWord())).toEqual(['owner']);
  });

  test.each([{ revision: '2' }, { settings: 'city' }, { madeAt: null }, { extra: 1 }])(
    'what its op set cannot hold %j',
    async values => {
      expect(await whoCanWrite(withWord(values))).toEqual([]);
    },
  );

  test('nobody rewrites or removes one', async () => {
    expect(await whoCanWrite(RECEIPT, RECEIPT)).toEqual([]);
    expect(await whoCanWrite({ [PATH]: null }, RECEIPT)).toEqual([]);
  });
});
