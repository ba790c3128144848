import { STATUS_LABELS } from '../leadFields/labels';
import { LEAD_STATUSES, type LeadStatus } from '../leadFields/schema';
import { LANGUAGES } from '../model/member';
import { sameText, tidyText, withLatinDigits } from './text';

/** A status by its name in any of the app's languages, or null if the text names none. */
export function readStatus(text: string): LeadStatus | null {
  const name = tidyText(text)
    .normalize('NFKC')
    .replace(/[.!।]$/, '');
  const isNamed = (status: LeadStatus) =>
    LANGUAGES.some(language => sameText(STATUS_LABELS[language][status], name));
  return LEAD_STATUSES.find(isNamed) ?? null;
}

/** A whole number from 0 to 100, or null if the text is not one. */
export function readScore(text: string): number | null {
  const [, digits] = /^(\d{1,3})(?:\.0+)? ?%?$/.exec(withLatinDigits(tidyText(text))) ?? [];
  return digits !== undefined && Number(digits) <= 100 ? Number(digits) : null;
}
