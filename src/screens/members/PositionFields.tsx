import { useTranslation } from 'react-i18next';
import type { Position } from '../../../domain/members/calls';
import { isActiveManager } from '../../../domain/members/roster';
import { ROLES } from '../../../domain/model/member';
import { Field } from '../../components/Field';
import { Segmented } from '../../components/Segmented';
import { SelectField } from '../../components/SelectField';
import { useTeam } from '../../context/team';

interface Props {
  value: Position;
  onChange(position: Position): void;
  /** Whose position it is, since nobody manages themselves. */
  memberId?: string;
}

export function PositionFields({ value, onChange, memberId }: Props) {
  const { t } = useTranslation();
  const { members } = useTeam();
  const managers = members.filter(member => isActiveManager(member) && member.id !== memberId);

  return (
    <>
      <Field label={t('members.role')} hint={t(`members.roleHints.${value.role}`)}>
        <Segmented
          options={ROLES.map(role => ({ value: role, label: t(`common.roles.${role}`) }))}
          value={value.role}
          onChange={role =>
            onChange({ role, managerId: role === 'agent' ? value.managerId : null })
          }
        />
      </Field>
      {value.role === 'agent' && managers.length > 0 && (
        <SelectField
          label={t('members.reportsTo')}
          options={[
            { value: null, label: t('members.noManager') },
            ...managers.map(manager => ({ value: manager.id, label: manager.displayName })),
          ]}
          value={value.managerId}
          onChange={managerId => onChange({ ...value, managerId })}
        />
      )}
    </>
  );
}
