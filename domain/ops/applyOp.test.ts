import { aLead, stage } from '../../__tests__/support/samples';
import { applyOp } from './applyOp';
import { editBetween } from './leadEdit';

const NOW = 5000;

const apply = (op, payload, documents) =>
  applyOp(
    { id: 'op', createdAt: NOW, op, payload: { leadId: 'lead', ...payload } },
    'priya',
    documents,
  );

const move = (lead, toStageId, extra) =>
  apply(
    'moveLead',
    { fromStageId: lead.stageId, toStageId, ...extra },
    { lead, stage: stage(toStageId) },
  );

test('a move is recorded as a stage change', () => {
  expect(move(aLead(), 'demo').stageChange).toMatchObject({
    fromStageId: 'contact',
    toStageId: 'demo',
    byMemberId: 'priya',
    at: NOW,
  });
});

test('a move to a won stage sets wonAt', () => {
  expect(move(aLead(), 'won').lead.wonAt).toBe(NOW);
});

test('leaving a won stage clears wonAt', () => {
  expect(move(aLead({ stageId: 'won' }), 'demo').lead.wonAt).toBeNull();
});

test('a move to a lost stage sets the status and the reason', () => {
  expect(move(aLead(), 'lost', { lostReason: 'price' }).lead).toMatchObject({
    status: 'lost',
    lostReason: 'price',
  });
});

test('a lost lead whose earlier status is unknown reopens as Warm, with no reason', () => {
  const lost = aLead({ stageId: 'lost', lostReason: 'price', statusBeforeLost: null });

  expect(move(lost, 'demo').lead).toMatchObject({
    status: 'warm',
    lostReason: null,
  });
});

test('a move from a stage that the lead has left changes nothing and is a conflict', () => {
  expect(move(aLead({ stageId: 'won' }), 'demo', { fromStageId: 'contact' })).toEqual({
    conflicts: [{ field: 'stageId', mine: 'demo', theirs: 'won' }],
    settings: [],
  });
});

test('the same edit made in two places is no conflict', () => {
  expect(
    apply('editLead', editBetween(aLead(), { city: 'Pune' }), { lead: aLead({ city: 'Pune' }) })
      .conflicts,
  ).toEqual([]);
});

test('edits of two different custom fields both stand', () => {
  const edit = editBetween(aLead(), { custom: { floor: '5' } });

  expect(
    apply('editLead', edit, { lead: aLead({ custom: { project: 'Aria' } }) }).lead.custom,
  ).toEqual({ project: 'Aria', floor: '5' });
});

test('a note is not a contact', () => {
  expect(apply('logActivity', { type: 'note' }, { lead: aLead() }).lead.lastContactAt).toBeNull();
});

test('a call that arrives late moves the first contact back but not the last', () => {
  const lead = aLead({ firstContactAt: 9000, lastContactAt: 9000 });

  expect(apply('logActivity', { type: 'call' }, { lead }).lead).toMatchObject({
    firstContactAt: NOW,
    lastContactAt: 9000,
  });
});

test('deleting a lead that is deleted already does nothing', () => {
  expect(apply('deleteLead', {}, { lead: aLead({ deletedAt: 1 }) })).toEqual({});
});

test('nothing is logged on a deleted lead', () => {
  expect(() => apply('logActivity', { type: 'call' }, { lead: aLead({ deletedAt: 1 }) })).toThrow(
    'leadGone',
  );
});
