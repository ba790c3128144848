import { z } from 'zod';
import { LEAD_LIMITS } from '../leadFields/schema';
import type { Listing } from './phone';
import { filledContact, tidyText } from './text';

/** Mail programs copy an address as `mailto:a@b.in` or `Asha <a@b.in>`. */
const WRAPPING = /^mailto:|^[^<@]*<|>$/g;
const REMARK = / ?\([^()]*\)$/;

/** An email address in lower case, or null if the text is not one. */
export function readEmail(text: string): string | null {
  const email = tidyText(text).toLowerCase().replace(WRAPPING, '');
  return email.length <= LEAD_LIMITS.email && z.regexes.email.test(email) ? email : null;
}

/** Every address in a text such as `a@b.in, c@d.in (office)`. */
export function readEmails(text: string): Listing {
  const only = readEmail(text);
  if (only) return { values: [only], isWhole: true };

  const entries = listedEmails(text);
  const found = entries.map(entry => readEmail(entry.replace(REMARK, '')));
  return {
    values: [...new Set(found)].filter(email => email !== null),
    isWhole: entries.every(entry => readEmail(entry) !== null),
  };
}

/** The entries of a text that may list several addresses. */
function listedEmails(text: string): string[] {
  return text
    .replace(/#?\bN\/A\b|#DIV\/0!/gi, '')
    .replace(/(@[^\s@]+) +(?=[^\s@]+@)/g, '$1,')
    .split(/:::|[,;/|\r\n]/)
    .map(filledContact)
    .filter(Boolean);
}
