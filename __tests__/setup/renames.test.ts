import { addSource, renameSource, saveCustomField } from '../../domain/setup/calls';
import { HOUR } from '../../domain/time';
import { sweepRenames } from '../../functions/src/setup/renames';
import { callAs, createWorkspace, refusal, services, takeTurnsOn } from '../support/server';

takeTurnsOn('sweepRenames');

let workspace;
beforeEach(async () => {
  workspace = await createWorkspace();
});

const send = (call, input) => callAs(workspace.admin, call, input);
const saveSize = (choices, opened) =>
  send(saveCustomField, { id: 'size', label: 'Size', type: 'choice', choices, opened });

/** A lead that the rename itself missed, as it stands after the sweep. */
async function sweptLead(values) {
  const { id } = await workspace.addLead(values);
  await sweepRenames(services, Date.now() + HOUR);
  return workspace.readLead(id);
}

test('a lead that a running import wrote under a source’s old name gets the new one', async () => {
  await send(renameSource, { from: 'Website', to: 'Our site' });

  expect((await sweptLead({ source: 'Website' })).source).toBe('Our site');
});

test('two renames in a row are finished in order', async () => {
  await send(renameSource, { from: 'Website', to: 'Our site' });
  await send(renameSource, { from: 'Our site', to: 'Online' });

  expect((await sweptLead({ source: 'Website' })).source).toBe('Online');
});

test('a source that is added again under the old name keeps its new leads', async () => {
  await send(renameSource, { from: 'Website', to: 'Old site' });
  await send(addSource, { name: 'Website' });

  expect((await sweptLead({ source: 'Website' })).source).toBe('Website');
});

test('a choice’s rename that was cut off finishes by itself', async () => {
  await saveSize([{ text: '2BHK', savedText: null }]);
  await saveSize([{ text: '2 BHK', savedText: '2BHK' }]);

  expect((await sweptLead({ custom: { size: '2BHK' } })).custom).toEqual({ size: '2 BHK' });
});

test('a stale field form does not drop the choice that a colleague added', async () => {
  const plot = { text: 'Plot', savedText: 'Plot' };
  const opened = { label: 'Size', choices: ['Plot'] };
  await saveSize([plot]);
  await saveSize([plot, { text: 'Villa', savedText: null }], opened);

  await expect(saveSize([plot, { text: 'Shop', savedText: null }], opened)).rejects.toMatchObject(
    refusal('changedElsewhere'),
  );
});
