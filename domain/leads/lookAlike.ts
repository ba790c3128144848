import type { Lead } from '../model/lead';

/**
 * Whether two lists would be drawn the same. The server's echo of a phone's own
 * write differs from the phone's copy only in `updatedAt`, which no list shows.
 */
export function lookAlike(before: readonly Lead[], after: readonly Lead[]): boolean {
  if (before.length !== after.length) return false;
  for (let index = 0; index < before.length; index++) {
    if (before[index] !== after[index] && !isEcho(before[index], after[index])) return false;
  }
  return true;
}

function isEcho(own: Lead | undefined, echo: Lead | undefined): boolean {
  if (!own || own.id !== echo?.id) return false;
  return (Object.keys(own) as (keyof Lead)[]).every(
    field =>
      field === 'updatedAt' ||
      own[field] === echo[field] ||
      JSON.stringify(own[field]) === JSON.stringify(echo[field]),
  );
}
