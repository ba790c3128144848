import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { LEAD_LIMITS } from '../../../../domain/leadFields/schema';
import type { AssignmentRule, RuleCondition } from '../../../../domain/model/workspace';
import { readAmount } from '../../../../domain/readers/amount';
import { tidyText } from '../../../../domain/readers/text';
import { saveRule } from '../../../../domain/routing/calls';
import { useTeam } from '../../../context/team';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { newId } from '../../../utils/newId';
import { readBy } from '../../../utils/readBy';
import { useRuleFields } from './useRuleFields';

export type RuleForm = ReturnType<typeof useRuleForm>;

export const blankCondition = (field: string) => ({ field, values: [''], min: '', max: '' });

function asTyped(condition: RuleCondition) {
  const blank = blankCondition(condition.field);
  if ('values' in condition) return { ...blank, values: condition.values };
  return { ...blank, min: String(condition.min ?? ''), max: String(condition.max ?? '') };
}

export function useRuleForm(rule: AssignmentRule | undefined) {
  const { membersById } = useTeam();
  return useSchemaForm(saveRule.input.extend({ conditions: z.array(useConditionSchema()) }), {
    id: rule?.id ?? newId(),
    conditions: rule?.conditions.map(asTyped) ?? [blankCondition('city')],
    assigneeIds: rule?.assigneeIds.filter(id => membersById.get(id)?.active) ?? [],
  });
}

function useConditionSchema() {
  const { t } = useTranslation();
  const fields = useRuleFields();
  const end = readBy(readAmount, t('common.notValid'));
  const spelling = z.string().overwrite(tidyText).max(LEAD_LIMITS.customValue);

  return z
    .object({ field: z.string(), values: z.array(spelling), min: end, max: end })
    .transform(({ field: key, values: typed, min, max }, context): RuleCondition => {
      function refuse(part: string, message: string) {
        context.addIssue({ code: 'custom', path: [part], message });
        return z.NEVER;
      }
      const field = fields.find(each => each.key === key);
      if (!field) return refuse('field', t('common.required'));
      if (field.kind !== 'range') {
        const values = [...new Set(typed.filter(value => value !== ''))];
        if (values.length === 0) return refuse('values', t('common.required'));
        return { field: field.key, values };
      }
      if (min === null && max === null) return refuse('max', t('routing.form.noRange'));
      if ((min ?? 0) > (max ?? Infinity)) return refuse('max', t('routing.form.backwardRange'));
      return { field: field.key, min, max };
    });
}
