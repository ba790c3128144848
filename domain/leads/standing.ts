import type { LeadStatus } from '../leadFields/schema';
import type { Lead } from '../model/lead';
import type { Standing } from '../model/timeline';
import type { Stage } from '../model/workspace';

type Status = Pick<Lead, 'status' | 'statusBeforeLost'>;

export function standingOf(lead: Standing): Standing {
  const { status, statusBeforeLost, wonAt, wonById, lostAt, lostReason, nextFollowUpAt } = lead;
  return { status, statusBeforeLost, wonAt, wonById, lostAt, lostReason, nextFollowUpAt };
}

/** Whether the deal is over: won, or lost by its stage or by its status. */
export function isClosed({ wonAt, lostAt, status }: Standing): boolean {
  return wonAt !== null || lostAt !== null || status === 'lost';
}

/** A won deal is never Lost, and one in a lost stage always is. */
export function mayHaveStatus({ wonAt, lostAt }: Standing, status: LeadStatus): boolean {
  return status === 'lost' ? wonAt === null : lostAt === null;
}

export function withStatus(lead: Status, status: LeadStatus): Status {
  if (status !== 'lost') return { status, statusBeforeLost: null };
  return { status, statusBeforeLost: lead.status === 'lost' ? lead.statusBeforeLost : lead.status };
}

/** The fields that follow from a lead entering `stage`. Closing a deal ends its follow-up. */
export function stageFields(
  lead: Standing & Pick<Lead, 'ownerId'>,
  stage: Stage,
  at: number,
): Standing & { stageId: string } {
  const isWon = stage.kind === 'won';
  const isLost = stage.kind === 'lost';
  const closes = (isWon && lead.wonAt === null) || (isLost && lead.lostAt === null);
  return {
    stageId: stage.id,
    wonAt: isWon ? (lead.wonAt ?? at) : null,
    wonById: isWon ? (lead.wonById ?? lead.ownerId) : null,
    lostAt: isLost ? (lead.lostAt ?? at) : null,
    lostReason: isLost ? lead.lostReason : null,
    nextFollowUpAt: closes ? null : lead.nextFollowUpAt,
    ...withStatus(lead, statusIn(stage, lead)),
  };
}

function statusIn({ kind }: Stage, { status, statusBeforeLost, lostAt }: Standing): LeadStatus {
  if (kind === 'lost') return 'lost';
  const isRevived = status === 'lost' && (lostAt !== null || kind === 'won');
  return isRevived ? (statusBeforeLost ?? 'warm') : status;
}

/** Whether a lead is won, lost or open as this stage is. */
export function suitsStage({ wonAt, lostAt }: Standing, { kind }: Stage): boolean {
  return (wonAt !== null) === (kind === 'won') && (lostAt !== null) === (kind === 'lost');
}
