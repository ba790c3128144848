import { readAll } from '../functions/src/core/records';
import { expect, test } from './support/fixtures';
import { doubleTap } from './support/touch';

test('a double tap does one thing, wherever it lands', async ({ phone, demo, page }) => {
  const [agent] = demo.agents;
  const lead = demo.leads.find(each => each.ownerId === agent.id && each.phone);
  const startedAt = Date.now();
  const twice = (name, apartMs) => doubleTap(page, phone.control(name), apartMs);
  await phone.signIn(agent);

  await test.step('Skip skips one lead', async () => {
    await phone.tap(/^Work through today/);
    await twice('Skip', 200);
    await expect(phone.text(/^Lead 2 of/)).toBeVisible();
    await phone.tap('Back');
  });

  await test.step('a checkbox ticks one task', async () => {
    await phone.openTab('Tasks');
    for (const title of ['First errand', 'Second errand']) {
      await phone.tap('Add task');
      await phone.type('Task', title);
      await phone.tap(/^Due:/);
      await phone.pickDate('2020-04-03T14:30');
      await phone.tap('Save');
    }
    const errands = phone.control(/errand$/, 'checkbox');
    await expect(errands).toHaveCount(2);
    await doubleTap(page, errands.first(), 200);
    await expect(errands).toHaveCount(1);
  });

  await test.step('Log call, Done, Save note and Save each log nothing more', async () => {
    await phone.openTab('Leads');
    await phone.type(/^Search/, lead.phone);
    await phone.tap(new RegExp(`^${lead.name}`));
    await twice('Log call', 150);
    await twice('Done', 200);
    await phone.tap('Add note');
    await phone.type('Note', 'Prefers Sundays');
    await twice('Save note', 150);
    await phone.tap('Edit');
    await phone.type('Name', 'Kiran Rao');
    await twice('Save', 200);
    await expect(page.getByRole('dialog')).toBeHidden();

    const logged = async () =>
      (await readAll(demo.data.activities.where('at', '>', new Date(startedAt)))).map(
        each => each.type,
      );
    await expect.poll(logged).toEqual(['call', 'note']);
  });
});

test.describe('with animations', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('a sheet that the first tap opens rises, and is not closed by the second', async ({
    phone,
    demo,
    page,
  }) => {
    await phone.signIn(demo.admin);
    await phone.openTab('Leads');
    await phone.tap('Add lead');

    await doubleTap(page, phone.control(/^Source:/), 200);

    await expect(phone.control('Referral', 'radio')).toBeInViewport();
  });
});
