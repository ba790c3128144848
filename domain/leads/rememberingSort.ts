import type { Lead } from '../model/lead';

/** With more changes than this, sorting afresh is as quick as placing each. */
const MOST_PLACED = 50;

type Sort = (newestFirst: readonly Lead[]) => readonly Lead[];

/** The same sort, but it remembers its last list. When only a few leads have changed, it moves just those. */
export function rememberingSort(sort: Sort): Sort {
  let last: { leads: readonly Lead[]; sorted: readonly Lead[] } = { leads: [], sorted: [] };

  return leads => {
    const changes = changesBetween(last.leads, leads);
    last = { leads, sorted: changes ? patched(last.sorted, changes, sort) : sort(leads) };
    return last.sorted;
  };
}

/** An edited lead is a new object: its old one leaves, and its new one arrives. */
interface Changes {
  leaving: Lead[];
  arriving: Lead[];
}

/** Null if there are many. It compares the objects and reads none, which is what makes it quick. */
function changesBetween(before: readonly Lead[], after: readonly Lead[]): Changes | null {
  let leaving: Lead[] = [];
  const arriving: Lead[] = [];
  let next = 0;
  for (const lead of after) {
    if (before[next] === lead) {
      next++;
      continue;
    }
    const ahead = before.slice(next, next + MOST_PLACED);
    const place = ahead.indexOf(lead);
    if (place === -1) arriving.push(lead);
    else leaving.push(...ahead.slice(0, place));
    next += place + 1;
    if (leaving.length + arriving.length > MOST_PLACED) return null;
  }
  leaving = leaving.concat(before.slice(next));
  return leaving.length > MOST_PLACED ? null : { leaving, arriving };
}

function patched(sorted: readonly Lead[], { leaving, arriving }: Changes, sort: Sort): Lead[] {
  const list = sorted.slice();
  for (const lead of leaving) list.splice(list.indexOf(lead), 1);
  for (const lead of arriving) list.splice(placeOf(lead, list, sort), 0, lead);
  return list;
}

/** A binary search, which asks the sort itself about each pair. */
function placeOf(lead: Lead, sorted: readonly Lead[], sort: Sort): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const other = sorted[middle] ?? lead;
    const [first] = sort(other.updatedAt > lead.updatedAt ? [other, lead] : [lead, other]);
    if (first === lead) high = middle;
    else low = middle + 1;
  }
  return low;
}
