import type { Lead } from '../model/lead';
import type { RoundProgress } from './progress';

/** It keeps no list of calls made. A lead's last contact says that, so an undone call brings its lead back. */
export interface CallRound {
  /** By the clock that times a logged contact, which is not always the phone's. */
  startedAt: number;
  leadIds: string[];
  skippedIds: string[];
  /** The last lead that was reached for from the round's screen. */
  dialledId: string | null;
}

export function newCallRound(leads: readonly Lead[], startedAt: number): CallRound {
  return { startedAt, leadIds: leads.map(lead => lead.id), skippedIds: [], dialledId: null };
}

/** Today's round follows the agenda, so a lead joins it only when dialled. */
export function withDialled(round: CallRound, leadId: string): CallRound {
  return { ...round, leadIds: [...new Set([...round.leadIds, leadId])], dialledId: leadId };
}

interface Situation {
  /** The round's leads that are still on the phone. */
  leads: readonly Lead[];
  /** Who is to be called, in order. */
  toCall: readonly Lead[];
  /** The lead whose call, or the sheet after it, is under way. */
  inContactId: string | null;
  /** Whether a lead that has had its turn needs another, as when its retry has fallen due. */
  isDueAgain?(lead: Lead): boolean;
}

export function callProgress(
  { startedAt, skippedIds, dialledId }: CallRound,
  { leads, toCall, inContactId, isDueAgain }: Situation,
): RoundProgress {
  // Logging a call would end the lead's turn, but its next date is still to be asked.
  const held = leads.filter(({ id }) => id === inContactId && id === dialledId);
  const isHeld = (lead: Lead) => lead.id === held[0]?.id;
  const isDone = (lead: Lead) =>
    (lead.lastContactAt ?? 0) >= startedAt && !isHeld(lead) && !isDueAgain?.(lead);
  const skipped = new Set(skippedIds);

  const uncalled = toCall.filter(lead => !isDone(lead) && !isHeld(lead));
  const unskipped = uncalled.filter(lead => !skipped.has(lead.id));
  return {
    waiting: held.concat(unskipped),
    done: leads.filter(isDone).length,
    skipped: uncalled.length - unskipped.length,
  };
}
