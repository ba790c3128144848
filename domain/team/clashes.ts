import { ContactIndex } from '../leadFields/addresses';
import { personOf, type Lead } from '../model/lead';

export const MOST_CLASHES_LISTED = 100;

export interface ClashSide {
  ownerId: string;
  /** Null for a lead outside the caller's team. */
  lead: Lead | null;
}

/** Two members who each have a lead for one buyer. */
export interface Clash {
  id: string;
  at: number;
  first: ClashSide;
  second: ClashSide;
}

export function isClash(a: Lead, b: Lead): boolean {
  return (
    a.deletedAt === null &&
    b.deletedAt === null &&
    a.ownerId !== b.ownerId &&
    personOf(a) !== personOf(b) &&
    new ContactIndex([a]).find(b) !== undefined
  );
}
