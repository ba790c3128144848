import { screen } from '@testing-library/react-native';
import { readOne } from '../../functions/src/core/records';
import { openApp, openTab, tap, type } from '../support/app';
import { createWorkspace } from '../support/server';

const PROJECT = {
  id: 'project-1',
  label: 'Project',
  type: 'choice',
  choices: ['Skyline', 'Riverside'],
  reminder: null,
  removed: false,
};
const VALUES = { [PROJECT.id]: 'Skyline', budget: '4500000' };

/** Opens the editor in a workspace whose one lead holds VALUES. */
async function openEditor(customFields) {
  const { data, admin, addLead, readLead } = await createWorkspace();
  await data.workspace.update({ customFields });
  const lead = await addLead({ custom: VALUES });
  await openApp(admin);
  await openTab('Settings');
  await tap('Custom fields');
  return {
    storedFields: async () => (await readOne(data.workspace)).customFields,
    storedValues: async () => (await readLead(lead.id)).custom,
  };
}

async function save() {
  await tap('Save');
  await screen.findByText('1 of 20 in use');
}

test('an Admin adds a choice field', async () => {
  const { storedFields } = await openEditor([]);
  await tap('Add field');
  await type('Field name', 'Flat size');
  await tap('Choice', 'tab');
  await type('Choice 1', '2 BHK');
  await tap('Add choice');
  await type('Choice 2', '3 BHK');
  await save();

  expect(await storedFields()).toMatchObject([
    { label: 'Flat size', type: 'choice', choices: ['2 BHK', '3 BHK'] },
  ]);
});

test('trying Choice and then Number saves a number field', async () => {
  const { storedFields } = await openEditor([]);
  await tap('Add field');
  await type('Field name', 'Budget');
  await tap('Choice', 'tab');
  await tap('Number', 'tab');
  await save();

  expect(await storedFields()).toMatchObject([{ type: 'number', choices: [] }]);
});

test('renaming a field keeps its values', async () => {
  const { storedFields, storedValues } = await openEditor([PROJECT]);
  await tap(/^Project/);
  await type('Field name', 'Scheme');
  await save();

  expect(await storedFields()).toEqual([{ ...PROJECT, label: 'Scheme' }]);
  expect(await storedValues()).toEqual(VALUES);
});

test('leads follow a choice that is renamed', async () => {
  const { storedValues } = await openEditor([PROJECT]);
  await tap(/^Project/);
  await type('Choice 1', 'Skyline Towers');
  await save();

  expect(await storedValues()).toEqual({ ...VALUES, [PROJECT.id]: 'Skyline Towers' });
});

test('leads keep a choice that is removed', async () => {
  const { storedFields, storedValues } = await openEditor([PROJECT]);
  await tap(/^Project/);
  await tap('Remove Choice 1');
  await save();

  expect(await storedFields()).toMatchObject([{ choices: ['Riverside'] }]);
  expect(await storedValues()).toEqual(VALUES);
});

test('a removed field can be brought back with its values', async () => {
  const { storedFields, storedValues } = await openEditor([PROJECT]);
  await tap('Remove Project');
  await tap('Remove field');
  await tap('Bring back Project');
  await screen.findByText('1 of 20 in use');

  expect(await storedFields()).toEqual([PROJECT]);
  expect(await storedValues()).toEqual(VALUES);
});

test('the name of a standard field is refused beside what was typed', async () => {
  await openEditor([]);
  await tap('Add field');
  await type('Field name', 'city');
  await tap('Save');

  expect(await screen.findByHintText(/A standard field has this name/)).toHaveDisplayValue('city');
});

test('with twenty fields in use, the editor says so in place of Add field', async () => {
  await openEditor(
    Array.from({ length: 20 }, (_, n) => ({ ...PROJECT, id: `${n}`, label: `F${n}` })),
  );

  expect(
    await screen.findByText('Up to 20 fields can be in use. Remove one first.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Add field')).not.toBeOnTheScreen();
});
