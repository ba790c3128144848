import { deleteStage, moveStage, saveStage } from '../../domain/setup/calls';
import { HOUR } from '../../domain/time';
import { readAll } from '../../functions/src/core/records';
import { readWorkspace } from '../../functions/src/core/workspaceData';
import { sweepStages } from '../../functions/src/setup/stageSweeps';
import { selectOverview } from '../../src/store/selectors/views';
import { eventually } from '../support/eventually';
import { callAs, createWorkspace, refusal, services, takeTurnsOn } from '../support/server';
import { syncedPhone } from '../support/SyncPhone';

takeTurnsOn('sweepStages');

let workspace;
beforeEach(async () => {
  workspace = await createWorkspace();
});

const send = (call, input) => callAs(workspace.admin, call, input);
const mark = (id, kind) => send(saveStage, { id, name: id, kind });
const deleteDemo = toStageId => send(deleteStage, { id: 'demo', toStageId });
const sweep = () => sweepStages(services, Date.now() + HOUR);
const stageNames = async () =>
  (await readAll(workspace.data.stages.orderBy('order'))).map(stage => stage.name);

test('a new stage that is sent twice is added once', async () => {
  const visit = { id: 'visit', name: ' Site  visit ', kind: 'open' };
  await send(saveStage, visit);
  await send(saveStage, visit);
  expect(await stageNames()).toEqual([
    'Contact',
    'Demo',
    'Negotiation',
    'Site visit',
    'Won',
    'Lost',
  ]);
});

test('a stage can be moved to another place', async () => {
  await send(moveStage, { id: 'contact', position: 2 });
  expect(await stageNames()).toEqual(['Demo', 'Negotiation', 'Contact', 'Won', 'Lost']);
});

test('renaming a stage touches none of its leads', async () => {
  const lead = await workspace.addLead({ stageId: 'won' });
  await send(saveStage, { id: 'won', name: 'Booked', kind: 'won' });
  expect(await stageNames()).toContain('Booked');
  expect(await workspace.readLead(lead.id)).toEqual(lead);
});

describe('changing a stage’s kind', () => {
  test('to Won takes its leads out of the pipeline value', async () => {
    await workspace.addLeads([{ dealValue: 100 }, { dealValue: 900, stageId: 'demo' }]);
    const phone = await syncedPhone(workspace.admin);
    await mark('demo', 'won');
    await eventually(() =>
      expect(selectOverview(phone.state(), Date.now())).toMatchObject({
        totalLeads: 2,
        pipelineValue: 100,
      }),
    );
  });

  test('to Lost marks its leads lost, deleted ones too', async () => {
    const { id } = await workspace.addLead({ stageId: 'demo', deletedAt: Date.now() });
    await mark('demo', 'lost');
    expect(await workspace.readLead(id)).toMatchObject({
      status: 'lost',
      wonAt: null,
      lostAt: expect.any(Number),
    });
  });

  test.each([
    ['won', 'holdsWins'],
    ['lost', 'holdsLosses'],
  ])('from %s is refused while it holds a lead', async (stageId, code) => {
    const lead = await workspace.addLead({ stageId });
    await expect(mark(stageId, 'open')).rejects.toMatchObject(refusal(code));
    expect(await workspace.readLead(lead.id)).toEqual(lead);
  });

  test('from Won is allowed while it is empty', async () => {
    await mark('won', 'open');
    expect(await readAll(workspace.data.stages.where('kind', '==', 'won'))).toEqual([]);
  });

  test('a second time finishes the leads that the first run missed', async () => {
    await mark('demo', 'won');
    const missed = await workspace.addLead({ stageId: 'demo' });
    await mark('demo', 'won');
    expect((await workspace.readLead(missed.id)).wonAt).not.toBeNull();
  });

  test('reaches, by the sweep, a lead that a running import wrote afterwards', async () => {
    await mark('demo', 'won');
    const late = await workspace.addLead({ stageId: 'demo' });
    await sweep();
    expect((await workspace.readLead(late.id)).wonAt).not.toBeNull();
  });

  test('writes each lead once, though the sweep follows', async () => {
    const { id } = await workspace.addLead({ stageId: 'demo' });
    await mark('demo', 'won');
    await sweep();
    expect((await workspace.readLead(id)).revision).toBe(2);
  });

  test('for every open stage at once still leaves one open', async () => {
    await Promise.allSettled(['contact', 'demo', 'negotiation'].map(id => mark(id, 'won')));
    expect(await readAll(workspace.data.stages.where('kind', '==', 'open'))).toHaveLength(1);
  });
});

