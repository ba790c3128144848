import { uniqueEmail } from '../../dev/sample/people';
import { mailTo } from '../../dev/standIns/client';
import { BLANK_FIELDS } from '../../domain/leadFields/schema';
import { checkOptOut, optOutLead } from '../../domain/sequences/calls';
import { DAY } from '../../domain/time';
import { leadUpdate } from '../../functions/src/core/workspaceData';
import { optOutsIn } from '../../functions/src/sequences/addressLists';
import { resubscribe } from '../../functions/src/sequences/optIns';
import { recordOptOut } from '../../functions/src/sequences/optOuts';
import { eventually } from '../support/eventually';
import { callAs, refusal, services, takeTurnsOn } from '../support/server';
import { enrol, enrolAgain, runSequences, subjectsTo, withEnrolledLead } from './automation';

takeTurnsOn('sendDueSteps');

const PHONE = '+919876543210';

describe('the unsubscribe link', () => {
  async function withMailedLead() {
    const enrolled = await withEnrolledLead();
    await runSequences();
    const [mail] = await mailTo(enrolled.lead.email);
    return { ...enrolled, mail, link: /<(.+)>/.exec(mail.headers['list-unsubscribe'])[1] };
  }

  function oneClick(link, body = new URLSearchParams()) {
    body.set('List-Unsubscribe', 'One-Click');
    return fetch(link, { method: 'POST', body, redirect: 'error' });
  }

  test('is in the text of every mail, and is offered for one click', async () => {
    const { mail, link } = await withMailedLead();

    expect(mail.text).toContain(link);
    expect(mail.headers['list-unsubscribe-post']).toContain('List-Unsubscribe=One-Click');
  });

  test('only asks when it is opened', async () => {
    const { link, enrolment } = await withMailedLead();

    expect(await (await fetch(link)).text()).toContain('Sahyadri Realty will stop');
    expect(await enrolment()).toMatchObject({ status: 'active' });
  });

  test.each([
    ['URL-encoded', URLSearchParams],
    ['multipart', FormData],
  ])('stops the mail when it is posted to, %s', async (_, Body) => {
    const { link, lead, readLead } = await withMailedLead();
    expect((await oneClick(link, new Body())).status).toBe(200);
    await runSequences(3 * DAY);

    expect(await subjectsTo(lead)).toEqual(['First']);
    expect((await readLead(lead.id)).optedOutAt).not.toBeNull();
  });

  test('is logged once, however often it is used', async () => {
    const { link, events } = await withMailedLead();
    await oneClick(link);
    await oneClick(link);

    expect(await events()).toEqual(['enrolled', 'optedOut', 'sequenceStopped', 'stepSent']);
  });

  test('does nothing once it has been altered', async () => {
    const { link, enrolment } = await withMailedLead();

    expect((await oneClick(link.replace(/.\?/, '?'))).status).toBe(404);
    expect(await enrolment()).toMatchObject({ status: 'active' });
  });
});

describe('an opt-out', () => {
  async function withOptedOutLead() {
    const enrolled = await withEnrolledLead({ phone: PHONE });
    await callAs(enrolled.admin, optOutLead, { leadId: enrolled.lead.id });
    return enrolled;
  }

  test('that a member records stops the sequence', async () => {
    const { enrolment } = await withOptedOutLead();

    expect(await enrolment()).toMatchObject({ status: 'stopped', stopReason: 'optedOut' });
  });

  test.each([optOutLead, checkOptOut])(
    'is closed to $name by a member who does not see the lead',
    async call => {
      const { addMember, lead } = await withEnrolledLead();

      await expect(
        callAs(await addMember('Rohan'), call, { leadId: lead.id }),
      ).rejects.toMatchObject(refusal('notAllowed'));
    },
  );

  test('needs an address', async () => {
    const { admin, lead } = await withEnrolledLead({ email: null });

    await expect(callAs(admin, optOutLead, { leadId: lead.id })).rejects.toMatchObject(
      refusal('noAddress'),
    );
  });

  test('keeps a later lead with that address out of sequences', async () => {
    const { admin, sequence, lead, addLead } = await withOptedOutLead();

    expect(await enrol(admin, sequence, await addLead({ email: lead.email }))).toEqual([
      'optedOut',
    ]);
  });

  test('keeps out a lead that has that phone as its second', async () => {
    const { admin, sequence, addLead } = await withOptedOutLead();
    const other = await addLead({ phone: '+919876500000', secondPhone: PHONE });

    expect(await enrol(admin, sequence, other)).toEqual(['optedOut']);
  });

  test('is copied onto a lead that is added later with that address', async () => {
    const { admin, change, readLead } = await withOptedOutLead();
    const fields = { ...BLANK_FIELDS, name: 'Kiran again', phone: PHONE };
    await change(admin, 'createLead', {
      leadId: 'again',
      fields,
      stageId: 'contact',
      ownerId: admin.id,
    });

    await eventually(async () => expect((await readLead('again')).optedOutAt).not.toBeNull());
  });

  test('stops the mail of an enrolled lead that is given that address', async () => {
    const { data, lead } = await withEnrolledLead();
    const email = uniqueEmail();
    await recordOptOut(services, data, { email, phone: null });
    await data.leads.doc(lead.id).update(leadUpdate({ email }));
    await runSequences();

    expect(await mailTo(email)).toEqual([]);
  });

  test.each([1, 35])('is found among many leads, when the workspace has %i', async count => {
    const { data, admin, sequence, addLeads } = await withEnrolledLead();
    const leads = await addLeads(Array.from({ length: 40 }, () => ({ email: uniqueEmail() })));
    const entries = leads.slice(0, count).map(({ email }) => optOutsIn(data).entryOf(email));
    await Promise.all(entries.map(entry => entry.set({ at: 1, emailId: null })));

    expect(await enrol(admin, sequence, ...leads)).toEqual(Array(count).fill('optedOut'));
  });

  test('does not reach into another workspace', async () => {
    const { lead } = await withOptedOutLead();
    await withEnrolledLead({ email: lead.email });
    await runSequences();

    expect(await subjectsTo(lead)).toEqual(['First']);
  });

  test('is lifted by the person’s own consent', async () => {
    const { data, admin, sequence, lead, events } = await withOptedOutLead();
    await resubscribe(services, data, lead.email, Date.now());

    expect(await events()).toContain('optedIn');
    expect(await enrolAgain(admin, sequence, lead)).toEqual({ refused: [] });
  });
});
