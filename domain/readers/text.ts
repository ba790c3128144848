const OTHER_DIGITS = '०१२३४५६७८९０１２３４５６７８９';

/** Direction marks, zero-width spaces and the like. Joiners stay: Hindi and emoji need them. */
const INVISIBLE_MARKS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Control codes, which no screen draws and no spreadsheet accepts. */
const NOT_TEXT = /[^\s -~\u00a0-\ufffd]/g;

/** Plain words with single spaces, as most cells of a large file are. */
const ALREADY_TIDY = /^(?:[!-~]+(?: [!-~]+){0,9})?$/;

/** One line of text as it is stored: no invisible marks, single spaces, one Unicode form. */
export function tidyText(text: string): string {
  if (ALREADY_TIDY.test(text)) return text;
  return text
    .replace(INVISIBLE_MARKS, '')
    .replace(NOT_TEXT, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

export function withLatinDigits(text: string): string {
  return text.replace(/[०-९０-９]/g, digit => String(OTHER_DIGITS.indexOf(digit) % 10));
}

export function sameText(a: string, b: string): boolean {
  return a.trim().toLowerCase() === b.trim().toLowerCase();
}

/** The same for texts that differ only in case, spacing or punctuation, as `Walk-in` and `walk in` do. */
export function looseKey(text: string): string {
  const tidy = tidyText(text).toLowerCase();
  return tidy.replace(/[\s.,:;!?'’"()*/_।–-]/g, '') || tidy;
}

const PLACEHOLDER =
  /^(?:[-–—]*|NA|na|#?[Nn]\/[Aa]|[Nn]\.[Aa]\.?|null|NULL|NaN|#(?:REF|VALUE|NUM|NULL|DIV\/0)!|#NAME\?)$/;

/** In any other column these can be an answer or a name. */
const NO_CONTACT =
  /^(?:nill?|none|nan|n\.?a|no(?: ?(?:e-?mail|mail|phone|mobile|number)(?: id)?)?|not (?:available|given|known|provided|applicable)|unknown|nahi|नहीं(?: है)?|[0.x?]+)\.?$/i;

/** Tidy text, or nothing if it only says that there is no value, as `-` and `N/A` do. */
export function filledText(text: string): string {
  const tidy = tidyText(text);
  return PLACEHOLDER.test(tidy) ? '' : tidy;
}

/** The same for a phone or an email, where `nil` and `no email` also mean that there is none. */
export function filledContact(text: string): string {
  return filledText(text).replace(NO_CONTACT, '');
}
