import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { webhooksTo } from '../../dev/standIns/client';
import { BLANK_FIELDS } from '../../domain/leadFields/schema';
import { HOUR } from '../../domain/time';
import {
  deleteWebhook,
  readSigningKey,
  resendDeliveries,
  saveWebhook,
  testWebhook,
} from '../../domain/webhooks/calls';
import { hasUnsent } from '../../domain/webhooks/webhook';
import { readAll } from '../../functions/src/core/records';
import { receiveEnquiries } from '../../functions/src/intake/receiveEnquiries';
import { deliveriesIn, webhooksIn } from '../../functions/src/webhooks/collections';
import { retryDeliveries, tryDelivery } from '../../functions/src/webhooks/deliver';
import { eventually } from '../support/eventually';
import {
  callAs,
  createTeam,
  createWorkspace,
  refusal,
  services,
  takeTurnsOn,
} from '../support/server';
import { addTrigger, addWebhook, alertsOf, aWebhook, move } from './automation';

takeTurnsOn('retryDeliveries');

const retryAfter = wait => retryDeliveries(services, Date.now() + wait);

async function withWebhook(values) {
  const workspace = await createWorkspace();
  const webhook = await addWebhook(workspace, values);
  const log = () => readAll(deliveriesIn(workspace.data));
  return {
    ...workspace,
    webhook,
    log,
    posts: () => webhooksTo(webhook.url),
    ask: (call, overrides) => callAs(workspace.admin, call, { webhookId: webhook.id }, overrides),
    firstTry: () => eventually(async () => expect(await log()).toMatchObject([{ tries: 1 }])),
  };
}

/** A lead has moved to Demo, and that stage's webhook has had its first try. */
async function afterFirstTry(reply) {
  const workspace = await withWebhook({ reply });
  await addTrigger(workspace, 'webhook', { webhookId: workspace.webhook.id });
  const lead = await workspace.addLead();
  await move(workspace, lead);
  await workspace.firstTry();
  return { ...workspace, lead };
}

describe('a delivery', () => {
  test('tells of the move once, signed with the key that the Admin is shown', async () => {
    const { lead, posts, ask } = await afterFirstTry();
    const { key } = await ask(readSigningKey);

    expect(
      (await posts()).map(({ body, headers }) => new Webhook(key).verify(body, headers)),
    ).toMatchObject([
      {
        type: 'lead.stage_changed',
        data: { id: lead.id, stage: { name: 'Demo' }, previousStage: { name: 'Contact' } },
      },
    ]);
  });

  test('tells of a new lead, without its notes', async () => {
    const { data, posts, firstTry } = await withWebhook({ onNewLead: true });
    const fields = { ...BLANK_FIELDS, name: 'Meera Joshi' };
    const answers = [{ label: 'Message', value: 'A private remark' }];
    await receiveEnquiries(services, data, [{ id: randomUUID(), origin: 'form', fields, answers }]);
    await firstTry();

    const [{ body }] = await posts();
    expect(JSON.parse(body)).toMatchObject({ type: 'lead.created', data: { name: 'Meera Joshi' } });
    expect(body).not.toContain('private');
  });

  test('for every new lead is not made for a move', async () => {
    const workspace = await withWebhook({ onNewLead: true });
    await move(workspace, await workspace.addLead());

    expect(await workspace.log()).toEqual([]);
  });

  test('that fails goes again with the same id and body, once for runs that overlap', async () => {
    const { posts } = await afterFirstTry('status=503');
    await Promise.all([retryAfter(HOUR), retryAfter(HOUR)]);

    const [{ body, headers }, ...retries] = await posts();
    expect(retries).toMatchObject([{ body, headers: { 'webhook-id': headers['webhook-id'] } }]);
  });

  test('waits for as long as Retry-After asks', async () => {
    const { posts } = await afterFirstTry('status=429&retryAfter=7200');
    await retryAfter(HOUR);
    expect(await posts()).toHaveLength(1);

    await retryAfter(3 * HOUR);
    expect(await posts()).toHaveLength(2);
  });

  test('that is answered 410 switches the webhook off and tells the Admin', async () => {
    const workspace = await afterFirstTry('status=410');
    await move(workspace, await workspace.addLead());

    expect(await workspace.log()).toMatchObject([{ status: 'failed', replyStatus: 410 }]);
    expect(await alertsOf(workspace, workspace.admin)).toEqual(['webhookDisabled']);
  });

  test.each([
    ['webhook', ({ ask }) => ask(deleteWebhook)],
    ['lead', ({ change, admin, lead }) => change(admin, 'deleteLead', { leadId: lead.id })],
  ])('is cancelled once its %s is deleted', async (_, remove) => {
    const workspace = await afterFirstTry('status=500');
    await remove(workspace);
    await retryAfter(HOUR);

    expect(await workspace.log()).toMatchObject([{ status: 'cancelled', tries: 1 }]);
  });
});

