import { screen, waitFor } from '@testing-library/react-native';
import { postJson } from '../intake/posting';
import { choose, openApp, openTab, tap } from '../support/app';
import { createWorkspace } from '../support/server';
import { addFirstKey } from './support';

async function openPortals({ admin }) {
  const phone = await openApp(admin);
  await openTab('Settings');
  await tap(/^Integrations/);
  await tap(/^Get leads from portals/);
  return phone;
}

test('an Admin forwards a new address with its steps, and sees its first lead arrive', async () => {
  const phone = await openPortals(await createWorkspace());
  await tap('Add a portal');
  await choose('Portal', 'JustDial');
  await tap('Make its address');
  await tap('Forward address and steps');
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  await tap('Done');

  const [url] = JSON.stringify(phone.shared).match(/http[^\\]+/);
  await postJson(url, { name: 'Zoya', mobile: '7034567890' });

  expect(await screen.findByText(/^Last lead: Today/)).toBeOnTheScreen();
  expect(screen.getByText(/^Source: JustDial/)).toBeOnTheScreen();
});

test('an Admin finds the key that format 1 issued, and deletes it', async () => {
  const workspace = await createWorkspace();
  await addFirstKey(workspace);
  await openPortals(workspace);

  await tap('More for Zapier');
  await tap('Delete portal');
  await screen.findByText('Delete Zapier?');
  await tap('Delete portal');

  expect(await screen.findByText('No portals yet')).toBeOnTheScreen();
});
