import type { Win } from './credit';

/** Leads created in a range, and leads won in it whenever they were created. */
export interface Tally {
  created: number;
  won: number;
  wonValue: number;
}

export interface SourceTally extends Tally {
  source: string;
}

export function countSources() {
  const tallies = new Map<string, SourceTally>();

  function begin(source: string) {
    const tally = { source, created: 0, won: 0, wonValue: 0 };
    tallies.set(source, tally);
    return tally;
  }

  return {
    addCreated(source: string) {
      (tallies.get(source) ?? begin(source)).created++;
    },
    addWon({ source, dealValue }: Win) {
      const tally = tallies.get(source) ?? begin(source);
      tally.won++;
      tally.wonValue += dealValue ?? 0;
    },
    /** Largest first. Spellings that differ only in case count as one, under the commonest. */
    result(): SourceTally[] {
      const merged = new Map<string, SourceTally>();
      for (const spelling of [...tallies.values()].sort(bySize)) {
        const key = spelling.source.toLowerCase();
        const known = merged.get(key);
        merged.set(key, known ? { ...known, ...totalOf([known, spelling]) } : spelling);
      }
      return [...merged.values()].sort(bySize);
    },
  };
}

export function totalOf(tallies: readonly Tally[]): Tally {
  const total = { created: 0, won: 0, wonValue: 0 };
  for (const { created, won, wonValue } of tallies) {
    total.created += created;
    total.won += won;
    total.wonValue += wonValue;
  }
  return total;
}

/** Null when no lead was created. It passes 1 when older leads are won in a quiet range. */
export function conversionRate({ created, won }: Tally): number | null {
  return created === 0 ? null : won / created;
}

export interface Slice {
  sources: string[];
  count: number;
}

/** At most `most` slices. Where there are more sources, the smallest share the last. */
export function slicesOf(tallies: readonly SourceTally[], most: number): Slice[] {
  const present = tallies.filter(tally => tally.created > 0);
  const groups = [...present.slice(0, most - 1).map(tally => [tally]), present.slice(most - 1)];
  return groups
    .filter(group => group.length > 0)
    .map(group => ({ sources: group.map(tally => tally.source), count: totalOf(group).created }));
}

function bySize(a: SourceTally, b: SourceTally): number {
  return b.created - a.created || b.won - a.won || (a.source < b.source ? -1 : 1);
}
