import { writeRecords } from '../../dev/sample/writeRecords';
import { readAll, recordsIn } from '../../functions/src/core/records';
import { admitPost, FLOOD_LIMITS, FLOOD_WINDOW } from '../../functions/src/intake/floodLimit';
import { createWorkspace, services } from '../support/server';
import { createForm, MEERA, postForm } from './posting';

/** Whether each sender's post is let in, when a sender may post twice and everyone three times. */
async function admitEach(data, senders, now = 0) {
  const answers = [];
  const stopped = { ...services, clock: () => now };
  for (const sender of senders)
    answers.push(await admitPost(stopped, data, sender, { sender: 2, workspace: 3 }));
  return answers;
}

test('one sender’s flood does not shut out another sender', async () => {
  const { data } = await createWorkspace();
  expect(await admitEach(data, ['a', 'a', 'a', 'b'])).toEqual([true, true, false, true]);
});

test('a flood from many senders is stopped too', async () => {
  const { data } = await createWorkspace();
  expect(await admitEach(data, ['a', 'b', 'c', 'd'])).toEqual([true, true, true, false]);
});

test('the count starts afresh in the next window', async () => {
  const { data } = await createWorkspace();
  await admitEach(data, ['a', 'a']);
  expect(await admitEach(data, ['a'], FLOOD_WINDOW)).toEqual([true]);
});

test('over the limit, the form answers 429 and keeps the input', async () => {
  const { address, data, readLeads } = await createForm();
  const posts = recordsIn(data.workspace, 'recentPosts');
  await postForm(address, {});
  const [{ sender, expiresAt }] = await readAll(posts);
  // The next window is filled too, in case it begins during the test.
  const flood = Array.from({ length: 2 * FLOOD_LIMITS.sender }, (_, index) => ({
    id: `post-${index}`,
    sender,
    expiresAt: expiresAt + (index % 2) * FLOOD_WINDOW,
  }));
  await writeRecords(posts, flood);

  const reply = await postForm(address, MEERA);

  expect([reply.status, reply.headers.get('retry-after')]).toEqual([429, '600']);
  expect(await reply.text()).toContain(`value="${MEERA.name}"`);
  expect(await readLeads()).toEqual([]);
});
