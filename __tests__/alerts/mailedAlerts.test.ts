import { mailTo } from '../../dev/standIns/client';
import { sendAlert } from '../../functions/src/alerts/sendAlert';
import { createWorkspace, services } from '../support/server';

async function mailAbout(kind, { emailVerified }) {
  const { data, admin } = await createWorkspace();
  await services.auth.updateUser(admin.id, { emailVerified });
  const params = { leadName: 'Kiran Rao', source: 'Website' };
  await sendAlert(services, data, admin, { id: 'alert', leadId: 'lead', kind, params });
  const [{ subject, text }] = await mailTo(admin.email);
  return `${subject}\n${text}`;
}

describe.each(['newLead', 'repeatEnquiry'])('the mail of a %s alert', kind => {
  test('names the lead', async () => {
    expect(await mailAbout(kind, { emailVerified: true })).toContain('Kiran Rao');
  });

  test('does not name it to an address that was never proved', async () => {
    expect(await mailAbout(kind, { emailVerified: false })).not.toContain('Kiran Rao');
  });
});
