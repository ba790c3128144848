import { randomUUID } from 'node:crypto';
import { Firestore } from 'firebase-admin/firestore';
import { HOUR } from '../../domain/time';
import { upgradeStoredLeads } from '../../functions/src/upgrade/upgradeStoredLeads';
import { createFormatOneTeam } from '../support/formatOne';
import { services } from '../support/server';

const LEADS = 210;

// The job goes through every workspace, so it gets a database of its own.
const db = new Firestore({ projectId: `demo-${randomUUID()}` });
afterAll(() => db.terminate());

test('the job carries on from where it ran out of time', async () => {
  const { data } = await createFormatOneTeam();
  const stored = (await data.workspace.collection('leads').doc('won').get()).data();
  const leads = db.collection('workspaces/ours/leads');
  const batch = db.batch();
  for (let index = 0; index < LEADS; index++) batch.set(leads.doc(), stored);
  await batch.commit();
  const credited = async () => (await leads.where('wonById', '!=', null).get()).size;

  await upgradeStoredLeads({ ...services, db }, Date.now() - HOUR);
  const afterOneRun = await credited();
  await upgradeStoredLeads({ ...services, db }, Date.now() - HOUR);

  expect([afterOneRun, await credited()]).toEqual([200, LEADS]);
});
