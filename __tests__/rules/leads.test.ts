import { standingOf } from '../../domain/leads/standing';
import { DAY } from '../../domain/time';
import { stage } from '../support/samples';
import { changedMember, LEAD, OVERSEERS, whoCanGet, whoCanList, whoCanWrite } from './world';

const edit = changes => ({ 'leads/lead': { ...LEAD, revision: 2, ...changes } });

const BEFORE = { ...standingOf(LEAD), lastStageChangeId: null };

const stageChange = (uid, values = {}) => ({
  leadId: 'lead',
  fromStageId: 'contact',
  fromStageName: 'Contact',
  toStageId: 'demo',
  toStageName: stage(values.toStageId ?? 'demo')?.name ?? 'Nowhere',
  lostReason: null,
  before: BEFORE,
  byMemberId: uid,
  at: 1,
  ...values,
});

const move =
  (changes = {}, recorded = {}) =>
  uid => ({
    ...edit({ stageId: 'demo', lastStageChangeId: 'change', ...changes }),
    'stageChanges/change': stageChange(uid, { toStageId: changes.stageId ?? 'demo', ...recorded }),
  });

const create =
  (values = {}) =>
  uid => ({
    'leads/new': { ...LEAD, lastStageChangeId: 'new', ...values },
    'stageChanges/new': stageChange(uid, {
      leadId: 'new',
      fromStageId: null,
      toStageId: 'contact',
      before: null,
    }),
  });

describe('reading', () => {
  test('a lead is read by its owner, their Manager and an Admin', async () => {
    expect(await whoCanGet('leads/lead')).toEqual(OVERSEERS);
  });

  test('one owner’s leads are listed by the same three', async () => {
    expect(await whoCanList('leads', { ownerId: 'owner' })).toEqual(OVERSEERS);
  });

  test('only an Admin lists every lead', async () => {
    expect(await whoCanList('leads')).toEqual(['admin']);
  });

  test('a deactivated owner no longer reads their lead', async () => {
    expect(await whoCanGet('leads/lead', changedMember('owner', { active: false }))).toEqual([
      'manager',
      'admin',
    ]);
  });

  test('a Manager made an Agent no longer reads the team’s leads', async () => {
    expect(await whoCanGet('leads/lead', changedMember('manager', { role: 'agent' }))).toEqual([
      'owner',
      'admin',
    ]);
  });

  test('a sign-in from before the address was proved reads nothing', async () => {
    expect(await whoCanGet('leads/lead', changedMember('owner', { minAuthTime: 100 }))).toEqual([
      'manager',
      'admin',
    ]);
  });
});

describe('creating', () => {
  test('only its owner creates a lead', async () => {
    expect(await whoCanWrite(create())).toEqual(['owner']);
  });

  test('a new lead needs its first stage change', async () => {
    expect(await whoCanWrite({ 'leads/new': { ...LEAD, lastStageChangeId: 'new' } })).toEqual([]);
  });

  test.each([
    { origin: 'form' },
    { consentAt: 1 },
    { importId: 'x' },
    { enquiredAt: 1 },
    { createdAt: Date.now() + DAY },
    { wonById: 'otherAgent' },
    { revision: 5 },
    { plan: 'paid' },
  ])('a new lead cannot have %j', async values => {
    expect(await whoCanWrite(create(values))).toEqual([]);
  });
});

