import type { Lead } from '../../../domain/model/lead';

export function LeadTasks(_: { lead: Lead }) {
  return null;
}
