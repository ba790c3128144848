import { screen, waitFor } from '@testing-library/react-native';
import { urls } from '../../dev/ports';
import { expectGone, openApp, openTab, tap } from '../support/app';
import { createForm } from './posting';

async function openWebForm() {
  const form = await createForm();
  const phone = await openApp(form.admin);
  await openTab('Settings');
  await tap('Web form');
  const address = form.address.replace(urls.functions, phone.firebase.functionsUrl);
  await screen.findByText(address);
  return { phone, address };
}

test('the Admin shares the form’s link', async () => {
  const { phone, address } = await openWebForm();
  await tap('Share link');
  await waitFor(() => expect(phone.shared).toEqual([address]));
});

test('the embed code frames the form’s address', async () => {
  const { phone, address } = await openWebForm();
  await tap(/Share embed code/);
  await waitFor(() => expect(phone.shared[0]).toContain(`<iframe src="${address}"`));
});

test('replacing the link asks first, then shows one that works', async () => {
  const { address } = await openWebForm();

  await tap(/Replace the link/);
  await tap('Replace');

  await expectGone(address);
  const shown = await screen.findByText(/\/form\//);
  expect((await fetch(shown.props.children)).status).toBe(200);
});

test('a form with no way to reply is not saved', async () => {
  await openWebForm();
  await tap('Edit');

  await tap('Phone', 'checkbox');
  await tap('Email', 'checkbox');
  await tap('Save');

  expect(await screen.findByText(/Ask for a phone or an email/)).toBeOnTheScreen();
});

test('a save without a connection says so and keeps the choices', async () => {
  const { phone } = await openWebForm();
  await tap('Edit');
  await tap('Budget', 'checkbox');

  phone.line.cut();
  await tap('Save');

  expect(await screen.findByText(/could not be reached/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Budget' })).toBeChecked();
});
