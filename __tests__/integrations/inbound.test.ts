import { writeRecords } from '../../dev/sample/writeRecords';
import { webhooksTo } from '../../dev/standIns/client';
import { disconnect, issueInboundKey } from '../../domain/integrations/calls';
import { readAll, recordsIn } from '../../functions/src/core/records';
import { FLOOD_LIMITS, FLOOD_WINDOW } from '../../functions/src/intake/floodLimit';
import { addWebhook } from '../automation/automation';
import { eventually } from '../support/eventually';
import { callAs, createWorkspace, services } from '../support/server';
import { connectionOf, leadsOf, postForm, secretsOf } from './support';

const ZOYA = { name: 'Zoya Khan', phone: '70345 67890' };

async function withKey() {
  const created = await createWorkspace();
  const { url, key } = await callAs(created.admin, issueInboundKey, {});
  const post = (body, headers = {}) =>
    fetch(url, {
      method: 'POST',
      headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
  return { ...created, url, key, post };
}

let workspace;
beforeEach(async () => {
  workspace = await withKey();
});

test('a post makes a lead and gives its id', async () => {
  const { leadId } = await (await workspace.post({ ...ZOYA, source: '99acres' })).json();

  expect(await leadsOf(workspace)).toMatchObject([
    { id: leadId, phone: '+917034567890', source: '99acres', origin: 'webhook' },
  ]);
});

test('a portal can put the key in the address, and post a form', async () => {
  await postForm(`${workspace.url}/${workspace.key}`, ZOYA);
  expect(await leadsOf(workspace)).toHaveLength(1);
});

test('a post shows as the key’s last use', async () => {
  await workspace.post(ZOYA);
  expect((await connectionOf(workspace.admin, 'inbound')).lastSyncAt).not.toBeNull();
});

test('a post cannot choose the lead’s owner, stage or score', async () => {
  await workspace.post({ ...ZOYA, ownerId: 'me', stageId: 'won', score: 99 });

  expect(await leadsOf(workspace)).toMatchObject([
    { ownerId: workspace.admin.id, stageId: 'contact', score: 0 },
  ]);
});

test('a value that cannot be read is kept in the note', async () => {
  const reply = await (await workspace.post({ ...ZOYA, dealValue: 'flexible' })).json();

  expect(reply.unread).toMatchObject([{ field: 'dealValue' }]);
  expect(await workspace.activitiesOf(reply.leadId)).toMatchObject([
    { summary: 'dealValue: flexible' },
  ]);
});

test('a new lead goes on to a Catch Hook', async () => {
  const { url } = await addWebhook(workspace, { onNewLead: true });
  await workspace.post(ZOYA);

  await eventually(async () => expect((await webhooksTo(url))[0].body).toContain('Zoya Khan'));
});

test('a flood is answered with 429, and when to try again', async () => {
  const windowEnd = (Math.floor(Date.now() / FLOOD_WINDOW) + 1) * FLOOD_WINDOW;
  const posts = recordsIn(workspace.data.workspace, 'recentPosts');
  await workspace.post({});
  const [{ sender }] = await readAll(posts);
  for (const expiresAt of [windowEnd, windowEnd + FLOOD_WINDOW]) {
    const ids = Array.from({ length: FLOOD_LIMITS.sender }, () => posts.doc().id);
    await writeRecords(
      posts,
      ids.map(id => ({ id, sender, expiresAt })),
    );
  }

  const reply = await workspace.post(ZOYA);
  expect([reply.status, reply.headers.get('retry-after')]).toEqual([429, '600']);
});

describe('an idempotency key', () => {
  test('makes a repeated post count once, in a header or in the body', async () => {
    await workspace.post(ZOYA, { 'idempotency-key': 'one' });
    await workspace.post({ ...ZOYA, idempotencyKey: 'one' });

    expect(await readAll(workspace.data.activities)).toHaveLength(1);
  });

  test('is each workspace’s own', async () => {
    const other = await withKey();
    await workspace.post(ZOYA, { 'idempotency-key': 'one' });
    await other.post(ZOYA, { 'idempotency-key': 'one' });

    expect(await leadsOf(other)).toHaveLength(1);
  });
});

describe('the key', () => {
  test('is stored only as a hash', async () => {
    const tokens = services.db.collection('tokens').where('workspaceId', '==', workspace.data.id);
    const kept = [
      (await tokens.get()).docs.map(token => [token.id, token.data()]),
      await connectionOf(workspace.admin, 'inbound'),
      await secretsOf(workspace),
    ];
    expect(JSON.stringify(kept)).not.toContain(workspace.key);
  });

  test('stops working when it is revoked', async () => {
    await callAs(workspace.admin, disconnect, { connectionId: 'inbound' });
    expect((await workspace.post(ZOYA)).status).toBe(401);
  });

  test('stops working when another is made', async () => {
    await callAs(workspace.admin, issueInboundKey, {});
    expect((await workspace.post(ZOYA)).status).toBe(401);
  });
});

test.each([
  ['an empty body', {}, {}, 400],
  ['no way to reach the lead', { name: 'Zoya', phone: '12' }, {}, 400],
  ['no key', ZOYA, { authorization: '' }, 401],
  ['over 64 KB', { ...ZOYA, padding: 'x'.repeat(70_000) }, {}, 413],
  ['plain text', ZOYA, { 'content-type': 'text/plain' }, 415],
])('a post with %s is refused', async (_, body, headers, status) => {
  expect((await workspace.post(body, headers)).status).toBe(status);
  expect(await leadsOf(workspace)).toEqual([]);
});
