import { useTranslation } from 'react-i18next';
import type { AssignmentRule, RuleCondition } from '../../../../domain/model/workspace';
import { isAway } from '../../../../domain/team/away';
import { useTeam } from '../../../context/team';
import { useRuleFields } from './useRuleFields';

const MOST_NAMED = 4;

export function useRuleWords() {
  const { t } = useTranslation();
  const { members } = useTeam();
  const fields = useRuleFields();

  function describe(condition: RuleCondition) {
    const known = fields.find(each => each.key === condition.field);
    const field = known?.label ?? '';
    if ('values' in condition) {
      const values = condition.values.map(known?.kind === 'choice' ? known.format : String);
      return t('routing.is', { field, values: values.join(t('routing.or')) });
    }

    const format = known?.kind === 'range' ? known.format : String;
    const ends = { field, min: format(condition.min ?? 0), max: format(condition.max ?? 0) };
    if (condition.min === null) return t('routing.atMost', ends);
    return condition.max === null ? t('routing.atLeast', ends) : t('routing.between', ends);
  }

  return {
    conditionsOf: ({ conditions }: AssignmentRule) =>
      conditions.map(describe).join(t('routing.and')) || t('routing.everythingElse'),

    assigneesOf({ assigneeIds }: AssignmentRule, now: number) {
      const active = members.filter(member => member.active && assigneeIds.includes(member.id));
      const count = active.length;
      if (active.every(member => isAway(member, now))) return t('routing.toNobody');
      if (count > MOST_NAMED) return t('routing.toMany', { count });
      const names = active.map(({ displayName: name, backAt }) =>
        isAway({ backAt }, now) ? t('routing.awayName', { name }) : name,
      );
      return t('routing.to', { count, names: names.join(', ') });
    },
  };
}
