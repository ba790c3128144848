import { inOrder, type AssignmentRule } from '../model/workspace';
import { isSpeltAlike, testOf, type RoutedFields } from './conditions';

export interface Assignment {
  rule: AssignmentRule;
  ownerId: string;
}

export interface Assigner {
  /** Takes a turn of the rule that claims the lead. Undefined leaves the lead to the Admin. */
  assign(lead: RoutedFields): Assignment | undefined;
  /** The new `roundRobinIndex` of each rule that took a turn, by rule id. */
  turns: ReadonlyMap<string, number>;
}

export function createAssigner(
  rules: readonly AssignmentRule[],
  isAtWork: (memberId: string) => boolean,
): Assigner {
  const staffed = inOrder(rules)
    .filter(rule => rule.assigneeIds.some(isAtWork))
    .map(rule => ({ rule, tests: rule.conditions.map(testOf), field: onlyFieldOf(rule) }));
  const turns = new Map<string, number>();

  /** The first that matches. But of rules for just "Pune" and just "Pune, MH", each keeps its own spelling. */
  function ruleFor(lead: RoutedFields) {
    const matching = staffed.filter(({ tests }) => tests.every(test => test(lead)));
    const [first] = matching;
    if (!first?.field) return first?.rule;
    const exact = matching.find(
      ({ rule, field }) =>
        field === first.field && rule.conditions.every(each => isSpeltAlike(each, lead)),
    );
    return (exact ?? first).rule;
  }

  function takeTurn(rule: AssignmentRule): Assignment | undefined {
    const { id, assigneeIds, roundRobinIndex } = rule;
    const turn = (turns.get(id) ?? roundRobinIndex) % assigneeIds.length;
    const ownerId = assigneeIds.slice(turn).find(isAtWork) ?? assigneeIds.find(isAtWork);
    if (ownerId === undefined) return undefined;
    if (assigneeIds.length > 1) turns.set(id, assigneeIds.indexOf(ownerId) + 1);
    return { rule, ownerId };
  }

  return {
    turns,
    assign(lead) {
      const rule = ruleFor(lead);
      return rule && takeTurn(rule);
    },
  };
}

function onlyFieldOf({ conditions }: AssignmentRule): string | undefined {
  return conditions.length === 1 ? conditions[0]?.field : undefined;
}
