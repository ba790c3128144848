import type { Lead } from '../../../domain/model/lead';

export function LeadSequences(_: { lead: Lead }) {
  return null;
}
