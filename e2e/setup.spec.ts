import { expect, test } from './support/fixtures';

test.beforeEach(async ({ phone, demo }) => {
  await phone.signIn(demo.admin);
  await phone.openTab('Settings');
});

test('an Admin adds a stage, moves it up and deletes another into it', async ({ phone }) => {
  await phone.tap('Stages');
  await phone.tap('Add stage');
  await phone.type('Stage name', 'Site visit');
  await phone.photograph('stage-form');
  await phone.tap('Save');
  await phone.tap('Move Site visit up');
  await phone.tap('Remove Demo');
  await phone.tap('Site visit');
  await phone.photograph('stage-delete');
  await phone.tap('Delete stage');

  await expect(phone.control(/Open deals$/)).toContainText([
    'Contact',
    'Site visit',
    'Negotiation',
  ]);
  await expect(phone.text('Demo')).toBeHidden();
  await phone.photograph('stages');
});

test('renaming a source carries its assignment rule along', async ({ phone }) => {
  await phone.tap('Assignment rules');
  await phone.tap('Add rule');
  await phone.choose('Match leads by', 'Source');
  await phone.tap(/^Source:/);
  await phone.tap('Walk-in', 'checkbox');
  await phone.tap('Done');
  await phone.tap(/^Give them to/);
  await phone.tap(/Priya Nair/, 'checkbox');
  await phone.tap(/Sana Qureshi/, 'checkbox');
  await phone.tap('Done');
  await phone.photograph('rule-form');
  await phone.tap('Save');
  await expect(phone.text('Source is Walk-in')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Sources');
  await phone.photograph('sources');
  await phone.tap('Walk-in');
  await phone.photograph('source-form');
  await phone.type('Source name', 'Site office');
  await phone.tap('Save');
  await expect(phone.control('Site office')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Assignment rules');

  await expect(phone.text('Source is Site office')).toBeVisible();
  await phone.photograph('rules');
});

test('an Admin adds a choice field, removes it and brings it back', async ({ phone }) => {
  await phone.tap('Custom fields');
  await phone.tap('Add field');
  await phone.type('Field name', 'Flat size');
  await phone.tap('Date', 'tab');
  await phone.tap(/^Remind the owner/, 'switch');
  await phone.photograph('date-field-form');
  await phone.tap('Choice', 'tab');
  await phone.type('Choice 1', '2 BHK');
  await phone.tap('Add choice');
  await phone.type('Choice 2', '3 BHK');
  await phone.photograph('custom-field-form');
  await phone.tap('Save');
  await phone.tap('Remove Flat size');
  await phone.tap('Remove field');
  await phone.tap('Bring back Flat size');

  await expect(phone.control('Remove Flat size')).toBeVisible();
  await phone.photograph('custom-fields');
});

test('an Admin restores a deleted lead, after hearing of its twin', async ({ phone, demo }) => {
  const [lead, twin] = demo.leads;
  await demo.data.leads.doc(lead.id).update({ deletedAt: new Date(), phone: twin.phone });
  await phone.tap('Deleted leads');
  await phone.photograph('deleted-leads');
  await phone.tap(`Restore ${lead.name}`);
  await phone.tap('Restore lead');
  await expect(phone.text(/has the same phone or email/)).toBeVisible();
  await phone.photograph('restore-lead');
  await phone.tap('Restore anyway');

  await expect(phone.text('No deleted leads')).toBeVisible();
});
