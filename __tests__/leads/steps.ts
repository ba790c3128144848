import { screen, waitFor } from '@testing-library/react-native';
import { readAll } from '../../functions/src/core/records';
import { openApp, openTab, tap, type } from '../support/app';
import { eventually } from '../support/eventually';

export async function openLeads(member) {
  const phone = await openApp(member);
  await openTab('Leads');
  await screen.findByLabelText('Search leads');
  return phone;
}

/** Opens the form for a new lead and types into it. `texts` go by label. */
export async function openNewLead(member, texts = {}) {
  const phone = await openLeads(member);
  await tap('Add lead');
  await fillIn(texts);
  return phone;
}

export async function openEditor(member, leadName) {
  const phone = await openLeads(member);
  await tap(new RegExp(`^${leadName}`));
  await tap('Edit');
  await screen.findByText('Edit lead');
  return phone;
}

export async function fillIn(texts) {
  for (const [label, text] of Object.entries(texts)) await type(label, text);
}

export async function filterBy(label, ...options) {
  await tap(`Filter by ${label}`);
  for (const option of options) await tap(option, 'checkbox');
  await tap('Done');
}

const listedNames = () => screen.queryAllByTestId('lead-name').map(name => name.props.children);

/** In any order, since a list that recycles its rows does not draw them top to bottom. */
export function expectListed(...names) {
  return waitFor(() => expect(listedNames().sort()).toEqual(names.sort()));
}

/** Waits for a lead's own screen. */
export async function expectOpen(name) {
  await screen.findByRole('tab', { name: 'Timeline' });
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
}

/** Waits until the server's leads are these, in any order. Each gives only the fields that matter. */
export function expectOnServer({ data }, ...leads) {
  return eventually(async () => {
    const stored = await readAll(data.leads);
    expect(stored).toHaveLength(leads.length);
    for (const lead of leads) expect(stored).toContainEqual(expect.objectContaining(lead));
  });
}
