import { whoCanList, whoCanWrite } from '../rules/world';

test.each([
  ['a target', { 'members/owner': { target: { measure: 'deals', amount: 1 } } }],
  ['leave', { 'members/owner': { backAt: Date.now() } }],
  ['a leaver’s Manager', { 'members/owner': { lastManagerId: 'otherManager' } }],
  ['the export switch', { '/workspaces/ours': { agentsMayExport: false } }],
  ['a line of the log', { 'auditLog/one': { kind: 'export', count: 1 } }],
  ['a clash', { 'clashes/one': { dismissedByIds: ['manager'] } }],
  ['an assignment rule', { 'rules/one': { conditions: [], assigneeIds: ['owner'] } }],
])('no phone writes %s', async (_, records) => {
  expect(await whoCanWrite(records)).toEqual([]);
});

test('only Admins read the log', async () => {
  expect(await whoCanList('auditLog')).toEqual(['admin']);
});

test.each(['clashes', 'dueFollowUps'])('no phone reads %s', async collection => {
  expect(await whoCanList(collection)).toEqual([]);
});
