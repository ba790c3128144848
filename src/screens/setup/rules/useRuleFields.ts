import { useTranslation } from 'react-i18next';
import type { RangeCondition, TextCondition } from '../../../../domain/model/workspace';
import { keyOfCustomField } from '../../../../domain/routing/conditions';
import { formatNumber } from '../../../../domain/wording/format';
import { useTeam } from '../../../context/team';
import { useFormat } from '../../../hooks/useFormat';
import { useNames } from '../../../hooks/useNames';

/** A field of a lead that a rule can look at. */
export type RuleField = { label: string; isRemoved?: boolean } & (
  | { kind: 'text'; key: TextCondition['field'] }
  | {
      kind: 'choice';
      key: TextCondition['field'];
      choices: string[];
      format(choice: string): string;
    }
  | { kind: 'range'; key: RangeCondition['field']; format(amount: number): string }
);

export function useRuleFields(): RuleField[] {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const { sources, customFields } = useTeam().workspace;

  const custom = customFields.flatMap(({ id, type, label, choices, removed }): RuleField[] => {
    const field = { key: keyOfCustomField(id), label, isRemoved: removed };
    if (type === 'date') return [];
    if (type === 'number') return [{ ...field, kind: 'range', format: formatNumber }];
    return [{ ...field, kind: type, choices, format: String }];
  });
  return [
    { kind: 'text', key: 'city', label: t('common.fields.city') },
    {
      kind: 'choice',
      key: 'source',
      label: t('common.fields.source'),
      choices: sources,
      format: names.source,
    },
    { kind: 'text', key: 'area', label: t('common.fields.area') },
    { kind: 'range', key: 'dealValue', label: t('common.fields.dealValue'), format: format.money },
    ...custom,
  ];
}
