import { inQueueOrder, opDiscarded, opQueued, opRefused, opRetried, queueReducer } from './queue';

const queued = (id, op, payload) =>
  opQueued({ op: { id, op, payload: { leadId: 'lead', ...payload } }, subject: '' });
const edit = (id, before, after, leadId = 'lead') =>
  queued(id, 'editLead', { leadId, before, after });
const refused = id => opRefused({ id, refusal: { code: 'serverFault' } });
const after = (...actions) => inQueueOrder(actions.reduce(queueReducer, undefined));

describe('when an edit is refused, and a later one sets one of its fields again', () => {
  const [first, second] = after(
    edit(
      'typo',
      { city: 'Pune', custom: { a: null, b: null } },
      { city: 'Tane', custom: { a: '1', b: '1' } },
    ),
    edit('fix', { city: 'Tane', custom: { a: '1' } }, { city: 'Thane', custom: { a: '2' } }),
    refused('typo'),
  );

  test('the later edit starts from the values that the server still has', () => {
    expect(second.payload.before).toEqual({ city: 'Pune', custom: { a: null } });
  });

  test('only the other fields are left to retry', () => {
    expect(first.payload.after).toEqual({ custom: { b: '1' } });
  });
});

test('an edit of another lead takes nothing from a refused one', () => {
  const [first] = after(
    edit('first', { city: null }, { city: 'Pune' }),
    edit('other', { city: null }, { city: 'Thane' }, 'another-lead'),
    refused('first'),
  );

  expect(first.payload.after).toEqual({ city: 'Pune' });
});

test('of two refused edits of one field, only the later is kept', () => {
  expect(
    after(
      edit('first', { city: null }, { city: 'Tane' }),
      refused('first'),
      edit('second', { city: null }, { city: 'Thane' }),
      refused('second'),
    ),
  ).toMatchObject([{ id: 'second' }]);
});

test('a refused move that the member had undone is not offered for retry', () => {
  expect(
    after(
      queued('move', 'moveLead'),
      queued('undo', 'undoMove', { stageChangeId: 'move' }),
      refused('move'),
    ),
  ).toMatchObject([{ id: 'undo', refusal: null }]);
});

test('a retried op goes behind those made since', () => {
  const ops = after(
    queued('first', 'logActivity'),
    refused('first'),
    queued('second', 'logActivity'),
    opRetried('first'),
  );

  expect(ops.map(op => op.id)).toEqual(['second', 'first']);
});

test.each([
  ['logActivity', {}, 'editActivity', { activityId: 'create' }],
  ['createTask', { taskId: 'task' }, 'reassignTask', { taskId: 'task' }],
])(
  'discarding a refused %s takes what was done to it too',
  (create, payload, later, laterPayload) => {
    expect(
      after(
        queued('create', create, payload),
        queued('later', later, laterPayload),
        refused('create'),
        opDiscarded('create'),
      ),
    ).toEqual([]);
  },
);
