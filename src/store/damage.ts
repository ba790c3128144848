import type { FeedsState } from './feeds';
import { keptValue } from './kept';
import type { DamagedParts } from './partsStorage';
import { folderOf, type Parts } from './storedParts';

/** The gravest first. All that the server can send again counts as the copy. */
const KINDS = ['queue', 'conflictNotes', 'kept', 'copy'] as const;

export interface Damage {
  kinds: (typeof KINDS)[number][];
  /** The leads and tasks whose unsent changes were lost, as far as their names could be made out. */
  subjects: string[];
}

/** What could not be read from storage. It stays until the member has seen it. */
export const unseenDamage = keptValue<Damage | null>('unseenDamage', null);

export function describeDamage(damaged: DamagedParts, earlier: Damage | null): Damage {
  const kinds = new Set(earlier?.kinds);
  const subjects = new Set(earlier?.subjects);
  for (const [name, text] of Object.entries(damaged)) {
    const kind = KINDS.find(each => each === folderOf(name)) ?? 'copy';
    kinds.add(kind);
    if (kind !== 'queue') continue;
    for (const [, subject = ''] of text.matchAll(/"subject":"([^"\\]+)/g)) subjects.add(subject);
  }
  return { kinds: KINDS.filter(kind => kinds.has(kind)), subjects: [...subjects] };
}

/** The parts that could be read, arranged so that the next sync brings back what the others held. */
export function mended(parts: Parts, damagedNames: string[]): Parts {
  const whole = { ...parts };
  // An empty shard holds a lost one's place, so that the others keep their names.
  for (const name of damagedNames) if (name !== folderOf(name)) whole[name] = {};
  // Upgrading leaves a record of the present format as it is.
  if (damagedNames.includes('version')) whole.version = 1;

  if (damagedNames.includes('feeds')) {
    // With no time of the last sync, the phone could never learn which of its leads have left.
    for (const name of Object.keys(whole)) if (folderOf(name) === 'leads') whole[name] = {};
  } else if (whole.feeds && damagedNames.some(name => folderOf(name) === 'leads')) {
    whole.feeds = withDownloadsRestarted(whole.feeds as FeedsState);
  }
  return whole;
}

function withDownloadsRestarted(feeds: FeedsState): FeedsState {
  const byOwner: FeedsState['byOwner'] = {};
  for (const [owner, feed] of Object.entries(feeds.byOwner))
    byOwner[owner] = feed && { ...feed, download: { after: null, received: 0, total: 0 } };
  return { ...feeds, byOwner };
}
