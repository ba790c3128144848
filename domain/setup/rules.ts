import { upserted } from '../lists';
import type { AssignmentRule } from '../model/workspace';
import { sameText } from '../readers/text';
import { SETUP_LIMITS } from './limits';
import { refuseSetup } from './refusal';

export type RuleDraft = Omit<AssignmentRule, 'order' | 'roundRobinIndex'>;

/** The rules with one added at the end, or changed in its place with its rotation kept. */
export function withRule(rules: readonly Omit<AssignmentRule, 'order'>[], draft: RuleDraft) {
  const others = rules.filter(rule => rule.id !== draft.id);
  if (others.some(rule => rule.field === draft.field && sameText(rule.value, draft.value)))
    throw refuseSetup('ruleRepeated');
  if (others.length >= SETUP_LIMITS.rules)
    throw refuseSetup('tooManyRules', { max: SETUP_LIMITS.rules });

  const assigneeIds = [...new Set(draft.assigneeIds)];
  const roundRobinIndex = rules.find(rule => rule.id === draft.id)?.roundRobinIndex ?? 0;
  return upserted(rules, [{ ...draft, assigneeIds, roundRobinIndex }]);
}
