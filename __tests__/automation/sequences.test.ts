import { deleteSequence, saveSequence, stopEnrolment } from '../../domain/sequences/calls';
import { SEQUENCE_LIMITS } from '../../domain/sequences/sequence';
import { DAY, HOUR } from '../../domain/time';
import { uniqueEmail } from '../../dev/sample/people';
import { writeRecords } from '../../dev/sample/writeRecords';
import { sequencesIn } from '../../functions/src/sequences/collections';
import { callAs, createTeam, createWorkspace, refusal, takeTurnsOn } from '../support/server';
import {
  addSequence,
  aSequence,
  emailStep,
  enrol,
  enrolAgain,
  enrolmentOf,
  move,
  runSequences,
  subjectsTo,
  withEnrolledLead,
} from './automation';

takeTurnsOn('sendDueSteps');

describe('saving a sequence', () => {
  test('is for Admins alone, and so is deleting one', async () => {
    const { manager } = await createTeam();

    await expect(callAs(manager, saveSequence, aSequence())).rejects.toMatchObject(
      refusal('notAllowed'),
    );
    await expect(callAs(manager, deleteSequence, { sequenceId: 'any' })).rejects.toMatchObject(
      refusal('notAllowed'),
    );
  });

  test('names a placeholder that it does not know', async () => {
    await expect(
      addSequence(await createWorkspace(), [emailStep('Hi {nmae}')]),
    ).rejects.toMatchObject({
      reason: { code: 'unknownPlaceholder', params: { name: 'nmae' } },
    });
  });

  test('is refused with no steps', async () => {
    await expect(addSequence(await createWorkspace(), [])).rejects.toMatchObject(
      refusal('badInput'),
    );
  });

  test('is refused past the limit, unless it replaces one', async () => {
    const { data, admin } = await createWorkspace();
    const all = Array.from({ length: SEQUENCE_LIMITS.sequences }, () => aSequence());
    await writeRecords(sequencesIn(data), all);

    await callAs(admin, saveSequence, all[0]);
    await expect(callAs(admin, saveSequence, aSequence())).rejects.toMatchObject(
      refusal('tooMany'),
    );
  });

  test('takes a custom field as a placeholder', async () => {
    const workspace = await createWorkspace();
    const budget = { id: 'budget', label: 'Budget', type: 'number', choices: [], removed: false };
    await workspace.data.workspace.update({ customFields: [budget] });
    const lead = await workspace.addLead({ email: uniqueEmail(), custom: { budget: '4500000' } });
    await enrol(
      workspace.admin,
      await addSequence(workspace, [emailStep('Under {custom.budget}')]),
      lead,
    );
    await runSequences();

    expect(await subjectsTo(lead)).toEqual(['Under 45,00,000']);
  });
});

describe('a lead that has had the first step', () => {
  async function afterEdit(edit) {
    const enrolled = await withEnrolledLead();
    await runSequences();
    const { admin, sequence } = enrolled;
    await callAs(admin, saveSequence, { ...sequence, steps: edit(...sequence.steps) });
    return enrolled;
  }

  test('gets no step twice when the steps are reordered', async () => {
    const { lead } = await afterEdit((first, second) => [second, first]);
    await runSequences(3 * DAY);
    await runSequences(6 * DAY);

    expect(await subjectsTo(lead)).toEqual(['First', 'Second']);
  });

  test('misses no step when the first is removed', async () => {
    const { lead } = await afterEdit((_, second) => [second]);
    await runSequences(3 * DAY);

    expect(await subjectsTo(lead)).toEqual(['First', 'Second']);
  });

  test('gets the next step with its new words and delay', async () => {
    const { lead } = await afterEdit((first, second) => [
      first,
      { ...second, subject: 'Sooner', delayDays: 1 },
    ]);
    await runSequences(DAY + HOUR);

    expect(await subjectsTo(lead)).toEqual(['First', 'Sooner']);
  });

  test('is done when the other steps are removed', async () => {
    const { enrolment } = await afterEdit(first => [first]);

    expect(await enrolment()).toMatchObject({ status: 'done', stepCount: 1 });
  });
});

