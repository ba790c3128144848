import { expect, test } from './support/fixtures';

test('an Admin connects IndiaMART, and sees its last lead and its last refusal', async ({
  phone,
  demo,
  request,
}) => {
  await phone.signIn(demo.admin);
  await phone.openTab('Settings');
  await phone.tap(/^Integrations/);
  await phone.tap(/^Get leads from portals/);
  await expect(phone.text('No portals yet')).toBeVisible();
  await phone.photograph('portals-empty');
  await phone.tap('Add a portal');
  await phone.photograph('portal-form');
  await phone.tap('Make its address');
  const url = await phone.text(/\/inbound\//).innerText();
  await phone.photograph('portal-steps');
  await phone.tap('Done');

  const push = RESPONSE => request.post(url, { data: { CODE: 200, RESPONSE } });
  await push({ UNIQUE_QUERY_ID: '1', SENDER_NAME: 'Dhaval', SENDER_MOBILE: '+91-9876500601' });
  await push({ UNIQUE_QUERY_ID: '2', SENDER_NAME: 'IndiaMART Buyer' });

  await expect(phone.text(/^Last lead: Today/)).toBeVisible();
  await expect(phone.text(/It had no valid phone or email/)).toBeVisible();
  await phone.photograph('portals');
});
