import type { Lead } from '../../../domain/model/lead';

export function EnrolSheet(_: { lead: Lead; onClose(): void }) {
  return null;
}
