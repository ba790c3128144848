import type { Enrolment } from '../../../domain/sequences/enrolment';
import { sendAlert } from '../alerts/sendAlert';
import { derivedId } from '../core/ids';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import type { ClaimedStep } from './channel';

/** Tells a lead's owner that its enrolment has failed for good. */
export async function alertOfFailure(
  services: Services,
  data: WorkspaceData,
  { id, enrolledAt, sequenceName }: Enrolment,
  { lead, owner }: Pick<ClaimedStep, 'lead' | 'owner'>,
): Promise<void> {
  if (!owner) return;
  await sendAlert(services, data, owner, {
    id: derivedId('sequenceFailed', id, enrolledAt),
    kind: 'sequenceFailed',
    params: { leadName: lead.name, sequenceName },
    leadId: lead.id,
  });
}
