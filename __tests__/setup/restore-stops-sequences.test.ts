import { restoreLead } from '../../domain/setup/calls';
import { withEnrolledLead } from '../automation/automation';
import { callAs, takeTurnsOn } from '../support/server';

takeTurnsOn('sendDueSteps');

test('a lead deleted and restored between two steps does not resume its sequence', async () => {
  const { admin, lead, change, enrolment } = await withEnrolledLead();
  await change(admin, 'deleteLead', { leadId: lead.id });

  await callAs(admin, restoreLead, { leadId: lead.id });

  expect(await enrolment()).toMatchObject({ status: 'stopped', stopReason: 'deleted' });
});
