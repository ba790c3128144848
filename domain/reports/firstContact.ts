import { isAwaitingContact, isInbound } from '../leads/followUp';
import type { Lead } from '../model/lead';
import { isWithin, type DateRange } from './range';

export interface ContactSpeed {
  ownerId: string;
  /** Over the leads that were contacted. Null if none was. */
  medianWait: number | null;
  contacted: number;
  waiting: number;
}

/** How soon each owner answered the enquiries that came in a range, quickest first. */
export function contactSpeeds(leads: readonly Lead[], range: DateRange): ContactSpeed[] {
  const byOwner = new Map<string, { waits: number[]; waiting: number }>();
  for (const lead of leads) {
    if (!isWithin(range, lead.createdAt) || !isInbound(lead)) continue;
    if (lead.firstContactAt === null && !isAwaitingContact(lead)) continue;

    const enquiries = byOwner.get(lead.ownerId) ?? { waits: [], waiting: 0 };
    byOwner.set(lead.ownerId, enquiries);
    if (lead.firstContactAt === null) enquiries.waiting++;
    // A contact is timed by the phone, whose clock may be behind the server's.
    else enquiries.waits.push(Math.max(0, lead.firstContactAt - lead.createdAt));
  }

  return [...byOwner]
    .map(([ownerId, { waits, waiting }]) => ({
      ownerId,
      medianWait: median(waits),
      contacted: waits.length,
      waiting,
    }))
    .sort((a, b) => (a.medianWait ?? Number.MAX_VALUE) - (b.medianWait ?? Number.MAX_VALUE));
}

function median(values: readonly number[]): number | null {
  const sorted = Float64Array.from(values).sort();
  const lower = sorted[Math.ceil(sorted.length / 2) - 1];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}
