import { uniqueEmail } from '../../dev/sample/people';
import { happen as makeHappen } from '../../dev/standIns/outside/client';
import { connectWhatsApp, listWhatsAppTemplates } from '../../domain/integrations/calls';
import { runSequences, withEnrolledLead } from '../automation/automation';
import { callAs, createTeam, createWorkspace, refusal, takeTurnsOn } from '../support/server';
import { connectNumber, secretsOf, templateStep, whatsAppCredentials } from './support';
import { KIRAN } from './whatsAppSteps';

takeTurnsOn('sendDueSteps');

describe('connecting', () => {
  test('shows the number', async () => {
    const number = await connectNumber((await createWorkspace()).admin);
    expect(await number.status()).toMatchObject({ accountName: '+91 55555 00000' });
  });

  test.each([
    ['accessToken', 'badCredentials'],
    ['appSecret', 'badCredentials'],
    ['businessAccountId', 'badCredentials'],
    ['phoneNumberId', 'unknownNumber'],
  ])('with a wrong %s is refused, and stores nothing', async (field, code) => {
    const workspace = await createWorkspace();
    const credentials = { ...(await whatsAppCredentials()), [field]: '123' };

    const attempt = callAs(workspace.admin, connectWhatsApp, credentials);
    await expect(attempt).rejects.toMatchObject(refusal(code));
    expect(await secretsOf(workspace)).toEqual([]);
  });

  test('is for Admins alone', async () => {
    const attempt = callAs(
      (await createTeam()).manager,
      connectWhatsApp,
      await whatsAppCredentials(),
    );
    await expect(attempt).rejects.toMatchObject(refusal('notAllowed'));
  });
});

describe('a number that is not registered with Meta', () => {
  async function connectWith(pin) {
    const workspace = await withEnrolledLead(KIRAN, [templateStep()]);
    const account = uniqueEmail();
    await makeHappen(account, 'unregister', { pin: '123456' });
    await callAs(workspace.admin, connectWhatsApp, {
      ...(await whatsAppCredentials(account)),
      pin,
    });
    return workspace;
  }

  test.each([
    ['', 'needsPin'],
    ['654321', 'wrongPin'],
  ])('is not connected with the PIN “%s”', async (pin, code) => {
    await expect(connectWith(pin)).rejects.toMatchObject(refusal(code));
  });

  test('is registered with its PIN, and then sends', async () => {
    const { events } = await connectWith('123456');
    await runSequences();

    expect(await events()).toContain('stepSent');
  });
});

test('the templates offered are the approved ones, from every page, that need only text', async () => {
  const { admin } = await createWorkspace();
  await connectNumber(admin);

  const { templates } = await callAs(admin, listWhatsAppTemplates, {});
  expect(templates.map(({ name }) => name)).toEqual(['welcome', 'site_visit']);
});
