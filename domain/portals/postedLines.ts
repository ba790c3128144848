import { z } from 'zod';
import type { FieldLine } from '../leadFields/describe';
import { wellFormed } from '../wellFormed';

export const MOST_POSTED_FIELDS = 300;
const DEEPEST = 6;
const LONGEST_PREFIX = 60;

/** A sender's own secrets and spam checks. They are no answers, and must not reach a note. */
const MACHINERY =
  /captcha|turnstile|csrf|(?:nonce|password|secret|(?:google|api|access|auth)[_-]?(?:key|token)|_token)$/i;

export const postedSchema = z.record(z.string(), z.unknown()).catch({});
export type Posted = z.infer<typeof postedSchema>;

/** What was posted, as a line for each value. A nested one is named as in `contact.phone`. */
export function linesOf(posted: Posted, prefix = ''): FieldLine[] {
  return Object.entries(posted).flatMap(([name, value]) => {
    const label = prefix + name;
    if (value === null || value === undefined || MACHINERY.test(name)) return [];
    const items: unknown[] = Array.isArray(value) ? value : [value];
    if (!items.some(isNested)) return wellFormed({ label, value: items.join(', ') });
    const inner = items.length === 1 ? items[0] : items;
    return linesOf({ ...Object(inner) }, `${label.slice(0, LONGEST_PREFIX)}.`);
  });
}

export function isTooIntricate(body: unknown): boolean {
  let level = [body];
  let count = 0;
  for (let depth = 0; level.length > 0; depth++) {
    level = level.filter(isNested).flatMap(Object.values);
    count += level.length;
    if (depth > DEEPEST || count > MOST_POSTED_FIELDS) return true;
  }
  return false;
}

function isNested(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}