describe('editing', () => {
  test('only its owner edits a lead', async () => {
    expect(await whoCanWrite(edit({ city: 'Pune' }))).toEqual(['owner']);
  });

  test('a deactivated owner cannot edit their lead', async () => {
    expect(
      await whoCanWrite(edit({ city: 'Pune' }), changedMember('owner', { active: false })),
    ).toEqual([]);
  });

  test('an edit cannot hide a follow-up from the team’s counts', async () => {
    const hidden = { revision: 2, updatedAt: 1, nextFollowUpAt: 5, openFollowUpAt: null };
    expect(await whoCanWrite({ 'leads/lead': hidden })).toEqual([]);
  });

  test('a lead with every field at its limit can still be moved', async () => {
    const full = {
      name: 'क'.repeat(120),
      phone: '+919876543210',
      secondPhone: '+919876543211',
      email: "d'costa@example.in",
      company: 'क'.repeat(120),
      address: 'क'.repeat(300),
      dealName: 'क'.repeat(120),
      lastRemark: 'क'.repeat(120),
      lastRemarkAt: 1,
      firstContactAt: 1,
      lastContactAt: 1,
      doneOccasions: { renewal: '2027-02-18' },
      stageId: 'won',
      wonAt: 1,
      wonById: 'owner',
      source: 'क'.repeat(60),
      city: 'क'.repeat(80),
      area: '🌸'.repeat(40),
      score: 100,
      dealValue: 1e12,
      expectedCloseDate: '2027-04-03',
      nextFollowUpAt: 1,
      tags: Array.from({ length: 20 }, (_, index) => `${index}`.padEnd(30, 'क')),
      custom: Object.fromEntries(
        Array.from({ length: 20 }, (_, index) => [`f${index}`, 'क, '.padEnd(200, 'x')]),
      ),
    };
    expect(await whoCanWrite(move(full))).toEqual(['owner']);
  });

  test.each([
    { ownerId: 'otherAgent' },
    { wonById: 'otherAgent' },
    { personId: 'someone' },
    { enquiredAt: 5 },
    { offeredAddresses: ['+919876543210'] },
    { doneOccasions: { renewal: 'soon' } },
    { lastContactAt: Date.now() + DAY },
    { plan: 'paid' },
    { createdAt: 5 },
    { optedOutAt: 5 },
    { wonAt: 5 },
    { revision: 1 },
    { updatedAt: new Date(5) },
    { deletedAt: new Date(5) },
  ])('an edit cannot set %j', async changes => {
    expect(await whoCanWrite(edit(changes))).toEqual([]);
  });
});

describe('moving', () => {
  test('only its owner moves a lead', async () => {
    expect(await whoCanWrite(move())).toEqual(['owner']);
  });

  test('a move without its stage change is refused', async () => {
    expect(await whoCanWrite(edit({ stageId: 'demo', lastStageChangeId: 'change' }))).toEqual([]);
  });

  test('a move cannot reuse an old stage change', async () => {
    const old = { 'stageChanges/old': stageChange('owner') };
    expect(await whoCanWrite(edit({ stageId: 'demo', lastStageChangeId: 'old' }), old)).toEqual([]);
  });

  test('a stage change must name the stage that the lead left', async () => {
    expect(await whoCanWrite(move({}, { fromStageId: 'lost' }))).toEqual([]);
  });

  test('a stage change cannot be credited to someone else', async () => {
    expect(await whoCanWrite(move({}, { byMemberId: 'admin' }))).toEqual([]);
  });

  test('a move to a stage that does not exist is refused', async () => {
    expect(await whoCanWrite(move({ stageId: 'nowhere' }))).toEqual([]);
  });

  test('a move to a won stage must set wonAt', async () => {
    expect(await whoCanWrite(move({ stageId: 'won' }))).toEqual([]);
    expect(await whoCanWrite(move({ stageId: 'won', wonAt: 1, wonById: 'owner' }))).toEqual([
      'owner',
    ]);
  });

  test('a win cannot be credited to someone else', async () => {
    expect(await whoCanWrite(move({ stageId: 'won', wonAt: 1, wonById: 'admin' }))).toEqual([]);
  });

  test('a move cannot invent a win for Undo to restore', async () => {
    const before = { ...BEFORE, wonAt: 1, wonById: 'admin' };
    expect(await whoCanWrite(move({}, { before }))).toEqual([]);
  });

  test('a move cannot be dated in the future', async () => {
    expect(await whoCanWrite(move({}, { at: Date.now() + DAY }))).toEqual([]);
  });
});

describe('deleting', () => {
  test('only its owner marks a lead deleted', async () => {
    expect(await whoCanWrite(edit({ deletedAt: 1 }))).toEqual(['owner']);
  });

  test('no phone restores a lead', async () => {
    expect(
      await whoCanWrite(edit({ deletedAt: null }), { 'leads/lead': { ...LEAD, deletedAt: 1 } }),
    ).toEqual([]);
  });

  test('no phone erases a lead', async () => {
    expect(await whoCanWrite({ 'leads/lead': null })).toEqual([]);
  });
});
