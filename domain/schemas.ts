import { z } from 'zod';

const YEAR_3000 = Date.UTC(3000, 0, 1);

/** A document id. It has no slash, so it cannot reach into another collection. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

/** Milliseconds since 1970. */
export const timeSchema = z.int().min(0).max(YEAR_3000);

/** A calendar day, `YYYY-MM-DD`. */
export const daySchema = z.iso.date();

export function textSchema(maxLength: number) {
  return z.string().trim().min(1).max(maxLength);
}
