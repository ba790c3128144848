import { useTranslation } from 'react-i18next';
import type { FieldValue } from '../../../domain/ops/conflicts';
import type { Change, LeadEdit } from '../../../domain/ops/op';
import type { PendingOp } from '../../store/queue';
import { useFieldWords } from './useFieldWords';

/** Says what an op is, whom it is about and when it was made, and lists what the member entered. */
export function useOpWords() {
  const { t } = useTranslation();
  const words = useFieldWords();

  return (op: PendingOp) => ({
    what: t(op.op === 'logActivity' ? `sync.logs.${op.payload.type}` : `sync.ops.${op.op}`),
    detail: [op.subject, words.value('createdAt', op.createdAt)].filter(Boolean).join(' · '),
    entered: Object.entries(enteredValues(op))
      .filter(([, value]) => op.op === 'editLead' || String(value ?? '') !== '')
      .map(([field, value = null]) => `${words.label(field)}: ${words.value(field, value)}`),
  });
}

function enteredValues({ op, payload }: Change): Partial<Record<string, FieldValue>> {
  switch (op) {
    case 'createLead':
      return flattened(payload.fields);
    case 'editLead':
      return flattened(payload.after);
    case 'moveLead':
      return { stageId: payload.toStageId, lostReason: payload.lostReason };
    case 'undoMove':
      return { stageId: payload.toStageId };
    case 'correctWonDate':
      return { wonAt: payload.wonAt };
    case 'reassignLead':
      return { ownerId: payload.toOwnerId };
    case 'markOccasion':
      return { [`custom.${payload.fieldId}`]: payload.day, done: payload.day !== null };
    case 'dismissOffer':
      return { dismissed: payload.address };
    case 'logActivity':
    case 'editActivity': {
      const { summary, outcome, durationMin } = payload;
      return { summary, outcome, durationMin };
    }
    case 'createTask': {
      const { dueAt, place, assigneeId } = payload;
      return { dueAt, place, assigneeId };
    }
    case 'editTask':
      return payload.after;
    case 'reassignTask':
      return { assigneeId: payload.toAssigneeId };
    case 'deleteLead':
    case 'markAnswered':
    case 'removeActivity':
    case 'deleteTask':
      return {};
  }
}

function flattened({ custom = {}, ...standard }: LeadEdit) {
  const customValues = Object.entries(custom).map(
    ([id, value]) => [`custom.${id}`, value] as const,
  );
  return { ...standard, ...Object.fromEntries(customValues) };
}
