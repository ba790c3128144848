import { screen } from '@testing-library/react-native';
import { openApp } from '../support/app';
import { createWorkspace } from '../support/server';

beforeEach(async () => {
  const { admin } = await createWorkspace();
  await openApp(admin);
});

test('Home in an empty workspace shows zero counts', () => {
  expect(screen.getByLabelText('Total leads: 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Won this month: 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pipeline value: ₹0')).toBeOnTheScreen();
});

test('Home in an empty workspace says there are no follow-ups and offers to add a lead', () => {
  expect(screen.getByText('No follow-ups today')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add lead' })).toBeOnTheScreen();
});
