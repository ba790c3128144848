import { eventually } from '../support/eventually';
import { openLead } from '../support/leadScreens';
import { createWorkspace } from '../support/server';

/** Opens the app on a lead with a phone and an email, as its owner. */
export async function openKiran(values = {}) {
  const { admin, addLead, activitiesOf, readLead } = await createWorkspace();
  const lead = await addLead({ phone: '+919876543210', email: 'kiran@example.com', ...values });
  return {
    phone: await openLead(admin),
    expectOnServer: activities =>
      eventually(async () => expect(await activitiesOf(lead.id)).toMatchObject(activities)),
    expectLeadOnServer: fields =>
      eventually(async () => expect(await readLead(lead.id)).toMatchObject(fields)),
  };
}
