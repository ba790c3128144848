import { uniqueEmail } from '../../dev/sample/people';
import { statusChanges } from '../../domain/leads/moves';
import { changesToUndo } from '../../domain/leads/undo';
import { submitOp } from '../../domain/ops/calls';
import { DAY } from '../../domain/time';
import { readAll } from '../../functions/src/core/records';
import { stopForReply } from '../../functions/src/sequences/stop';
import { takeBack } from '../../functions/src/triggers/takeBack';
import { deliveriesIn } from '../../functions/src/webhooks/collections';
import { callAs, createWorkspace, services, takeTurnsOn } from '../support/server';
import {
  addSequence,
  addTrigger,
  addWebhook,
  alertsOf,
  enrolmentOf,
  eventsOf,
  move,
  runSequences,
  subjectsTo,
  withEnrolledLead,
} from './automation';

takeTurnsOn('sendDueSteps');

describe('undoing a move into a trigger’s stage', () => {
  let workspace;
  let lead;
  const tasks = () => readAll(workspace.data.tasks);
  const addTaskTrigger = () =>
    addTrigger(workspace, 'createTask', { title: 'Book it', dueInDays: 1, recipient: 'owner' });
  const addSequenceTrigger = async () =>
    addTrigger(workspace, 'enrolSequence', { sequenceId: (await addSequence(workspace)).id });
  beforeEach(async () => {
    workspace = await createWorkspace();
    lead = await workspace.addLead({ email: uniqueEmail() });
  });

  test('takes back its task, and the alert about it', async () => {
    await addTaskTrigger();
    await (await move(workspace, lead)).undo();

    expect(await tasks()).toEqual([]);
    expect(await alertsOf(workspace, workspace.admin)).toEqual([]);
  });

  test('leaves a task that was done', async () => {
    await addTaskTrigger();
    const { undo } = await move(workspace, lead);
    await workspace.data.tasks.doc((await tasks())[0].id).update({ done: true });
    await undo();

    expect(await tasks()).toHaveLength(1);
  });

  test('before the watcher has heard of the move fires nothing', async () => {
    await addTaskTrigger();
    const { id, undo, hearAgain } = await move(workspace, lead);
    await undo();
    await workspace.data.workspace.collection('firings').doc(id).delete();
    await hearAgain();

    expect(await tasks()).toEqual([]);
  });

  test('takes nothing back while the move stands', async () => {
    await addTaskTrigger();
    const { id: stageChangeId } = await move(workspace, lead);
    await takeBack(services, workspace.data, lead.id, stageChangeId);

    expect(await tasks()).toHaveLength(1);
  });

  test('leaves no trace of a sequence that had sent nothing', async () => {
    await addSequenceTrigger();
    await (await move(workspace, lead)).undo();

    expect(await enrolmentOf(workspace, lead)).toBeUndefined();
    expect(await eventsOf(workspace, lead)).toEqual([]);
  });

  test('stops a sequence that had begun, and a real move carries it on', async () => {
    await addSequenceTrigger();
    const { undo } = await move(workspace, lead);
    await runSequences();
    await undo();
    await runSequences(3 * DAY);
    expect(await subjectsTo(lead)).toEqual(['First']);

    await move(workspace, lead);
    await runSequences(3 * DAY);
    expect(await subjectsTo(lead)).toEqual(['First', 'Second']);
  });

  test('cancels a webhook delivery that has not arrived', async () => {
    const { id: webhookId } = await addWebhook(workspace, { reply: 'status=500' });
    await addTrigger(workspace, 'webhook', { webhookId });
    await (await move(workspace, lead)).undo();

    expect(await readAll(deliveriesIn(workspace.data))).toMatchObject([{ status: 'cancelled' }]);
  });
});

describe.each(['won', 'lost'])('undoing a move to %s', stageId => {
  test('resumes the sequence where it was, though the move is heard of again', async () => {
    const workspace = await withEnrolledLead();
    await runSequences();
    const { undo, hearAgain } = await move(workspace, workspace.lead, stageId);
    await undo();
    await hearAgain();
    await runSequences(3 * DAY);

    expect(await subjectsTo(workspace.lead)).toEqual(['First', 'Second']);
  });

  test('resumes nothing for a lead who has replied meanwhile', async () => {
    const workspace = await withEnrolledLead();
    const { undo } = await move(workspace, workspace.lead, stageId);
    await stopForReply(services, workspace.data, workspace.lead.id, Date.now());
    await undo();

    expect(await workspace.enrolment()).toMatchObject({ status: 'stopped' });
  });
});

describe('a sequence that a status of Lost stopped', () => {
  let workspace, loss;
  const send = (id, [change]) =>
    callAs(workspace.admin, submitOp, {
      ...change,
      id,
      phoneId: 'phone',
      workspaceId: workspace.data.id,
      createdAt: Date.now(),
    });

  beforeEach(async () => {
    workspace = await withEnrolledLead();
    await runSequences();
    loss = statusChanges(workspace.lead, 'lost');
    await send('loss', loss);
  });

  test('goes on where it was after Undo', async () => {
    await send('undo', changesToUndo(loss, ['loss']));
    await runSequences(3 * DAY);

    expect(await subjectsTo(workspace.lead)).toEqual(['First', 'Second']);
  });

  test('stays stopped when the lead is later given another status', async () => {
    await send('revival', statusChanges(await workspace.readLead(workspace.lead.id), 'hot'));

    expect(await workspace.enrolment()).toMatchObject({ status: 'stopped' });
  });
});
