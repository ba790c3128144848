import { screen } from '@testing-library/react-native';
import { pickFile } from '../importing/steps';
import { leadsIn, sampleFile } from '../importing/support';
import { openApp, tap } from '../support/app';
import { createWorkspace } from '../support/server';

test('ten rows with two duplicates and one without a name give 7 created, 2 skipped and 1 invalid', async () => {
  const workspace = await createWorkspace();
  const phone = await openApp(workspace.admin);

  await pickFile(phone, sampleFile('acceptance-check-3.csv'));
  await tap('Preview');
  await tap('Import');

  expect(await screen.findByLabelText('Created: 7')).toBeOnTheScreen();
  expect(screen.getByLabelText('Skipped: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invalid: 1')).toBeOnTheScreen();
  expect(await leadsIn(workspace)).toHaveLength(7);
});
