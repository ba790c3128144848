import { BLANK_FIELDS } from '../leadFields/schema';
import { isInbound } from '../leads/followUp';
import type { Lead } from '../model/lead';
import type { Task } from '../model/task';
import type { StageChange } from '../model/timeline';
import type { Change } from '../ops/op';
import { adding, type Upgrades } from './Upgrades';

export const WORK_UPGRADES: Upgrades = {
  leads: (stored: Lead) => (isFormatOne(stored) ? fromFormatOne(stored) : stored),
  stageChanges: adding<StageChange>({
    fromStageName: null,
    toStageName: null,
    lostReason: null,
    before: null,
  }),
  imports: adding({ keptIds: [] }),
  importSummaries: adding({ kept: [] }),
  tasks: adding<Task>({ kind: 'todo', place: null, revision: 1 }),
};

/** The server may have updated single fields of such a lead, but never this one. */
export function isFormatOne(lead: Partial<Lead>): boolean {
  return lead.importedContactAt === undefined;
}

function fromFormatOne(stored: Lead): Lead {
  const { origin, status, wonAt, firstContactAt, lastContactAt, nextFollowUpAt } = stored;
  const added: Partial<Lead> = {
    secondPhone: null,
    company: null,
    address: null,
    dealName: null,
    personId: null,
    statusBeforeLost: null,
    wonById: wonAt === null ? null : stored.ownerId,
    importedContactAt: origin === 'import' && firstContactAt === null ? lastContactAt : null,
    enquiredAt: isInbound(stored) && status !== 'lost' ? stored.createdAt : null,
    lastRemark: null,
    lastRemarkAt: null,
    offeredAddresses: [],
    doneOccasions: {},
  };
  // A status set to Lost by hand has no time of its own, so the lead's last change stands for it.
  const closedAt = wonAt ?? stored.lostAt ?? (status === 'lost' ? stored.updatedAt : null);
  const hasEnded = nextFollowUpAt !== null && closedAt !== null && nextFollowUpAt <= closedAt;
  return {
    ...added,
    ...stored,
    status: wonAt !== null && status === 'lost' ? 'warm' : status,
    nextFollowUpAt: hasEnded ? null : nextFollowUpAt,
  };
}

/** An op that an earlier release queued. */
export function upgradedOp<T extends Change>(op: T): T {
  if (op.op !== 'createLead') return op;
  return { ...op, payload: { ...op.payload, fields: { ...BLANK_FIELDS, ...op.payload.fields } } };
}
