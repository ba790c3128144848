import type { Alert } from '../../../domain/alerts/alert';
import { byId } from '../../../domain/lists';
import { DAY, HOUR } from '../../../domain/time';
import { alertAdmins, sendAlert } from '../alerts/sendAlert';
import { derivedId } from '../core/ids';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import type { ClaimedStep, StepResult } from './channel';

export interface Attempt {
  claimed: ClaimedStep;
  result: StepResult;
}

type Failed = Pick<ClaimedStep, 'enrolment' | 'lead' | 'owner'>;

/** Tells each owner that a sequence has failed. Leads that fail together make one alert an hour. */
export async function alertOfFailures(
  services: Services,
  data: WorkspaceData,
  failures: Failed[],
  now: number,
): Promise<void> {
  const groupOf = ({ enrolment, lead }: Failed) => `${enrolment.sequenceId} ${lead.ownerId}`;
  const oneOfEach = new Map(failures.map(failed => [groupOf(failed), failed]));

  for (const [group, { enrolment, lead, owner }] of oneOfEach) {
    if (!owner) continue;
    const hasMore = failures.filter(failed => groupOf(failed) === group).length > 1;
    const cause = hasMore ? [group, Math.floor(now / HOUR)] : [enrolment.id, now];
    await sendAlert(services, data, owner, {
      id: derivedId('sequenceFailed', ...cause),
      kind: 'sequenceFailed',
      params: { leadName: lead.name, sequenceName: enrolment.sequenceName, hasMore },
      leadId: lead.id,
    });
  }
}

/** Tells the Admins, once a day, of steps that will wait until someone acts. */
export async function alertOfHolds(
  services: Services,
  data: WorkspaceData,
  attempts: Attempt[],
  now: number,
): Promise<void> {
  const alerts = attempts.flatMap(attempt => alertOfHold(attempt, Math.floor(now / DAY)) ?? []);
  for (const alert of byId(alerts).values()) await alertAdmins(services, data, alert);
}

/** A WhatsApp number that is down raises its own alert, as any connection does. */
function alertOfHold({ claimed: { sequence }, result }: Attempt, day: number): Alert | null {
  if (result.kind !== 'held') return null;
  const { by, detail = '' } = result;
  if (by === 'mailRefused')
    return { id: derivedId(by, day), kind: 'mailHeld', params: { detail }, leadId: null };
  if (by !== 'needsTemplate') return null;
  return {
    id: derivedId(by, sequence.id, day),
    kind: 'sequenceNeedsTemplate',
    params: { sequenceName: sequence.name },
    leadId: null,
  };
}
