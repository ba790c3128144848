import { z } from 'zod';
import { LEAD_LIMITS } from '../model/lead';
import { tidyText } from './text';

/** An email address in lower case, or null if the text is not one. */
export function readEmail(text: string): string | null {
  const email = tidyText(text).toLowerCase();
  return email.length <= LEAD_LIMITS.email && z.regexes.email.test(email) ? email : null;
}
