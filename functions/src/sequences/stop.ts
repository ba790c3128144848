import { ended, type Enrolment, type StopReason } from '../../../domain/sequences/enrolment';
import { readAll } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { changeEnrolments, entryAbout, type EnrolmentChange } from './changeEnrolments';
import { activeEnrolments } from './collections';

/**
 * Stops every sequence that a lead is in. News of a move or a reply can come
 * late, so with `causeAt` an enrolment that began after the cause goes on.
 */
export async function stopEnrolments(
  services: Services,
  data: WorkspaceData,
  leadId: string,
  reason: StopReason,
  causeAt = Infinity,
): Promise<void> {
  const active = await readAll(activeEnrolments(data, 'leadId', leadId));
  await changeEnrolments(data, active, enrolment =>
    enrolment.status === 'active' && enrolment.enrolledAt <= causeAt
      ? stopping(enrolment, reason, services.clock())
      : null,
  );
}

export function stopping(
  enrolment: Enrolment,
  reason: StopReason,
  now: number,
  byMemberId: string | null = null,
): EnrolmentChange {
  return {
    enrolment: ended(enrolment, 'stopped', reason),
    entries: [{ ...entryAbout(enrolment, 'sequenceStopped', now), byMemberId }],
  };
}
