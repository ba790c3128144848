import { saveRule } from '../../domain/routing/calls';
import { addSource, mergeSources, removeSource, renameSource } from '../../domain/setup/calls';
import { readAll, readOne } from '../../functions/src/core/records';
import { callAs, createWorkspace, refusal } from '../support/server';

let workspace;
beforeEach(async () => {
  workspace = await createWorkspace();
});

const send = (call, input) => callAs(workspace.admin, call, input);
const renameWebsite = to => send(renameSource, { from: 'Website', to });
const listed = async () => (await readOne(workspace.data.workspace)).sources;
const onLeads = async () => (await readAll(workspace.data.leads)).map(lead => lead.source).sort();

test('two sources added at once are both kept', async () => {
  await Promise.all(['Expo', 'IndiaMART'].map(name => send(addSource, { name })));
  expect(await listed()).toEqual(expect.arrayContaining(['Expo', 'IndiaMART']));
});

test('a blank source is refused', async () => {
  await expect(send(addSource, { name: '  ' })).rejects.toMatchObject(refusal('badInput'));
});

test('a rename reaches the source’s leads in any case, and no others', async () => {
  await workspace.addLeads(
    ['Website', 'website', 'WEBSITE', 'Walk-in'].map(source => ({ source })),
  );
  await renameWebsite('Our site');
  expect(await onLeads()).toEqual(['Our site', 'Our site', 'Our site', 'Walk-in']);
});

test('a rename reaches the rules that match by that source', async () => {
  for (const field of ['source', 'area']) {
    await send(saveRule, {
      id: field,
      conditions: [{ field, values: ['website'] }],
      assigneeIds: [workspace.admin.id],
    });
  }
  await renameWebsite('Our site');
  const rules = await readAll(workspace.data.rules.orderBy('order'));
  expect(rules.flatMap(rule => rule.conditions[0].values)).toEqual(['Our site', 'website']);
});

test('a rename reaches the web form', async () => {
  const form = await workspace.data.workspace
    .collection('webForms')
    .add({ defaultSource: 'Website' });
  await renameWebsite('Our site');
  expect(await readOne(form)).toEqual({ defaultSource: 'Our site' });
});

test('a rename whose reply was lost can be sent again', async () => {
  await renameWebsite('Our site');
  await renameWebsite('Our site');
  expect((await listed()).slice(0, 3)).toEqual(['Referral', 'Our site', 'Facebook']);
});

test('a refused rename changes no lead', async () => {
  await workspace.addLead({ source: 'Website' });
  await expect(renameWebsite('Referral')).rejects.toMatchObject(refusal('nameTaken'));
  expect(await onLeads()).toEqual(['Website']);
});

test('a merged source gives its leads to the other, and leaves the list', async () => {
  await workspace.addLeads([{ source: 'Instagram' }, { source: 'Facebook' }]);
  await send(mergeSources, { from: 'Instagram', to: 'Facebook' });
  expect(await onLeads()).toEqual(['Facebook', 'Facebook']);
  expect(await listed()).not.toContain('Instagram');
});

test('a removed source leaves the list and stays on its leads', async () => {
  await workspace.addLead({ source: 'Website' });
  await send(removeSource, { name: 'Website' });
  expect(await listed()).not.toContain('Website');
  expect(await onLeads()).toEqual(['Website']);
});
