import { formAddress, startingSettings } from '../../domain/webForm/webForm';
import { readAll, readOne } from '../../functions/src/core/records';
import type { WorkspaceData } from '../../functions/src/core/workspaceData';
import { formOf, saveForm } from '../../functions/src/webForm/forms';
import { urls } from '../ports';
import { DEMO_PEOPLE } from './demoWorkspace';

/** Makes a workspace's web form, and returns its address. */
export async function createSampleForm(data: WorkspaceData): Promise<string> {
  const form = await saveForm(data, startingSettings('en'));
  return formAddress(urls.functions, form);
}

export async function sendPuneTo(data: WorkspaceData, members: { id: string }[]): Promise<void> {
  await data.rules.doc('pune').set({
    id: 'pune',
    order: 0,
    conditions: [{ field: 'city', values: ['Pune'] }],
    assigneeIds: members.map(member => member.id),
    roundRobinIndex: 0,
  });
}

/** The address of the demo's form. The first run makes it, and a rule that sends Pune to Priya. */
export async function ensureDemoIntake(data: WorkspaceData): Promise<string> {
  const form = await readOne(formOf(data));
  if (form) return formAddress(urls.functions, form);
  await sendPuneTo(data, await readAll(data.members.where('email', '==', DEMO_PEOPLE[2].email)));
  return createSampleForm(data);
}