describe('deleting a stage', () => {
  test('moves its leads to the chosen stage', async () => {
    const { id } = await workspace.addLead({ stageId: 'demo' });
    await deleteDemo('won');
    expect(await stageNames()).not.toContain('Demo');
    expect(await workspace.readLead(id)).toMatchObject({
      stageId: 'won',
      wonAt: expect.any(Number),
    });
  });

  test('moves a deleted lead without giving it longer to be restored', async () => {
    const { id, deletedAt } = await workspace.addLead({
      stageId: 'demo',
      deletedAt: Date.now() - HOUR,
    });
    await deleteDemo('contact');
    expect(await workspace.readLead(id)).toMatchObject({ stageId: 'contact', deletedAt });
  });

  test('keeps the day of a win that moves to another won stage', async () => {
    const { id, wonAt } = await workspace.addLead({ stageId: 'won', wonAt: Date.now() - HOUR });
    await send(saveStage, { id: 'paid', name: 'Paid', kind: 'won' });
    await send(deleteStage, { id: 'won', toStageId: 'paid' });
    expect(await workspace.readLead(id)).toMatchObject({ stageId: 'paid', wonAt });
  });

  test('records each lead’s move, under the stage’s old name', async () => {
    await workspace.addLead({ stageId: 'demo' });
    await deleteDemo('contact');
    expect(await readAll(workspace.data.stageChanges)).toMatchObject([
      { fromStageName: 'Demo', toStageName: 'Contact', byMemberId: null },
    ]);
  });

  test('keeps its name for the moves that recorded none', async () => {
    await deleteDemo('contact');
    expect((await readWorkspace(workspace.data)).formerStageNames).toEqual({ demo: 'Demo' });
  });

  test('cannot send its wins to an open stage', async () => {
    await workspace.addLead({ stageId: 'won' });
    await expect(send(deleteStage, { id: 'won', toStageId: 'demo' })).rejects.toMatchObject(
      refusal('holdsWins'),
    );
  });

  test('deletes its own triggers and no others', async () => {
    const triggers = workspace.data.workspace.collection('triggers');
    await Promise.all(['demo', 'won'].map(onStageId => triggers.add({ onStageId })));
    await deleteDemo('contact');
    expect(await readAll(triggers)).toEqual([{ onStageId: 'won' }]);
  });

  test('leaves behind no lead that a member moves in meanwhile', async () => {
    const leads = await workspace.addLeads([{}, {}, {}, {}]);
    const moves = leads.map(({ id: leadId }) =>
      workspace.change(workspace.admin, 'moveLead', {
        leadId,
        fromStageId: 'contact',
        toStageId: 'demo',
      }),
    );
    await Promise.all([deleteDemo('negotiation'), Promise.allSettled(moves)]);
    expect(await readAll(workspace.data.leads.where('stageId', '==', 'demo'))).toEqual([]);
  });

  test('a second time finishes the leads that the first run missed', async () => {
    await deleteDemo('negotiation');
    const missed = await workspace.addLead({ stageId: 'demo' });
    await deleteDemo('negotiation');
    expect((await workspace.readLead(missed.id)).stageId).toBe('negotiation');
  });

  test('reaches, by the sweep, a lead that a running import wrote afterwards', async () => {
    await deleteDemo('negotiation');
    const late = await workspace.addLead({ stageId: 'demo' });
    await sweep();
    expect((await workspace.readLead(late.id)).stageId).toBe('negotiation');
  });

  test.each([
    ['demo', 'badInput'],
    ['nowhere', 'stageGone'],
  ])('with its leads sent to %s is refused, and changes nothing', async (toStageId, code) => {
    const lead = await workspace.addLead({ stageId: 'demo' });
    await expect(deleteDemo(toStageId)).rejects.toMatchObject(refusal(code));
    expect(await workspace.readLead(lead.id)).toEqual(lead);
  });
});

test('a stale form does not undo a colleague’s rename', async () => {
  const opened = { id: 'demo', name: 'Demo', kind: 'open' };
  await send(saveStage, { ...opened, name: 'Site visit', opened });
  await expect(send(saveStage, { ...opened, kind: 'won', opened })).rejects.toMatchObject(
    refusal('changedElsewhere'),
  );
});
