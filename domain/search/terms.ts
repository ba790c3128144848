import { tidyText } from '../readers/text';
import { fold } from './fold';
import type { PreparedText } from './prepared';

const LOOKS_LIKE_A_NUMBER = /^[\s+().,/-]*\d[\d\s+().,/-]*$/;
const SHORT_NUMBER = /^\d\d?$/;

/** One thing that a lead must hold. */
export interface Term {
  /** A word is looked for in the text, and digits in its numbers. */
  within: keyof PreparedText;
  sought: string;
  /** How a stored phone would start, where that differs from the digits. */
  phoneStart: string | null;
}

/** What was typed, as terms. Digits with spaces between them are one number. */
export function termsOf(typed: string): Term[] {
  const text = fold(tidyText(typed));
  if (LOOKS_LIKE_A_NUMBER.test(text)) return [numberTermOf(text)];
  return text.split(' ').filter(Boolean).map(termOf);
}

function termOf(word: string): Term {
  // Nearly every phone holds the 2 of "2 BHK", so a short number among words must start one.
  if (SHORT_NUMBER.test(word))
    return { within: 'numbers', sought: ` ${word}`, phoneStart: `+91${word}` };
  if (LOOKS_LIKE_A_NUMBER.test(word)) return numberTermOf(word);
  return { within: 'text', sought: word, phoneStart: null };
}

function numberTermOf(text: string): Term {
  const digits = text.replace(/\D/g, '');
  // Dialling prefixes are not stored: 0091 98…, 098… and +91 098… all start +9198.
  const start = digits.replace(/^(?:(?:00)?91)?0(?=[1-9])/, '+91').replace(/^00(?=[1-9])/, '+');
  return { within: 'numbers', sought: digits, phoneStart: start === digits ? null : start };
}

export function testFor({ within, sought, phoneStart }: Term): (prepared: PreparedText) => boolean {
  if (within === 'text') return ({ text }) => text.includes(sought);
  if (phoneStart === null) return ({ numbers }) => numbers.includes(sought);
  return ({ numbers }) => numbers.includes(sought) || numbers.includes(phoneStart);
}

/** Whether all that these terms find, the earlier ones found too, as when one more letter is typed. */
export function narrows(terms: readonly Term[], earlier: readonly Term[]): boolean {
  return earlier.every(({ within, sought, phoneStart }, index) => {
    const term = terms[index];
    if (term?.within !== within || !term.sought.includes(sought)) return false;
    return term.phoneStart === null || term.phoneStart.includes(phoneStart ?? sought);
  });
}
