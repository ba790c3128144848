import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { openFromLeads, sharedFile } from '../importing/steps';
import { expectGone, openApp, tap } from '../support/app';
import { openLead } from '../support/leadScreens';
import { createWorkspace } from '../support/server';

test('with its queue damaged, the app opens and says whose change was lost', async () => {
  const { admin, addLead } = await createWorkspace();
  await addLead();
  const phone = await openLead(admin);
  phone.goOffline();
  await tap('Log call');
  await tap('Done');
  await expectGone('Done');
  await phone.quit();

  const key = `user/${admin.id}/queue/0`;
  phone.storage.values.set(key, phone.storage.values.get(key).slice(0, -1));
  await phone.start();

  expect(await screen.findByText(/enter again what is missing: Kiran Rao/)).toBeOnTheScreen();
  await tap('Carry on');
  expect(await screen.findByLabelText('Total leads: 1')).toBeOnTheScreen();
});

test.each([
  ['the member is signed out', phone => act(() => signOut(phone.firebase.auth))],
  ['the app starts again', phone => phone.restart()],
])('an exported file leaves the cache when %s', async (_, happen) => {
  const { admin, addLead } = await createWorkspace();
  await addLead();
  const phone = await openApp(admin);
  await openFromLeads('Export');
  await tap('Export 1 lead');
  await sharedFile(phone);
  expect(phone.cachedFiles).toHaveLength(1);

  await happen(phone);

  await waitFor(() => expect(phone.cachedFiles).toEqual([]));
});
