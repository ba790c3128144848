import { screen } from '@testing-library/react-native';
import { doc, getDocFromServer } from 'firebase/firestore';
import { openApp, openTab } from '../support/app';
import { createTeam } from '../support/server';

test('an Agent is shown only their own leads, and is refused another’s when they fetch it', async () => {
  const { data, agent, otherAgent, addLead } = await createTeam();
  await addLead({ name: 'Kiran Rao', ownerId: agent.id });
  const theirs = await addLead({ name: 'Meera Shah', ownerId: otherAgent.id });

  const phone = await openApp(agent);
  await openTab('Leads');

  expect(await screen.findByText('Kiran Rao')).toBeOnTheScreen();
  expect(screen.getByText('1 lead')).toBeOnTheScreen();
  expect(screen.queryByText('Meera Shah')).not.toBeOnTheScreen();
  await expect(
    getDocFromServer(doc(phone.firebase.db, data.leads.doc(theirs.id).path)),
  ).rejects.toMatchObject({ code: 'permission-denied' });
});
