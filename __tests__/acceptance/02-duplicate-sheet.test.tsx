import { screen } from '@testing-library/react-native';
import { openApp, openTab, tap, type } from '../support/app';
import { createWorkspace } from '../support/server';

test('adding +91 98765 43210 when 9876543210 exists shows the duplicate sheet', async () => {
  const { admin } = await createWorkspace();
  await openApp(admin);
  await openTab('Leads');
  await addLead('Kiran Rao', '9876543210');
  await screen.findByRole('tab', { name: 'Timeline' });
  await tap('Back');

  await addLead('K. Rao', '+91 98765 43210');

  expect(await screen.findByText('Possible duplicate')).toBeOnTheScreen();
  expect(screen.getByText('Kiran Rao')).toBeOnTheScreen();
  for (const name of ['Open existing', 'Merge', 'Save anyway'])
    expect(screen.getByRole('button', { name })).toBeEnabled();
});

async function addLead(name, phone) {
  await tap('Add lead');
  await type('Name', name);
  await type('Phone', phone);
  await tap('Save');
}
