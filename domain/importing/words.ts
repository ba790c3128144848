import { filledText } from '../readers/text';
import type { WordField, WordMatch, WordMeaning } from './choices';
import type { Destination } from './fields';
import { suggestMeaning } from './suggestMeaning';
import type { Table } from './table';

export interface CountedWord {
  word: string;
  count: number;
}

const idOf = (field: WordField, word: string) => `${field} ${word.toLowerCase()}`;

/** The different words in a column, as first spelled, the commonest first. */
export function countWords({ rows }: Table, column: number): CountedWord[] {
  const counted = new Map<string, CountedWord>();
  for (const { cells } of rows) {
    const text = filledText(cells[column] ?? '');
    if (text === '') continue;
    const { word = text, count = 0 } = counted.get(text.toLowerCase()) ?? {};
    counted.set(text.toLowerCase(), { word, count: count + 1 });
  }
  return [...counted.values()].sort((a, b) => b.count - a.count);
}

export function withMatch(matches: readonly WordMatch[], match: WordMatch): WordMatch[] {
  const id = idOf(match.field, match.word);
  return [...matches.filter(({ field, word }) => idOf(field, word) !== id), match];
}

/** What each of a sheet's words means: as the member matched it, or else as we suggest. */
export class Vocabulary {
  private readonly destination: Destination;
  private readonly matched: Set<string>;
  private readonly meanings: Map<string, WordMeaning | null>;

  constructor(destination: Destination, matches: readonly WordMatch[]) {
    this.destination = destination;
    this.meanings = new Map(matches.map(match => [idOf(match.field, match.word), match.meaning]));
    this.matched = new Set(this.meanings.keys());
  }

  meaningOf(field: WordField, word: string): WordMeaning | null {
    const id = idOf(field, word);
    if (!this.meanings.has(id))
      this.meanings.set(id, suggestMeaning(field, word, this.destination));
    return this.meanings.get(id) ?? null;
  }

  /** Whether neither we nor the member has said what to do with it. */
  isUnknown(field: WordField, word: string): boolean {
    return this.meaningOf(field, word) === null && !this.matched.has(idOf(field, word));
  }
}
