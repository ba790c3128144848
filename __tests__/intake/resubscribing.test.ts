import { uniqueEmail } from '../../dev/sample/people';
import { DAY } from '../../domain/time';
import { optOutsIn } from '../../functions/src/sequences/addressLists';
import { askToResubscribe } from '../../functions/src/sequences/optIns';
import { recordOptOut } from '../../functions/src/sequences/optOuts';
import {
  RESUBSCRIBE_DAYS,
  resubscribeUrlFor,
  unsubscribeUrlFor,
} from '../../functions/src/sequences/unsubscribeLink';
import { queuedMailTo, unprove } from '../automation/automation';
import { services } from '../support/server';
import { createForm, MEERA, postForm } from './posting';

const PHONE = '+919876543210';

/** A form, and a lead with a phone and an email that has not opted out yet. */
async function withLead(email = uniqueEmail()) {
  const form = await createForm();
  const lead = await form.addLead({ phone: PHONE, email });
  const consent = () => postForm(form.address, { ...MEERA, email, consent: 'yes' });
  return {
    ...form,
    lead,
    email,
    consent,
    optOut: contact => recordOptOut(services, form.data, { phone: null, email: null, ...contact }),
    optedOut: async () => [...(await optOutsIn(form.data).among([PHONE, email]))],
    async getLink() {
      await consent();
      return /http\S+/.exec((await queuedMailTo(email, 1))[0].text)[0];
    },
  };
}

const confirm = link => fetch(link, { method: 'POST' });

describe('consent on the form for an email that opted out', () => {
  let meera;
  beforeEach(async () => {
    meera = await withLead();
    await meera.optOut(meera.lead);
  });
  const askWith = overrides =>
    askToResubscribe({ ...services, ...overrides }, meera.data, meera.email, 'en');

  test('lifts nothing by itself', async () => {
    await meera.consent();
    expect(await meera.optedOut()).toEqual([PHONE, meera.email]);
  });

  test('gets the same reply as anyone else’s', async () => {
    const stranger = await withLead();
    expect(await (await meera.consent()).text()).toBe(await (await stranger.consent()).text());
  });

  test('sends one mail, however often it is posted', async () => {
    await Promise.all([meera.consent(), meera.consent()]);
    expect(await queuedMailTo(meera.email, 1)).toHaveLength(1);
  });

  test('sends another a day later', async () => {
    await meera.consent();
    await askWith({ clock: () => Date.now() + DAY });

    expect(await queuedMailTo(meera.email, 2)).toHaveLength(2);
  });

  test('sends none over the workspace’s daily cap', async () => {
    await askWith({ settings: { ...services.settings, dailyMailCap: 0 } });
    expect(await queuedMailTo(meera.email)).toEqual([]);
  });

  test('sends none until an Admin has proved their address', async () => {
    await unprove(meera.admin);
    await meera.consent();

    expect(await queuedMailTo(meera.email)).toEqual([]);
  });
});

test('an email that has not opted out is sent nothing', async () => {
  const { consent, email } = await withLead();
  await consent();

  expect(await queuedMailTo(email)).toEqual([]);
});

test('an enquiry is taken though its confirmation mail fails', async () => {
  const { consent, optOut, lead, readLead } = await withLead(`defer-${uniqueEmail()}`);
  await optOut(lead);

  expect((await consent()).status).toBe(200);
  expect((await readLead(lead.id)).consentAt).not.toBeNull();
});

describe('the mailed link', () => {
  let meera;
  beforeEach(async () => {
    meera = await withLead();
  });

  test('only asks when it is opened', async () => {
    await meera.optOut({ email: meera.email });

    expect(await (await fetch(await meera.getLink())).text()).toContain('Get messages again?');
    expect(await meera.optedOut()).toEqual([meera.email]);
  });

  test('lifts the email, and the phone that opted out together with it', async () => {
    await meera.optOut(meera.lead);
    await confirm(await meera.getLink());

    expect(await meera.optedOut()).toEqual([]);
    expect(await meera.readLeads()).toMatchObject([{ optedOutAt: null }]);
  });

  test('does not lift a phone that was only typed beside the email', async () => {
    await meera.optOut({ phone: PHONE });
    await meera.optOut({ email: meera.email });
    await confirm(await meera.getLink());

    expect(await meera.optedOut()).toEqual([PHONE]);
    expect(await meera.readLeads()).toMatchObject([{ optedOutAt: expect.any(Number) }]);
  });

  test('does not lift a phone that had already opted out by itself', async () => {
    await meera.optOut({ phone: PHONE });
    await meera.optOut(meera.lead);
    await confirm(await meera.getLink());

    expect(await meera.optedOut()).toEqual([PHONE]);
  });

  test('does not work against a later opt-out', async () => {
    await meera.optOut(meera.lead);
    const link = await meera.getLink();
    await meera.optOut({ email: meera.email });

    expect((await confirm(link)).status).toBe(404);
    expect(await meera.optedOut()).toEqual([PHONE, meera.email]);
  });

  test('expires', async () => {
    const longAgo = { ...services, clock: () => Date.now() - (RESUBSCRIBE_DAYS + 1) * DAY };
    const link = resubscribeUrlFor(longAgo, meera.data.id, meera.email, 'en');

    expect((await confirm(link)).status).toBe(404);
  });

  test('cannot be made from an unsubscribe link', async () => {
    const link = unsubscribeUrlFor(services, meera.data.id, meera.email, 'en');
    expect((await confirm(link.replace('unsubscribe', 'resubscribe'))).status).toBe(404);
  });
});
