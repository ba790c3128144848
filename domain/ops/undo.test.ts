import { aLead, stage } from '../../__tests__/support/samples';
import { isOverdue } from '../leads/followUp';
import { statusChanges } from '../leads/moves';
import { changesToUndo } from '../leads/undo';
import { changeToTick } from '../tasks/draft';
import { applyOp } from './applyOp';

const apply = (op, payload, documents, { id = 'op', createdAt = 5000, by = 'priya' } = {}) =>
  applyOp({ id, createdAt, op, payload: { leadId: 'lead', ...payload } }, by, documents);

const move = (lead, toStageId, lostReason) =>
  apply(
    'moveLead',
    { fromStageId: lead.stageId, toStageId, lostReason },
    { lead, stage: stage(toStageId), fromStage: stage(lead.stageId) },
    { id: `to-${toStageId}` },
  );

const undo = ({ lead, stageChange }, options) =>
  apply(
    'undoMove',
    { stageChangeId: stageChange.id, toStageId: stageChange.fromStageId },
    { lead, stageChange, stage: stage(stageChange.fromStageId) },
    options,
  );

const call = (lead, createdAt, summary) =>
  apply('logActivity', { type: 'call', summary }, { lead }, { id: `call-${createdAt}`, createdAt });

const remove = (lead, activity, activities, options) =>
  apply('removeActivity', { activityId: activity.id }, { lead, activity, activities }, options);

const withoutRevision = ({ revision, updatedAt, ...lead }) => lead;

describe('moving', () => {
  test.each(['won', 'lost'])('a move to %s ends the follow-up', stageId => {
    expect(move(aLead({ nextFollowUpAt: 9000 }), stageId).lead.nextFollowUpAt).toBeNull();
  });

  test('a lost lead that was Hot reopens as Hot', () => {
    const lost = move(aLead({ status: 'hot' }), 'lost').lead;

    expect(move(lost, 'demo').lead.status).toBe('hot');
  });

  test('a move records the lost reason and both stages’ names', () => {
    expect(move(aLead(), 'lost', 'price').stageChange).toMatchObject({
      lostReason: 'price',
      fromStageName: 'Contact',
      toStageName: 'Lost',
    });
  });

  test('a lead whose status was set to Lost is no longer Lost once it is won', () => {
    const edit = { before: { status: 'hot' }, after: { status: 'lost' } };
    const { lead } = apply('editLead', edit, { lead: aLead({ status: 'hot' }) });

    expect(move(lead, 'won').lead.status).toBe('hot');
  });
});

describe('undoing a move', () => {
  test.each([
    ['an open lead to Won', { status: 'hot', nextFollowUpAt: 9000 }, 'won'],
    ['an open lead to Lost', { status: 'hot', nextFollowUpAt: 9000 }, 'lost'],
    ['a colleague’s win to Demo', { stageId: 'won', wonAt: 7, wonById: 'rohan' }, 'demo'],
    ['a lost lead to Won', { stageId: 'lost', lostReason: 'price' }, 'won'],
  ])('of %s restores everything', (_, values, toStageId) => {
    const lead = aLead(values);

    expect(withoutRevision(undo(move(lead, toStageId)).lead)).toEqual(withoutRevision(lead));
  });

  test('out of Won does not leave a deal both won and Lost', () => {
    const moved = move(aLead({ stageId: 'won', status: 'hot' }), 'demo');

    expect(undo({ ...moved, lead: { ...moved.lead, status: 'lost' } }).lead.status).toBe('hot');
  });

  test('after a later move is a conflict', () => {
    const first = move(aLead(), 'demo');
    const { lead } = move(first.lead, 'won');

    expect(undo({ ...first, lead })).toEqual({
      conflicts: [{ field: 'stageId', mine: 'contact', theirs: 'won' }],
    });
  });

  test('is refused to anyone but its mover', () => {
    expect(() => undo(move(aLead(), 'demo'), { by: 'manoj' })).toThrow('notAllowed');
  });
});

test('undoing the status Lost brings back the follow-up and the wait for an answer', () => {
  const waiting = aLead({ origin: 'form', status: 'hot', nextFollowUpAt: 9000 });
  const changes = statusChanges(waiting, 'lost');

  const restored = [...changes, ...changesToUndo(changes, ['op'])].reduce(
    (lead, { op, payload }) => apply(op, payload, { lead }).lead,
    waiting,
  );

  expect(withoutRevision(restored)).toEqual(withoutRevision(waiting));
});

describe('a task that was done, and then reopened', () => {
  const done = { id: 'task', leadId: null, done: true, doneAt: 1000, revision: 1 };
  const reopening = changeToTick(done, false);
  const changed = (task, { op, payload }) => apply(op, payload, { task }).task;
  const reopened = changed(done, reopening);

  test('has its first completion time again after Undo', () => {
    expect(changesToUndo([reopening], ['op']).reduce(changed, reopened)).toEqual({
      ...done,
      revision: 3,
    });
  });

  test('has a new completion time when it is ticked again', () => {
    expect(changed(reopened, changeToTick(reopened, true)).doneAt).toBe(5000);
  });
});

describe('removing an entry', () => {
  test('makes the follow-up that it met overdue again', () => {
    const { lead, activity } = call(aLead({ nextFollowUpAt: 1000 }), 2000, '');

    expect(isOverdue(remove(lead, activity, [activity]).lead, 9000)).toBe(true);
  });

  test('leaves the contact times and the remark of what remains', () => {
    const first = call(aLead(), 2000, 'Wants a 2 BHK');
    const { lead, activity } = call(first.lead, 3000, 'Wrong lead');

    expect(remove(lead, activity, [first.activity, activity]).lead).toMatchObject({
      firstContactAt: 2000,
      lastContactAt: 2000,
      lastRemark: 'Wants a 2 BHK',
    });
  });

  test('brings back an imported last contact', () => {
    const imported = aLead({ importedContactAt: 500, lastContactAt: 500 });
    const { lead, activity } = call(imported, 2000, '');

    expect(remove(lead, activity, [activity]).lead.lastContactAt).toBe(500);
  });

  test('is refused to anyone but its author', () => {
    const { lead, activity } = call(aLead(), 2000, '');

    expect(() => remove(lead, activity, [activity], { by: 'manoj' })).toThrow('notAllowed');
  });
});
