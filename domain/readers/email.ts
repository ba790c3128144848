import { z } from 'zod';
import { LEAD_LIMITS } from '../leadFields/schema';
import { filledText, tidyText } from './text';

/** Mail programs copy an address as `mailto:a@b.in` or `Asha <a@b.in>`. */
const WRAPPING = /^mailto:|^[^<@]*<|>$/g;

/** An email address in lower case, or null if the text is not one. */
export function readEmail(text: string): string | null {
  const email = tidyText(text).toLowerCase().replace(WRAPPING, '');
  return email.length <= LEAD_LIMITS.email && z.regexes.email.test(email) ? email : null;
}

/** The addresses in a text that may list several. */
export function listedEmails(text: string): string[] {
  return text
    .replace(/#?\bN\/A\b/gi, '')
    .replace(/(@[^\s@]+) +(?=[^\s@]+@)/g, '$1,')
    .split(/:::|[,;/|\r\n]/)
    .map(filledText)
    .filter(Boolean);
}
