import { upserted } from '../lists';
import type { AssignmentRule, RuleCondition, TextCondition } from '../model/workspace';
import { sameText } from '../readers/text';
import { refusalsOf } from '../refusal';

export const RULE_LIMITS = { rules: 100, conditions: 6, spellings: 100, assignees: 200 } as const;

export type RoutingRefusal = 'ruleRepeated' | 'tooManyRules' | 'fieldGone';
export const refuseRouting = refusalsOf<RoutingRefusal>('routing');

type ListedRule = Omit<AssignmentRule, 'order'>;
export type RuleDraft = Omit<ListedRule, 'roundRobinIndex'>;

export function takesEverythingElse({ conditions }: Pick<AssignmentRule, 'conditions'>): boolean {
  return conditions.length === 0;
}

export function withEverythingElseLast(rules: readonly ListedRule[]): ListedRule[] {
  return [
    ...rules.filter(rule => !takesEverythingElse(rule)),
    ...rules.filter(takesEverythingElse),
  ];
}

/** The rules with one added at the end, or changed in its place with its rotation kept. */
export function withRule(rules: readonly ListedRule[], draft: RuleDraft): ListedRule[] {
  const others = rules.filter(rule => rule.id !== draft.id);
  if (others.some(rule => signatureOf(rule.conditions) === signatureOf(draft.conditions)))
    throw refuseRouting('ruleRepeated');
  if (others.length >= RULE_LIMITS.rules)
    throw refuseRouting('tooManyRules', { max: RULE_LIMITS.rules });

  const assigneeIds = [...new Set(draft.assigneeIds)];
  const roundRobinIndex = rules.find(rule => rule.id === draft.id)?.roundRobinIndex ?? 0;
  return withEverythingElseLast(upserted(rules, [{ ...draft, assigneeIds, roundRobinIndex }]));
}

/** The same for conditions that differ only in order or in case. */
function signatureOf(conditions: RuleCondition[]): string {
  const lines = conditions.map(condition => {
    const terms =
      'values' in condition
        ? condition.values.map(value => value.toLowerCase()).sort()
        : [condition.min, condition.max];
    return JSON.stringify([condition.field, terms]);
  });
  return lines.sort().join();
}

/** The rule as it follows a renamed source or choice. The same object if it does not name it. */
export function withValueRenamed(
  rule: AssignmentRule,
  field: TextCondition['field'],
  from: string,
  to: string,
): AssignmentRule {
  const isRenamed = (value: string) => sameText(value, from) && value !== to;
  const conditions = rule.conditions.map(condition =>
    condition.field === field && 'values' in condition && condition.values.some(isRenamed)
      ? { field, values: [...new Set(condition.values.map(each => (isRenamed(each) ? to : each)))] }
      : condition,
  );
  const isUnchanged = conditions.every((each, index) => each === rule.conditions[index]);
  return isUnchanged ? rule : { ...rule, conditions };
}
