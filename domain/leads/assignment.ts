import type { LeadFields } from '../leadFields/schema';
import type { Member } from '../model/member';
import { inOrder, type AssignmentRule } from '../model/workspace';
import { sameText } from '../readers/text';

export interface Assigner {
  /** The next lead's owner. Each call takes a turn of the rule that matched. */
  nextOwner(lead: Pick<LeadFields, AssignmentRule['field']>): string;
  /** The new `roundRobinIndex` of each rule that took a turn, by rule id. */
  turns: ReadonlyMap<string, number>;
}

export function createAssigner(
  rules: readonly AssignmentRule[],
  members: readonly Member[],
): Assigner {
  const activeIds = new Set(members.filter(member => member.active).map(member => member.id));
  const staffedRules = inOrder(rules)
    .map(rule => ({ ...rule, assigneeIds: rule.assigneeIds.filter(id => activeIds.has(id)) }))
    .filter(rule => rule.assigneeIds.length > 0);
  const adminId = longestServingAdmin(members).id;
  const turns = new Map<string, number>();

  return {
    turns,
    nextOwner(lead) {
      const rule = staffedRules.find(each => sameText(lead[each.field] ?? '', each.value));
      if (!rule) return adminId;
      const turn = (turns.get(rule.id) ?? rule.roundRobinIndex) % rule.assigneeIds.length;
      if (rule.assigneeIds.length > 1) turns.set(rule.id, turn + 1);
      return rule.assigneeIds[turn] ?? adminId;
    },
  };
}

export function longestServingAdmin(members: readonly Member[]): Member {
  const [admin] = members
    .filter(member => member.active && member.role === 'admin')
    .sort((a, b) => a.joinedAt - b.joinedAt);
  if (!admin) throw new Error('The workspace has no active Admin');
  return admin;
}
