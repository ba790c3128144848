import type { Lead } from '../model/lead';
import { countWhile } from './countWhile';

// Most changes touch one lead in thousands. These mend their last answer, and read only that lead.

/** With more changes than this, starting afresh is as quick as mending each. */
const MOST_MENDED = 50;

/** An edited lead is a new object: its old one leaves, and its new one arrives. */
export interface Changes {
  leaving: readonly Lead[];
  arriving: readonly Lead[];
}

/** Gives what `afresh` would, but through `mend` when the leads are nearly those of the last call. */
export function remembering<T>(
  afresh: (leads: readonly Lead[]) => T,
  mend: (answer: T, changes: Changes) => T,
): (leads: readonly Lead[]) => T {
  let last: { leads: readonly Lead[]; answer: T } | undefined;
  return leads => {
    if (last?.leads === leads) return last.answer;
    const changes = last && changesBetween(last.leads, leads);
    last = { leads, answer: last && changes ? mend(last.answer, changes) : afresh(leads) };
    return last.answer;
  };
}

/** Filters leads, sorts them, or both. Among equals it keeps the order that it is given. */
type Listing = (newestFirst: readonly Lead[]) => readonly Lead[];

export function rememberingList(list: Listing): Listing {
  const goesBefore = (listed: Lead, lead: Lead) =>
    list(listed.updatedAt > lead.updatedAt ? [listed, lead] : [lead, listed])[0] === listed;

  return remembering(list, (listed, changes) => {
    const [leaving, arriving] = [list(changes.leaving), list(changes.arriving)];
    if (leaving.length + arriving.length === 0) return listed;
    const mended = listed.slice();
    for (const lead of leaving) mended.splice(mended.indexOf(lead), 1);
    for (const lead of arriving) {
      const place = countWhile(mended, other => goesBefore(other, lead));
      mended.splice(place, 0, lead);
    }
    return mended;
  });
}

/** Gives what `leads.map(valueOf)` would. */
export function rememberingMap<T>(
  valueOf: (lead: Lead) => T,
): (leads: readonly Lead[]) => readonly T[] {
  let last: { leads: readonly Lead[]; values: readonly T[] } = { leads: [], values: [] };

  function mend(leads: readonly Lead[], { leaving, arriving }: Changes): T[] {
    const values = last.values.slice();
    // The last goes first, so that the others stay in their places.
    for (const lead of [...leaving].reverse()) values.splice(last.leads.indexOf(lead), 1);
    for (const lead of arriving) values.splice(leads.indexOf(lead), 0, valueOf(lead));
    return values;
  }

  return leads => {
    if (last.leads === leads) return last.values;
    const changes = changesBetween(last.leads, leads);
    last = { leads, values: changes ? mend(leads, changes) : leads.map(valueOf) };
    return last.values;
  };
}

/** Every answer that is mended after a change asks about the same two lists. */
const comparisons = new WeakMap<readonly Lead[], WeakMap<readonly Lead[], Changes | null>>();

function changesBetween(before: readonly Lead[], after: readonly Lead[]): Changes | null {
  const known = comparisons.get(after)?.get(before);
  if (known !== undefined) return known;
  const changes = compare(before, after);
  comparisons.set(after, new WeakMap([[before, changes]]));
  return changes;
}

/** Null if there are many changes. It compares the objects and reads none, which is what makes it quick. */
function compare(before: readonly Lead[], after: readonly Lead[]): Changes | null {
  const leaving: Lead[] = [];
  const arriving: Lead[] = [];
  let next = 0;
  for (let index = 0; index < after.length; index++) {
    const lead = after[index];
    if (Object.is(lead, before[next])) next++;
    else if (lead) {
      const ahead = before.slice(next, next + MOST_MENDED);
      const place = ahead.indexOf(lead);
      if (place === -1) arriving.push(lead);
      else leaving.push(...ahead.slice(0, place));
      next += place + 1;
      if (leaving.length + arriving.length > MOST_MENDED) return null;
    }
  }
  if (before.length - next > MOST_MENDED) return null;
  return { leaving: leaving.concat(before.slice(next)), arriving };
}
