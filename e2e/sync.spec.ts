import { randomUUID } from 'node:crypto';
import { createSampleWorkspace } from '../dev/sample/people';
import { writeRecords } from '../dev/sample/writeRecords';
import { aLead } from '../__tests__/support/samples';
import { readOne } from '../functions/src/core/records';
import { leadUpdate } from '../functions/src/core/workspaceData';
import { expect, test } from './support/fixtures';
import { Handset } from './support/Handset';
import { paceTaps } from './support/pace';

test('work done offline that cannot be saved is shown, with what, when and why', async ({
  phone,
  services,
  context,
}) => {
  const { data, admin } = await createSampleWorkspace(services, 'Sahyadri Realty', {
    displayName: 'Asha Deshpande',
  });
  const [kiran, meera] = ['Kiran Rao', 'Meera Iyer'].map(name =>
    aLead({ id: randomUUID(), name, ownerId: admin.id }),
  );
  await writeRecords(data.leads, [kiran, meera]);
  await phone.signIn(admin);
  await phone.openTab('Leads');
  await phone.tap(/^Kiran Rao/);

  await context.setOffline(true);
  await phone.tap('Add note');
  await phone.type('Note', 'Wants to see the 2 BHK on Sunday');
  await phone.tap('Save note');
  await phone.tap('Back');
  await phone.tap(/^Meera Iyer/);
  await phone.tap('More');
  await phone.tap('Delete lead');
  await phone.tap('Delete');
  await phone.tap('Offline · 2 changes waiting');
  await phone.photograph('sync-waiting');

  await data.leads.doc(kiran.id).update(leadUpdate({ deletedAt: Date.now() }));
  await data.leads.doc(meera.id).update(leadUpdate({ stageId: 'negotiation', dealValue: 4500000 }));
  await context.setOffline(false);

  await expect(phone.text('Not everything is saved')).toBeVisible();
  await expect(phone.text('Note not saved')).toBeVisible();
  await expect(phone.text('Lead not deleted')).toBeVisible();
  await expect(phone.text('Now: Negotiation')).toBeVisible();
  await phone.photograph('sync-problems');

  await phone.tap('Back');
  await phone.switchToHindi();
  await phone.tap(/सेव नहीं हुआ · /);
  await expect(phone.text('लीड नहीं हटाई गई')).toBeVisible();
  await phone.photograph('sync-problems-hindi');
});

test('a form that was open while the member’s other phone saved still has the last word', async ({
  phone,
  services,
  browser,
}) => {
  const { data, admin } = await createSampleWorkspace(services, 'Sahyadri Realty', {
    displayName: 'Asha Deshpande',
  });
  const lead = aLead({ id: randomUUID(), name: 'Kiran Rao', ownerId: admin.id });
  await writeRecords(data.leads, [lead]);
  const tablet = new Handset(await browser.newPage());
  await paceTaps(tablet.page.context());
  await tablet.page.goto('/');
  for (const device of [phone, tablet]) {
    await device.signIn(admin);
    await device.openTab('Leads');
    await device.tap(/^Kiran Rao/);
    await device.tap('Edit');
  }

  await tablet.type('Name', 'Kiran Roy');
  await tablet.tap('Save');
  await expect(phone.page.getByText('Kiran Roy').first()).toBeAttached();
  await tablet.page.close();
  await phone.type('Name', 'Kiran S Rao');
  await phone.tap('Save');

  await phone.tap(/changed elsewhere/i);
  await expect(phone.text('Kept: Kiran S Rao')).toBeVisible();
  await expect(phone.text('From your other phone: Kiran Roy')).toBeVisible();
  expect((await readOne(data.leads.doc(lead.id))).name).toBe('Kiran S Rao');
  await phone.photograph('sync-two-phones');
});
