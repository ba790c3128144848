import { addressOn } from '../leads/contactLinks';
import type { Lead } from '../model/lead';
import type { QuickMessage } from '../model/workspace';
import type { RoundProgress } from './progress';

export interface MessageRound {
  /** The round's own copy, which no edit of the quick message changes. */
  message: QuickMessage;
  leadIds: string[];
  sentIds: string[];
  skippedIds: string[];
  /** The chat that was opened, until the member says whether its message went. */
  opened: { leadId: string; text: string; at: number } | null;
}

export const LEFT_OUT_REASONS = ['optedOut', 'noPhone', 'samePhone'] as const;

export interface Audience {
  recipients: Lead[];
  leftOut: Record<(typeof LEFT_OUT_REASONS)[number], number>;
}

/** Who of the chosen leads gets a message: each number once, and none that opted out on any of its deals. */
export function audienceOf(chosen: readonly Lead[], allLeads: readonly Lead[]): Audience {
  const optedOut = allLeads.filter(lead => lead.optedOutAt !== null);
  const barred = new Set(optedOut.flatMap(lead => [lead.phone, lead.secondPhone]));
  const byNumber = new Map<string, Lead>();
  const leftOut = { optedOut: 0, noPhone: 0, samePhone: 0 };
  for (const lead of chosen) {
    const number = addressOn('whatsapp', lead);
    if (number === null) leftOut.noPhone++;
    else if (barred.has(number)) leftOut.optedOut++;
    else if (byNumber.has(number)) leftOut.samePhone++;
    else byNumber.set(number, lead);
  }
  return { recipients: [...byNumber.values()], leftOut };
}

/** Starting the same message over, part of the way through, sends it to nobody twice. */
export function newMessageRound(
  recipients: readonly Lead[],
  message: QuickMessage,
  unfinished: MessageRound | null,
): MessageRound {
  const leadIds = recipients.map(lead => lead.id);
  const { sentIds, opened } =
    unfinished?.message.body === message.body ? unfinished : { sentIds: [], opened: null };
  return { message, leadIds, sentIds, skippedIds: [], opened };
}

/** `leads` are the round's that are still on the phone. One that opts out on the way drops out. */
export function messageProgress(round: MessageRound, leads: readonly Lead[]): RoundProgress {
  const sent = new Set(round.sentIds);
  const skipped = new Set(round.skippedIds);
  const opened = leads.filter(lead => lead.id === round.opened?.leadId);
  const unsent = leads.filter(
    lead =>
      !sent.has(lead.id) &&
      !opened.includes(lead) &&
      lead.optedOutAt === null &&
      addressOn('whatsapp', lead) !== null,
  );
  const unskipped = unsent.filter(lead => !skipped.has(lead.id));
  return {
    waiting: opened.concat(unskipped),
    done: leads.filter(lead => sent.has(lead.id)).length,
    skipped: unsent.length - unskipped.length,
  };
}
