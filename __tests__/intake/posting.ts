import { createSampleForm } from '../../dev/sample/demoIntake';
import { readAll } from '../../functions/src/core/records';
import { createWorkspace } from '../support/server';

export const MEERA = { name: 'Meera Joshi', phone: '98765 43210' };

/** A workspace of the test's own, with a web form. */
export async function createForm() {
  const workspace = await createWorkspace();
  const address = await createSampleForm(workspace.data);
  return { ...workspace, address, readLeads: () => readAll(workspace.data.leads) };
}

export function postForm(address, fields) {
  return fetch(address, { method: 'POST', body: new URLSearchParams(fields) });
}

export function postJson(address, body) {
  const headers = { 'content-type': 'application/json' };
  return fetch(address, { method: 'POST', headers, body: JSON.stringify(body) });
}
