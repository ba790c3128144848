import { screen } from '@testing-library/react-native';
import { tap } from '../support/app';
import { openLead } from '../support/leadScreens';
import { createWorkspace } from '../support/server';

test('a call logged in airplane mode reaches the server on reconnecting, and the queue empties', async () => {
  const { admin, addLead, activitiesOf } = await createWorkspace();
  const lead = await addLead();
  const phone = await openLead(admin);

  phone.goOffline();
  await tap('Log call');
  await tap('Done');
  await tap('Offline · 1 change waiting');
  expect(await activitiesOf(lead.id)).toEqual([]);
  phone.goOnline();

  expect(await screen.findByText('No changes are waiting to be sent.')).toBeOnTheScreen();
  expect(await activitiesOf(lead.id)).toMatchObject([{ type: 'call', byMemberId: admin.id }]);
});
