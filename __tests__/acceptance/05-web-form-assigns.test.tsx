import { screen } from '@testing-library/react-native';
import { createSampleForm, sendPuneTo } from '../../dev/sample/demoIntake';
import { pushesTo } from '../../dev/standIns/client';
import { readAll } from '../../functions/src/core/records';
import { MEERA, postForm } from '../intake/posting';
import { openApp } from '../support/app';
import { createTeam } from '../support/server';

test('a lead from Pune on the web form goes to Pune’s Agent, who gets a push', async () => {
  const { data, agent } = await createTeam();
  await sendPuneTo(data, [agent]);
  await openApp(agent);

  await postForm(await createSampleForm(data), { ...MEERA, city: 'Pune' });

  expect(await screen.findByLabelText('Total leads: 1')).toBeOnTheScreen();
  expect(await readAll(data.leads)).toMatchObject([{ name: MEERA.name, ownerId: agent.id }]);
  const pushes = await pushesTo(agent.id);
  expect(pushes.map(push => push.title + push.body)).toEqual([expect.stringContaining(MEERA.name)]);
});
