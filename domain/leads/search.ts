import type { Lead } from '../model/lead';
import { tidyText, withLatinDigits } from '../readers/text';

const LOOKS_LIKE_A_PHONE = /^[\s+().-]*\d[\d\s+().-]*$/;

/** The leads whose name, email or phone holds every word of the text. Their order is kept. */
export function searchLeads(leads: readonly Lead[], text: string): readonly Lead[] {
  const tidy = withLatinDigits(tidyText(text)).toLowerCase();
  if (tidy === '') return leads;
  const words = LOOKS_LIKE_A_PHONE.test(tidy) ? [tidy] : tidy.split(' ');
  return words.reduce((found, word) => found.filter(matcherOf(word)), leads);
}

function matcherOf(word: string): (lead: Lead) => boolean {
  if (!LOOKS_LIKE_A_PHONE.test(word)) {
    return lead =>
      lead.name.toLowerCase().includes(word) || (lead.email !== null && lead.email.includes(word));
  }

  const digits = word.replace(/\D/g, '');
  // Dialling prefixes are not stored: 0091 98…, 098… and +91 098… all start +9198.
  const start = digits.replace(/^(?:(?:00)?91)?0(?=[1-9])/, '+91').replace(/^00(?=[1-9])/, '+');
  const hasPrefix = start !== digits;
  return lead =>
    (lead.phone !== null &&
      (lead.phone.includes(digits) || (hasPrefix && lead.phone.startsWith(start)))) ||
    lead.name.includes(word) ||
    (lead.email !== null && lead.email.includes(word));
}
