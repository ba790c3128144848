import { gapsIn, placeholderLabel } from '../../../domain/leads/placeholders';
import { templatesOf, type Step } from '../../../domain/sequences/sequence';
import { SEQUENCE_WORDING } from '../../../domain/sequences/wording';
import { contextFor, type ClaimedStep, type StepResult, type WhatsAppState } from './channel';
import { MENDING_RECHECKED_AFTER, SERVICE_RETRIED_AFTER } from './holds';

type DueStep = Pick<ClaimedStep, 'step' | 'lead' | 'owner' | 'workspace'>;

/** What becomes of a step that cannot or must not be sent. Null for one that can go. */
export function obstacleTo(due: DueStep, whatsApp: WhatsAppState): StepResult | null {
  return whatsAppObstacle(due.step, whatsApp) ?? gapObstacle(due);
}

function whatsAppObstacle(step: Step, state: WhatsAppState): StepResult | null {
  if (step.channel !== 'whatsapp') return null;
  if (state === 'absent') return { kind: 'skipped', event: 'stepSkippedNoWhatsApp' };
  if (!step.template) return { kind: 'held', by: 'needsTemplate', wait: MENDING_RECHECKED_AFTER };
  return state === 'down'
    ? { kind: 'held', by: 'whatsAppDown', wait: SERVICE_RETRIED_AFTER }
    : null;
}

/** "Homes in ." must never go out in the business's name. */
function gapObstacle(due: DueStep): StepResult | null {
  const text = templatesOf(due.step).join('\n');
  const gaps = gapsIn(text, contextFor(due, text));
  if (gaps.length === 0) return null;
  const language = due.owner?.language ?? 'en';
  const fields = gaps.map(name => placeholderLabel(name, due.workspace, language)).join(', ');
  return { kind: 'failed', isFinal: true, detail: SEQUENCE_WORDING[language].hasGaps(fields) };
}
