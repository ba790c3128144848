import { expect, test } from './support/fixtures';

test('a Manager gives a task to an Agent, who finds it behind the bell and ticks it off', async ({
  phone,
  demo,
}) => {
  await phone.signIn(demo.manager);
  await phone.openTab('Tasks');
  await phone.tap('Add task');
  await phone.type('Task', 'Print the new brochures');
  await phone.tap(/^Due:/);
  await phone.pickDate('2020-04-03T14:30');
  await phone.choose('Assign to', 'Priya Nair');
  await phone.photograph('task-form');
  await phone.tap('Save');
  await phone.openTab('Given to others');
  await expect(phone.text('For Priya Nair')).toBeVisible();
  await phone.photograph('tasks-given');
  await phone.openTab('Team');
  await expect(phone.text('Print the new brochures')).toBeVisible();
  await phone.photograph('tasks-team');

  const herInbox = demo.data.notificationsOf(demo.agents[0].id);
  await expect.poll(async () => (await herInbox.get()).size).toBe(1);
  await phone.openTab('Settings');
  await phone.tap('Sign out');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sign out/ })
    .tap();
  await phone.signIn(demo.agents[0]);
  await phone.tap('Notifications, 1 unread');
  await phone.photograph('inbox');
  await phone.tap(/Print the new brochures/);
  await expect(phone.control('Mark as done From Manoj Verma', 'checkbox')).toBeVisible();
  await phone.photograph('task');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.openTab('Tasks');
  await phone.photograph('tasks');
  await phone.tap('Print the new brochures', 'checkbox');

  await expect(phone.text('Done: Print the new brochures')).toBeVisible();
  await expect(phone.control('Print the new brochures', 'checkbox')).toBeHidden();
  await phone.photograph('tasks-undo');
  await phone.openTab('Done');
  await expect(phone.control('Print the new brochures', 'checkbox')).toBeChecked();
  await phone.photograph('tasks-done');
});

test('a test reminder arrives', async ({ phone, demo }) => {
  await phone.signIn(demo.agents[0]);
  await phone.openTab('Settings');
  await phone.tap('Reminders and alerts');
  await phone.photograph('notification-settings');

  await phone.tap('Send a test reminder');

  await expect(phone.control(/Reminders work on this phone/)).toBeVisible();
});
