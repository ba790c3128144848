import type { LeadFields, LeadStatus } from '../leadFields/schema';

export type LeadOrigin = 'hand' | 'import' | 'form' | 'ad' | 'webhook' | 'whatsapp';

/** One deal with one person. */
export interface Lead extends LeadFields {
  id: string;
  ownerId: string;
  /** The id of the person's first deal. Null on that deal itself: see `personOf`. */
  personId: string | null;
  stageId: string;
  lastStageChangeId: string | null;
  lostReason: string | null;
  /** The status to return to. Null unless the status is Lost. */
  statusBeforeLost: LeadStatus | null;
  origin: LeadOrigin;
  importId: string | null;
  /** Rises by one with every write to the lead, its timeline or its tasks, so two copies can always be ordered. */
  revision: number;
  createdAt: number;
  updatedAt: number;
  /** Set while the lead is in a won stage. `UNDATED` if nobody knows when it was won. */
  wonAt: number | null;
  /** Its owner when it was won. */
  wonById: string | null;
  lostAt: number | null;
  firstContactAt: number | null;
  lastContactAt: number | null;
  /** The last contact that its import told of. No activity stands for it. */
  importedContactAt: number | null;
  /** When the person last began to wait for an answer: see `waitingSince`. */
  enquiredAt: number | null;
  /** The start of the newest note or remark. */
  lastRemark: string | null;
  lastRemarkAt: number | null;
  /** Phones and emails from repeat enquiries, which the owner has yet to accept or dismiss. */
  offeredAddresses: string[];
  /** By date field's id, the day of the last renewal or birthday that was marked done. */
  doneOccasions: Record<string, string>;
  consentAt: number | null;
  optedOutAt: number | null;
  deletedAt: number | null;
}

/** The time of a win or a loss that came with no date. It falls in no month's figures. */
export const UNDATED = 0;

/** What all of one person's deals share. */
export function personOf({ id, personId }: Pick<Lead, 'id' | 'personId'>): string {
  return personId ?? id;
}

/** Tells phones that a lead left its owner: every copy below `revision` must go. */
export interface Departure {
  id: string;
  leadId: string;
  ownerId: string;
  revision: number;
  updatedAt: number;
}
