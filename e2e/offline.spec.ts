import { newActivity } from '../domain/model/timeline';
import { leadUpdate } from '../functions/src/core/workspaceData';
import { expect, test } from './support/fixtures';

const NOTE = 'Do not call before 6 pm';

/** Cuts the last character off some of the preview's stored values. Runs in the page. */
async function damage(keys) {
  const resultOf = request => new Promise(done => (request.onsuccess = () => done(request.result)));
  const database = await resultOf(indexedDB.open('dealdori'));
  const [name] = database.objectStoreNames;
  const rows = database.transaction(name, 'readwrite').objectStore(name);
  for (const key of keys) rows.put((await resultOf(rows.get(key))).slice(0, -1), key);
  await new Promise(done => (rows.transaction.oncomplete = done));
}

test('an Agent reads a note offline, and carries on after damage to the phone’s storage', async ({
  page,
  phone,
  demo,
}) => {
  const [agent] = demo.agents;
  const lead = demo.leads.find(each => each.ownerId === agent.id && each.stageId === 'demo');
  const note = { id: 'note', leadId: lead.id, type: 'note', summary: NOTE, at: Date.now() };
  await demo.data.activities
    .doc(note.id)
    .set(newActivity({ ...note, byMemberId: demo.manager.id }));
  await demo.data.leads.doc(lead.id).update(leadUpdate({}));

  await page.goto('/?alarms=denied');
  await phone.signIn(agent);
  await phone.control('Not now').waitFor();
  await phone.photograph('exact-alarms');
  await phone.tap('Not now');
  await phone.photograph('late-reminders');

  await phone.openTab('Leads');
  await phone.type(/^Search/, 'before 6 pm');
  await expect(phone.text(/before 6 pm/).first()).toBeVisible();
  await page.context().setOffline(true);
  await phone.text(lead.name).last().tap();
  await phone.text(/Last read: Today/).scrollIntoViewIfNeeded();
  await expect(phone.text(NOTE).last()).toBeVisible();
  await phone.photograph('history-offline');

  await phone.tap('Log call');
  await phone.tap('Done');
  await phone.tap('Back');
  await phone.switchToHindi();
  await page.evaluate(damage, [`user/${agent.id}/queue/0`, `user/${agent.id}/leads/0`]);
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/?alarms=denied');

  await expect(page.getByRole('dialog')).toContainText(lead.name);
  await phone.photograph('damaged-storage');
});