describe('a delivery that fails all ten tries', () => {
  let workspace;
  const isMarked = async () =>
    hasUnsent((await readAll(webhooksIn(workspace.data)))[0], Date.now());
  const edit = changes =>
    callAs(workspace.admin, saveWebhook, { ...workspace.webhook, ...changes });
  beforeEach(async () => {
    workspace = await afterFirstTry('status=500');
    for (let tries = 1; tries < 10; tries++) {
      const [{ id, nextTryAt }] = await workspace.log();
      await tryDelivery(services, workspace.data, id, nextTryAt);
    }
  });

  test('alerts the Admin', async () => {
    expect(await alertsOf(workspace, workspace.admin)).toEqual(['webhookFailing']);
  });

  test('marks its webhook until it is resent, edit or no edit', async () => {
    await edit({ name: 'Renamed' });
    expect(await isMarked()).toBe(true);

    await workspace.ask(resendDeliveries);
    expect(await isMarked()).toBe(false);
  });

  test('is resent once to the mended address, with the same id and body', async () => {
    const { url } = aWebhook();
    await edit({ url });
    await workspace.ask(resendDeliveries);
    await workspace.ask(resendDeliveries);
    await retryAfter(0);

    const [{ body, headers }] = await workspace.posts();
    expect(await webhooksTo(url)).toMatchObject([
      { body, headers: { 'webhook-id': headers['webhook-id'] } },
    ]);
  });

  test('is not resent while its webhook is off', async () => {
    await edit({ enabled: false });
    await expect(workspace.ask(resendDeliveries)).rejects.toMatchObject(refusal('webhookOff'));
  });
});

describe('a test', () => {
  test('is posted and logged', async () => {
    const { ask, posts, log } = await withWebhook();

    expect(await ask(testWebhook)).toEqual({ isDelivered: true });
    expect(await posts()).toHaveLength(1);
    expect(await log()).toMatchObject([{ type: 'webhook.test', status: 'delivered' }]);
  });

  test('that gets no reply is logged as failed, and not tried again', async () => {
    const { ask, log } = await withWebhook();
    const outbound = { post: () => Promise.reject(new Error('Timed out')) };

    expect(await ask(testWebhook, { outbound })).toEqual({ isDelivered: false });
    expect(await log()).toMatchObject([{ status: 'failed', replyStatus: null, nextTryAt: null }]);
  });
});

describe('a webhook', () => {
  test('keeps its key when it is edited', async () => {
    const { admin, webhook, ask } = await withWebhook();
    const before = await ask(readSigningKey);
    await callAs(admin, saveWebhook, { ...webhook, name: 'Renamed' });

    expect(await ask(readSigningKey)).toEqual(before);
  });

  test.each([readSigningKey, testWebhook])('refuses $name once it is deleted', async call => {
    const { ask } = await withWebhook();
    await ask(deleteWebhook);

    await expect(ask(call)).rejects.toMatchObject(refusal('webhookGone'));
  });

  test('needs a public HTTPS address', async () => {
    await expect(withWebhook({ url: 'http://hooks.example.com/' })).rejects.toMatchObject(
      refusal('notPublicHttps'),
    );
  });

  test.each([saveWebhook, deleteWebhook, readSigningKey, testWebhook, resendDeliveries])(
    'refuses $name to a Manager',
    async call => {
      const { manager } = await createTeam();

      await expect(
        callAs(manager, call, { ...aWebhook(), webhookId: 'any' }),
      ).rejects.toMatchObject(refusal('notAllowed'));
    },
  );
});
