import fc from 'fast-check';
import { aLead } from '../../../__tests__/support/samples';
import { STARTING_STAGES } from '../../../domain/model/workspace';
import { accountReceived } from '../account';
import { ownersChanged } from '../feeds';
import { leadsReceived } from '../leads';
import { opDiscarded, opQueued } from '../queue';
import { rootReducer } from '../rootReducer';
import { selectLeads } from './leads';
import { selectOwnLeads } from './views';

const me = { id: 'priya', displayName: 'Priya', active: true };
const SIGNING_IN = [
  accountReceived({ me, members: [me], workspace: { id: 'team' }, stages: STARTING_STAGES }),
  ownersChanged(['priya']),
];

test('the leads that remind a member leave out a colleague’s', () => {
  const state = [
    ...SIGNING_IN,
    ownersChanged(['priya', 'rohan']),
    leadsReceived([aLead({ id: 'own' }), aLead({ id: 'other', ownerId: 'rohan' })]),
  ].reduce(rootReducer, undefined);

  expect(selectLeads(state)).toHaveLength(2);
  expect(selectOwnLeads(state)).toMatchObject([{ id: 'own' }]);
});

describe('once Demo is deleted', () => {
  function stageShown(heldIn, moves) {
    const queued = moves.map(([fromStageId, toStageId]) => {
      const payload = { leadId: 'lead', fromStageId, toStageId };
      return opQueued({
        op: { id: toStageId, workspaceId: 'team', createdAt: 1, op: 'moveLead', payload },
      });
    });
    const state = [
      ...SIGNING_IN,
      leadsReceived([aLead({ id: 'lead', stageId: heldIn })]),
      ...queued,
      accountReceived({ stages: STARTING_STAGES.filter(stage => stage.id !== 'demo') }),
    ].reduce(rootReducer, undefined);
    return selectLeads(state)[0].stageId;
  }

  test('unsent moves through it still show where they end', () => {
    const moves = [
      ['contact', 'demo'],
      ['demo', 'lost'],
    ];

    expect(stageShown('contact', moves)).toBe('lost');
  });

  test('an unsent move out of it still shows, though the deletion put the lead elsewhere', () => {
    expect(stageShown('negotiation', [['demo', 'won']])).toBe('won');
  });
});

function actionFor([kind, leadId, earlier], index) {
  const time = index + 1;
  const queued = (op, payload) =>
    opQueued({
      op: {
        id: `op-${index}`,
        workspaceId: 'team',
        createdAt: time,
        op,
        payload: { leadId, ...payload },
      },
    });
  return {
    receive: leadsReceived([aLead({ id: leadId, revision: time, updatedAt: time })]),
    log: queued('logActivity', { type: 'call' }),
    undo: queued('removeActivity', { activityId: `op-${earlier % (index || 1)}` }),
    remove: queued('deleteLead'),
    discard: opDiscarded(`op-${earlier}`),
  }[kind];
}

test('a list that is kept up step by step is the one that a fresh start gives', () => {
  const kind = fc.constantFrom('receive', 'receive', 'log', 'log', 'undo', 'remove', 'discard');
  const step = fc.tuple(kind, fc.constantFrom('a', 'b', 'c'), fc.nat(20));

  fc.assert(
    fc.property(fc.array(step, { minLength: 20 }), steps => {
      const play = look =>
        [...SIGNING_IN, ...steps.map(actionFor)].reduce((state, action) => {
          const next = rootReducer(state, action);
          look(next);
          return next;
        }, undefined);

      expect(selectLeads(play(selectLeads))).toEqual(selectLeads(play(() => {})));
    }),
    { seed: 1 },
  );
});
