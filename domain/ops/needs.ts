import { refuse } from '../refusal';
import type { OpDocuments } from './outcome';

// Each gives a document that an op cannot do without, or refuses the op.

export function liveLead({ lead }: OpDocuments) {
  if (!lead || lead.deletedAt !== null) throw refuse('leadGone');
  return lead;
}

export function existingStage({ stage }: OpDocuments) {
  if (!stage) throw refuse('stageGone');
  return stage;
}

export function activeRecipient({ recipient }: OpDocuments) {
  if (!recipient?.active) throw refuse('memberGone');
  return recipient;
}