describe('enrolling', () => {
  test('takes the leads that it can, and says why not the others', async () => {
    const team = await createTeam();
    const ownerId = team.agent.id;
    const leads = await team.addLeads([
      { ownerId },
      { ownerId: team.otherAgent.id },
      { ownerId, stageId: 'won' },
      { ownerId, stageId: 'lost' },
      { ownerId, deletedAt: 1 },
    ]);

    const refused = await enrol(team.manager, await addSequence(team), ...leads);

    expect(refused).toEqual(['notAllowed', 'won', 'lost', 'leadGone']);
    expect(await enrolmentOf(team, leads[0])).toMatchObject({ status: 'active' });
  });

  test('a lead a second time is refused while the first runs', async () => {
    const { admin, sequence, lead } = await withEnrolledLead();

    expect(await enrol(admin, sequence, lead)).toEqual(['alreadyEnrolled']);
  });

  test('in a sequence that has gone is refused', async () => {
    const { admin, addLead } = await createWorkspace();

    await expect(enrol(admin, aSequence(), await addLead())).rejects.toMatchObject(
      refusal('sequenceGone'),
    );
  });
});

describe('an enrolment that has failed', () => {
  let workspace;
  beforeEach(async () => {
    workspace = await withEnrolledLead({}, [emailStep('Homes in {city}')]);
    await runSequences();
  });

  test('stops when its lead is won', async () => {
    await move(workspace, workspace.lead, 'won');

    expect(await workspace.enrolment()).toMatchObject({ status: 'stopped', stopReason: 'won' });
  });

  test('waits for a member again when that move is undone', async () => {
    await (await move(workspace, workspace.lead, 'won')).undo();

    expect(await workspace.enrolment()).toMatchObject({ status: 'failed', stopReason: null });
  });

  test('stops when its lead’s status is set to Lost', async () => {
    const { admin, change, lead, enrolment } = workspace;
    await change(admin, 'editLead', {
      leadId: lead.id,
      after: { status: 'lost' },
      before: { status: 'new' },
    });

    expect(await enrolment()).toMatchObject({ status: 'stopped', stopReason: 'lost' });
  });

  test('stops when its sequence is deleted', async () => {
    await callAs(workspace.admin, deleteSequence, { sequenceId: workspace.sequence.id });

    expect(await workspace.enrolment()).toMatchObject({ stopReason: 'sequenceDeleted' });
  });
});

describe('an enrolment', () => {
  test.each(['won', 'lost'])('stops when its lead is moved to %s', async stageId => {
    const workspace = await withEnrolledLead();
    await move(workspace, workspace.lead, stageId);

    expect(await workspace.enrolment()).toMatchObject({ status: 'stopped', stopReason: stageId });
    expect(await workspace.events()).toEqual(['enrolled', 'sequenceStopped']);
  });

  test('is not stopped by late news of a loss from before it began', async () => {
    const workspace = await withEnrolledLead();
    const { admin, sequence, lead } = workspace;
    const loss = await move(workspace, lead, 'lost');
    await move(workspace, lead, 'demo');
    await enrolAgain(admin, sequence, lead);
    await loss.hearAgain();

    expect(await workspace.enrolment()).toMatchObject({ status: 'active' });
  });

  test('stops when its lead’s status is set to Lost', async () => {
    const { admin, change, lead, enrolment } = await withEnrolledLead();
    await change(admin, 'editLead', {
      leadId: lead.id,
      after: { status: 'lost' },
      before: { status: 'new' },
    });

    expect(await enrolment()).toMatchObject({ status: 'stopped', stopReason: 'lost' });
  });

  test('stops when its sequence is deleted', async () => {
    const { admin, sequence, enrolment } = await withEnrolledLead();
    await callAs(admin, deleteSequence, { sequenceId: sequence.id });

    expect(await enrolment()).toMatchObject({ status: 'stopped', stopReason: 'sequenceDeleted' });
  });

  test('cannot be stopped by a member who does not see its lead', async () => {
    const { addMember, lead, sequence } = await withEnrolledLead();
    const input = { leadId: lead.id, sequenceId: sequence.id };

    await expect(callAs(await addMember('Rohan'), stopEnrolment, input)).rejects.toMatchObject(
      refusal('notAllowed'),
    );
  });
});
