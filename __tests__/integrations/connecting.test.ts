import { urls } from '../../dev/ports';
import { uniqueEmail } from '../../dev/sample/people';
import {
  beginConsent,
  disconnect,
  listWhatsAppTemplates,
  setMailSync,
  syncNow,
} from '../../domain/integrations/calls';
import { deactivateMember } from '../../domain/members/calls';
import { secretsIn } from '../../functions/src/integrations/connections';
import { callAs, createTeam, refusal, services } from '../support/server';
import { connect, connectionOf, consent, overviewOf, postForm, secretsOf } from './support';

let team;
beforeEach(async () => {
  team = await createTeam();
  await callAs(team.admin, setMailSync, { isOn: true });
});

describe('someone who is passed a consent link', () => {
  test('is told who would get their mailbox, and nothing is connected yet', async () => {
    const { text } = await consent(team.agent, 'gmail');

    expect(text).toMatch(/Sahyadri Realty[^]+Priya Nair[^]+If someone sent you this link/);
    expect(await connectionOf(team.agent, 'gmail')).toBeUndefined();
  });

  test('leaves no token behind by cancelling', async () => {
    await (await consent(team.agent, 'gmail')).confirm('');
    expect(await secretsOf(team)).toEqual([]);
  });

  test('is the only one who can confirm, since the sender lacks the code', async () => {
    const { url, accountIds } = await consent(team.agent, 'gmail');
    await postForm(url.replace(/code=.*/, 'code=guess'), { accountId: accountIds[0] });

    expect(await connectionOf(team.agent, 'gmail')).toBeUndefined();
  });

  test('confirms nothing if the service posts the code for them', async () => {
    const { url, accountIds } = await consent(team.agent, 'gmail');
    const fields = Object.fromEntries(new URL(url).searchParams);
    await postForm(`${urls.functions}/oauth`, { ...fields, accountId: accountIds[0] });

    expect(await connectionOf(team.agent, 'gmail')).toBeUndefined();
  });
});

describe('a consent', () => {
  test('ends on a page that leads back to the app', async () => {
    const page = await (await consent(team.agent, 'gmail')).confirm();
    expect(await page.text()).toContain('href="dealdori://');
  });

  test('survives a reload of its page', async () => {
    const { url, text } = await consent(team.agent, 'gmail');
    expect(await (await fetch(url)).text()).toBe(text);
  });

  test('works once', async () => {
    const { confirm } = await consent(team.agent, 'gmail');
    await confirm();
    expect((await confirm()).status).toBe(404);
  });

  test('expires', async () => {
    const { confirm } = await consent(team.agent, 'gmail');
    const [{ id }] = await secretsOf(team);
    await secretsIn(team.data).doc(id).update({ expiresAt: new Date() });

    expect((await confirm()).status).toBe(404);
  });

  test('that is denied says that nothing was connected', async () => {
    const { text } = await consent(team.agent, 'gmail', uniqueEmail(), { answer: 'deny' });
    expect(text).toContain('Nothing was connected');
  });

  test('with the mail permission unticked connects nothing', async () => {
    const { text } = await consent(team.agent, 'gmail', uniqueEmail(), { scope: '' });
    expect(text).toContain('allow everything that is asked for');
  });

  test('connects nothing if mailbox sync was switched off meanwhile', async () => {
    const { confirm } = await consent(team.agent, 'gmail');
    await callAs(team.admin, setMailSync, { isOn: false });
    await confirm();

    expect(await connectionOf(team.agent, 'gmail')).toBeUndefined();
  });
});

describe('a token is deleted', () => {
  let connectionId;
  beforeEach(async () => {
    connectionId = (await (await connect(team.agent, 'gmail')).status()).id;
  });

  test('on disconnecting', async () => {
    await callAs(team.agent, disconnect, { connectionId });
    expect(await secretsOf(team)).toEqual([]);
  });

  test('when the Admin switches mailbox sync off', async () => {
    await callAs(team.admin, setMailSync, { isOn: false });
    expect(await secretsOf(team)).toEqual([]);
  });

  test('when its member is deactivated', async () => {
    const input = { memberId: team.agent.id, heirIds: [team.admin.id] };
    await callAs(team.admin, deactivateMember, input);
    expect(await secretsOf(team)).toEqual([]);
  });
});

test('a member sees their own connections and no others', async () => {
  await connect(team.admin, 'leadAds');
  await connect(team.otherAgent, 'gmail');
  await connect(team.agent, 'sheets');

  expect(await overviewOf(team.agent)).toMatchObject({
    connections: [{ service: 'sheets' }],
    whatsAppHook: null,
  });
});

test.each([disconnect, syncNow])('$name is refused for a colleague’s mailbox', async call => {
  const { id: connectionId } = await (await connect(team.agent, 'gmail')).status();
  const attempt = callAs(team.manager, call, { connectionId });
  await expect(attempt).rejects.toMatchObject(refusal('notAllowed'));
});

test.each([
  ['connects a Page', beginConsent, { service: 'leadAds' }],
  ['switches mailbox sync', setMailSync, { isOn: false }],
  ['lists templates', listWhatsAppTemplates, {}],
])('only an Admin %s', async (_, call, input) => {
  await expect(callAs(team.manager, call, input)).rejects.toMatchObject(refusal('notAllowed'));
});

test('no mailbox can be connected while mailbox sync is off', async () => {
  await callAs(team.admin, setMailSync, { isOn: false });
  await expect(consent(team.agent, 'outlook')).rejects.toMatchObject(refusal('mailSyncOff'));
});

describe('a deployment with only Microsoft’s keys', () => {
  const { microsoft } = services.outside.apps;
  const overrides = { outside: { ...services.outside, apps: { microsoft } } };

  test('offers only Outlook', async () => {
    expect((await overviewOf(team.admin, overrides)).available).toEqual(['outlook']);
  });

  test('refuses to connect Gmail', async () => {
    const attempt = callAs(team.admin, beginConsent, { service: 'gmail' }, overrides);
    await expect(attempt).rejects.toMatchObject(refusal('noKeys'));
  });
});
