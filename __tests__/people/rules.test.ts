import { newTask } from '../../domain/model/task';
import { newActivity } from '../../domain/model/timeline';
import { LEAD, whoCanGet, whoCanWrite } from '../rules/world';

const merge = { keptId: 'lead', formerOwnerId: 'owner', wasOptedOut: false, resumeAt: 1 };
const note = newActivity({ id: 'one', leadId: 'lead', type: 'note', byMemberId: 'owner', at: 1 });
const task = newTask({
  id: 'one',
  leadId: 'lead',
  title: 'Send the plan',
  assigneeId: 'owner',
  createdById: 'owner',
  dueAt: 1,
});

test('no phone can begin a merge for the server to finish', async () => {
  expect(await whoCanWrite({ 'merges/other': merge })).toEqual([]);
});

test('no phone can read where a merged lead went', async () => {
  expect(await whoCanGet('merges/other', { 'merges/other': merge })).toEqual([]);
});

test.each([
  ['activities/one', note],
  ['tasks/one', task],
])('no phone can move %s to another lead, even of the same owner', async (path, record) => {
  const documents = { [path]: record, 'leads/other': LEAD };
  expect(await whoCanWrite({ [path]: { leadId: 'other' } }, documents)).toEqual([]);
});
