import FlaskConical from 'lucide-react-native/icons/flask-conical';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FALLBACK_SOURCE } from '../../../../domain/leadFields/schema';
import { longestServingAdmin } from '../../../../domain/leads/assignment';
import type { AssignmentRule } from '../../../../domain/model/workspace';
import { readAmount } from '../../../../domain/readers/amount';
import { createAssigner } from '../../../../domain/routing/assigner';
import { keyOfCustomField } from '../../../../domain/routing/conditions';
import { isAtWork } from '../../../../domain/team/away';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { SelectField } from '../../../components/SelectField';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useTeam } from '../../../context/team';
import { useRuleFields } from './useRuleFields';
import { useRuleWords } from './useRuleWords';

/** Asks for the fields that the rules look at, and says who would get such a lead. */
export function SampleLeadCard({ rules, now }: { rules: AssignmentRule[]; now: number }) {
  const { t } = useTranslation();
  const words = useRuleWords();
  const { members, membersById, workspace } = useTeam();
  const [typed, setTyped] = useState<Partial<Record<string, string>>>({});
  const fields = useRuleFields().filter(({ key }) =>
    rules.some(rule => rule.conditions.some(({ field }) => field === key)),
  );

  function valueOf(key: string): string | null {
    const text = typed[key] ?? '';
    const isAmount = fields.some(field => field.key === key && field.kind === 'range');
    return (isAmount ? readAmount(text)?.toString() : text) || null;
  }

  const atWorkIds = new Set(members.filter(each => isAtWork(each, now)).map(each => each.id));
  const assignment = createAssigner(rules, id => atWorkIds.has(id)).assign({
    city: valueOf('city'),
    area: valueOf('area'),
    source: valueOf('source') ?? FALLBACK_SOURCE,
    dealValue: readAmount(typed.dealValue ?? ''),
    custom: Object.fromEntries(
      workspace.customFields.flatMap(({ id }) => {
        const value = valueOf(keyOfCustomField(id));
        return value === null ? [] : [[id, value]];
      }),
    ),
  });
  const owner = (assignment && membersById.get(assignment.ownerId)) ?? longestServingAdmin(members);

  if (fields.length === 0) return null;
  return (
    <Card icon={FlaskConical} title={t('routing.sample.title')}>
      <Banner icon={UserCheck} text={t('routing.sample.goesTo', { name: owner.displayName })}>
        <Text variant="caption">
          {assignment
            ? t('routing.sample.byRule', { rule: words.conditionsOf(assignment.rule) })
            : t('routing.sample.byNoRule')}
        </Text>
      </Banner>
      {fields.map(field => {
        const { key, label } = field;
        const type = (text: string) => setTyped({ ...typed, [key]: text });
        return field.kind === 'choice' ? (
          <SelectField
            key={key}
            label={label}
            options={field.choices.map(value => ({ value, label: field.format(value) }))}
            value={typed[key]}
            onChange={type}
            onClear={() => type('')}
          />
        ) : (
          <TextField key={key} label={label} value={typed[key] ?? ''} onChangeText={type} />
        );
      })}
      <Text variant="caption" color="muted">
        {t('routing.sample.hint')}
      </Text>
    </Card>
  );
}
