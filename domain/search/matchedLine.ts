import type { Lead } from '../model/lead';
import { forEachLine, type LineSource, type SearchScope } from './lines';
import { prepareText } from './prepared';
import { termsOf, testFor, type Term } from './terms';

/** A longer line is cut so that its match shows on one line of a row. */
const SHORT_LINE = 32;
const WORDS_BEFORE_MATCH = 2;

export interface MatchedLine {
  source: LineSource;
  text: string;
}

/** The line that best explains why a search found this lead, or null if its name does. */
export function matchedLine(lead: Lead, typed: string, scope: SearchScope): MatchedLine | null {
  const terms = termsOf(typed).filter(term => !holds(lead.name, term));
  if (terms.length === 0) return null;

  const lines: (MatchedLine & { held: Term[] })[] = [];
  function read(whole: string, source: LineSource) {
    for (const text of whole.split('\n'))
      lines.push({ source, text, held: terms.filter(term => holds(text, term)) });
  }
  // The last remark is only the start of a note, so a whole note is preferred to it.
  const notes = scope.notes.get(lead.id) ?? [];
  forEachLine({ ...lead, lastRemark: null }, scope.customFields, read);
  for (const note of [...notes, lead.lastRemark ?? '']) read(note, 'note');

  const best = lines.reduce((a, b) => (b.held.length > a.held.length ? b : a));
  if (best.held.length === 0) return null;
  return { source: best.source, text: fromNearMatch(best.text, best.held) };
}

function holds(text: string, term: Term): boolean {
  return testFor(term)(prepareText(text));
}

function fromNearMatch(line: string, terms: Term[]): string {
  if (line.length <= SHORT_LINE) return line;
  const words = line.split(' ');
  // A number may be written as several words, so each word is tried with those before it.
  const upTo = (index: number) => words.slice(Math.max(0, index - WORDS_BEFORE_MATCH), index + 1);
  const match = words.findIndex((_, index) =>
    terms.some(term => holds(upTo(index).join(' '), term)),
  );
  return match > WORDS_BEFORE_MATCH
    ? `…${words.slice(match - WORDS_BEFORE_MATCH).join(' ')}`
    : line;
}
