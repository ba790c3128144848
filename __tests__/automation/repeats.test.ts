import { uniqueEmail } from '../../dev/sample/people';
import { mergeLeads } from '../../domain/people/calls';
import { resumeFailed } from '../../domain/sequences/calls';
import { DAY } from '../../domain/time';
import { stopForReply } from '../../functions/src/sequences/stop';
import { callAs, createWorkspace, services, takeTurnsOn } from '../support/server';
import {
  addSequence,
  addTrigger,
  emailStep,
  enrol,
  enrolAgain,
  enrolmentOf,
  eventsOf,
  move,
  runSequences,
  subjectsTo,
} from './automation';

takeTurnsOn('sendDueSteps');

let workspace;
let admin;
let lead;
let twin;
beforeEach(async () => {
  workspace = await createWorkspace();
  ({ admin } = workspace);
  const email = uniqueEmail();
  [lead, twin] = await workspace.addLeads([{ email }, { email }]);
});

test.each([
  ['it has finished', () => runSequences(3 * DAY), ['First', 'Second']],
  ['a reply', () => stopForReply(services, workspace.data, lead.id, Date.now()), ['First']],
])('a move out of a stage and back repeats no sequence after %s', async (_, end, subjects) => {
  await addTrigger(workspace, 'enrolSequence', { sequenceId: (await addSequence(workspace)).id });
  await move(workspace, lead, 'demo');
  await runSequences();
  await end();
  await move(workspace, lead, 'contact');
  await move(workspace, lead, 'demo');
  await runSequences();

  expect(await subjectsTo(lead)).toEqual(subjects);
});

test('two leads with one address get each step once between them, and the timeline says so', async () => {
  await enrol(admin, await addSequence(workspace), lead, twin);
  await runSequences();
  await runSequences(3 * DAY);

  expect(await subjectsTo(lead)).toEqual(['First', 'Second']);
  expect([...(await eventsOf(workspace, lead)), ...(await eventsOf(workspace, twin))]).toContain(
    'stepSkippedRepeat',
  );
});

describe('once an address has had a sequence', () => {
  let sequence;
  beforeEach(async () => {
    sequence = await addSequence(workspace, [emailStep('Only')]);
    await enrol(admin, sequence, lead);
    await runSequences();
  });

  test('enrolling any lead with it by hand asks first', async () => {
    expect(await enrol(admin, sequence, lead, twin)).toEqual(['enrolledBefore', 'enrolledBefore']);
  });

  test('merging in a duplicate that is still in it sends nothing twice', async () => {
    const duplicate = await workspace.addLead({ email: uniqueEmail() });
    await enrol(admin, sequence, duplicate);
    await callAs(admin, mergeLeads, { keptId: lead.id, otherId: duplicate.id });
    await runSequences();

    expect(await subjectsTo(lead)).toEqual(['Only']);
  });

  test('a member’s yes sends it once more', async () => {
    await enrolAgain(admin, sequence, lead, twin);
    await runSequences();

    expect(await subjectsTo(lead)).toEqual(['Only', 'Only']);
  });
});

test('a failed sequence is not resumed for a lead who has replied since', async () => {
  const sequence = await addSequence(workspace, [emailStep('Homes in {city}')]);
  await enrol(admin, sequence, lead);
  await runSequences();
  await stopForReply(services, workspace.data, lead.id, Date.now());
  await callAs(admin, resumeFailed, { sequenceId: sequence.id });

  expect(await enrolmentOf(workspace, lead)).toMatchObject({ stopReason: 'replied' });
});

test('an address whose mail did not go has not had the sequence', async () => {
  const email = uniqueEmail('defer');
  const [first, second] = await workspace.addLeads([{ email }, { email }]);
  const sequence = await addSequence(workspace);
  await enrol(admin, sequence, first);
  await runSequences();

  expect(await enrol(admin, sequence, second)).toEqual([]);
});
