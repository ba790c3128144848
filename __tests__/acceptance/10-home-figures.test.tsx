import { screen } from '@testing-library/react-native';
import { openApp } from '../support/app';
import { createWorkspace } from '../support/server';

test('one open deal and two won give a pipeline of ₹50,000 and two won this month', async () => {
  const { admin, addLeads } = await createWorkspace();
  await addLeads([
    { dealValue: 50_000, stageId: 'demo' },
    { dealValue: 20_000, stageId: 'won' },
    { dealValue: 30_000, stageId: 'won' },
  ]);

  await openApp(admin);

  expect(await screen.findByLabelText('Pipeline value: ₹50,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Won this month: 2')).toBeOnTheScreen();
});
