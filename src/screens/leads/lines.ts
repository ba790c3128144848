import type { Lead } from '../../../domain/model/lead';

/** The facts that are there, with a dot between each two. */
export function inOneLine(...facts: (string | null | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** What tells one of a person's deals from another. Empty if the lead has neither. */
export function dealLineOf({ dealName, company }: Lead): string {
  return inOneLine(dealName, company);
}
