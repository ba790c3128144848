import { createSampleForm } from '../../dev/sample/demoIntake';
import { writeRecords } from '../../dev/sample/writeRecords';
import { webhooksTo } from '../../dev/standIns/client';
import { createAddress, deleteAddress, replaceKey } from '../../domain/portals/calls';
import { readAll, recordsIn } from '../../functions/src/core/records';
import { FLOOD_LIMITS, FLOOD_WINDOW } from '../../functions/src/intake/floodLimit';
import { addWebhook } from '../automation/automation';
import { postForm, postJson } from '../intake/posting';
import { eventually } from '../support/eventually';
import { callAs, createTeam, createWorkspace, refusal, services } from '../support/server';
import { addAddress, addressesOf, addFirstKey } from './support';

const ZOYA = { name: 'Zoya Khan', phone: '70345 67890' };

const leadsOf = ({ data }) => readAll(data.leads);

async function withKey() {
  const created = await createWorkspace();
  const { id, url, key } = await addAddress(created);
  const post = (body, headers = {}) =>
    fetch(url.replace(`/${key}`, ''), {
      method: 'POST',
      headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
  return { ...created, id, url, key, post };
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
  await postForm(workspace.url, ZOYA);
  expect(await leadsOf(workspace)).toHaveLength(1);
});

test('an address shows its last lead and its last refusal', async () => {
  await workspace.post(ZOYA);
  await workspace.post({ name: 'Zoya' });

  expect(await addressesOf(workspace)).toMatchObject([
    { lastLeadAt: expect.any(Number), lastRefusal: 'badFields', lastRefusalAt: expect.any(Number) },
  ]);
});

test('a portal’s lead has its address’s source, whatever the portal calls it', async () => {
  const { url } = await addAddress(workspace, { kind: 'managed', source: 'MagicBricks' });

  await postJson(url, { ...ZOYA, source: 'app' });

  expect(await leadsOf(workspace)).toMatchObject([{ source: 'MagicBricks' }]);
});

test('a lead with no name is named by its phone', async () => {
  await workspace.post({ mobile: ZOYA.phone });

  expect(await leadsOf(workspace)).toMatchObject([{ name: '+917034567890' }]);
});

test('a very long message is on the timeline to its last word', async () => {
  await workspace.post({ ...ZOYA, message: `${'Need boxes. '.repeat(900)}Ring Sunday` });

  expect(JSON.stringify(await readAll(workspace.data.activities))).toContain('Sunday');
});

describe('a portal’s own request', () => {
  test('from JustDial is a GET, and is answered in its word', async () => {
    const reply = await fetch(
      `${workspace.url}?leadid=1&leadtype=category&name=Zoya&mobile=7034567890`,
    );

    expect([await reply.text(), await leadsOf(workspace)]).toMatchObject([
      'RECEIVED',
      [{ name: 'Zoya' }],
    ]);
  });

  test('from Google Ads counts once, though it comes twice', async () => {
    const lead = {
      lead_id: '1',
      user_column_data: [{ column_id: 'EMAIL', string_value: 'z@example.in' }],
    };

    await Promise.all([workspace.post(lead), workspace.post(lead)]);

    expect(await readAll(workspace.data.activities)).toHaveLength(1);
  });

  test('from IndiaMART gets 200 even if nobody can be reached, so that its push stays on', async () => {
    const reply = await workspace.post({ CODE: 200, RESPONSE: { UNIQUE_QUERY_ID: '1' } });

    expect([reply.status, (await reply.json()).ok]).toEqual([200, false]);
  });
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
    { summary: 'Budget: flexible' },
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

  test('is each address’s own', async () => {
    const other = await addAddress(workspace);
    await workspace.post({ ...ZOYA, idempotencyKey: 1042 });
    await postJson(other.url, { ...ZOYA, idempotencyKey: 1042 });

    expect(await readAll(workspace.data.activities)).toHaveLength(2);
  });
});

describe('the key', () => {
  test('is stored only as a hash', async () => {
    const tokens = services.db.collection('tokens').where('workspaceId', '==', workspace.data.id);
    const kept = [
      (await tokens.get()).docs.map(token => [token.id, token.data()]),
      await addressesOf(workspace),
    ];
    expect(JSON.stringify(kept)).not.toContain(workspace.key);
  });

  test('stops working when its address is deleted', async () => {
    await callAs(workspace.admin, deleteAddress, { id: workspace.id });
    expect((await workspace.post(ZOYA)).status).toBe(401);
  });

  test('that format 1 issued still works, and is listed as an address', async () => {
    const key = await addFirstKey(workspace);

    await workspace.post(ZOYA, { authorization: `Bearer ${key}` });

    expect(await leadsOf(workspace)).toMatchObject([{ source: 'Webhook' }]);
    expect(await addressesOf(workspace)).toContainEqual(
      expect.objectContaining({ keyEnd: key.slice(-4) }),
    );
  });

  test('cannot be the web form’s public token', async () => {
    const token = (await createSampleForm(workspace.data)).split('/').pop();

    expect((await workspace.post(ZOYA, { authorization: `Bearer ${token}` })).status).toBe(401);
  });

  test('is made only by an Admin', async () => {
    const { manager } = await createTeam();
    const settings = { id: 'mine', kind: 'zapier', name: 'Mine', source: 'Mine' };

    await expect(callAs(manager, createAddress, settings)).rejects.toMatchObject(
      refusal('notAllowed'),
    );
  });

  test('stops working when another is made', async () => {
    await callAs(workspace.admin, replaceKey, { id: workspace.id });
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
