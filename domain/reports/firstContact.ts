import { isAwaitingContact, isInbound } from '../leads/followUp';
import type { Lead } from '../model/lead';

export interface ContactSpeed {
  ownerId: string;
  /** Over the leads that were contacted. Null if none was. */
  medianWait: number | null;
  contacted: number;
  waiting: number;
}

/** How soon each owner answered their enquiries, quickest first. */
export function countContactSpeeds() {
  const byOwner = new Map<string, { waits: number[]; waiting: number }>();

  function begin(ownerId: string) {
    const enquiries = { waits: [] as number[], waiting: 0 };
    byOwner.set(ownerId, enquiries);
    return enquiries;
  }

  return {
    add(lead: Lead) {
      if (!isInbound(lead)) return;
      const { ownerId, firstContactAt } = lead;
      if (firstContactAt === null && !isAwaitingContact(lead)) return;

      const enquiries = byOwner.get(ownerId) ?? begin(ownerId);
      if (firstContactAt === null) enquiries.waiting++;
      // A contact is timed by the phone, whose clock may be behind the server's.
      else enquiries.waits.push(Math.max(0, firstContactAt - lead.createdAt));
    },
    result: (): ContactSpeed[] =>
      [...byOwner]
        .map(([ownerId, { waits, waiting }]) => ({
          ownerId,
          medianWait: median(waits),
          contacted: waits.length,
          waiting,
        }))
        .sort((a, b) => (a.medianWait ?? Number.MAX_VALUE) - (b.medianWait ?? Number.MAX_VALUE)),
  };
}

function median(values: readonly number[]): number | null {
  const sorted = new Float64Array(values).sort();
  const lower = sorted[Math.ceil(sorted.length / 2) - 1];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}
