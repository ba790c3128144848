import { tidyText } from '../readers/text';
import { fold } from './fold';

const LOOKS_LIKE_A_NUMBER = /^[\s+().,/-]*\d[\d\s+().,/-]*$/;
const SHORT_NUMBER = /^\d\d?$/;

/** One thing that a lead must hold: a folded word, or a number in any of its forms. */
export type Term = { word: string } | NumberTerm;

export interface NumberTerm {
  digits: string;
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
  if (SHORT_NUMBER.test(word)) return { digits: ` ${word}`, phoneStart: `+91${word}` };
  return LOOKS_LIKE_A_NUMBER.test(word) ? numberTermOf(word) : { word };
}

function numberTermOf(text: string): NumberTerm {
  const digits = text.replace(/\D/g, '');
  // Dialling prefixes are not stored: 0091 98…, 098… and +91 098… all start +9198.
  const start = digits.replace(/^(?:(?:00)?91)?0(?=[1-9])/, '+91').replace(/^00(?=[1-9])/, '+');
  return { digits, phoneStart: start === digits ? null : start };
}

/** A test for anything that has `numbers`, as `numbersIn` gives them. */
export function holdsNumber({ digits, phoneStart }: NumberTerm) {
  return ({ numbers }: { numbers: string }) =>
    numbers.includes(digits) || (phoneStart !== null && numbers.includes(phoneStart));
}
