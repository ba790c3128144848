import { useTranslation } from 'react-i18next';
import type { Member } from '../../../domain/model/member';
import { SelectField } from '../../components/SelectField';

const EVERYONE = '';

interface Props {
  members: Member[];
  /** Null for all of them. */
  value: string | null;
  hint?: string;
  onChange(memberId: string | null): void;
}

export function MemberPicker({ members, value, hint, onChange }: Props) {
  const { t } = useTranslation();
  const options = members.map(({ id, displayName, active }) => ({
    value: id,
    label: displayName,
    detail: active ? undefined : t('common.formerMember'),
  }));
  return (
    <SelectField
      label={t('team.picker.member')}
      hint={hint}
      options={[{ value: EVERYONE, label: t('team.picker.everyone') }, ...options]}
      value={value ?? EVERYONE}
      onChange={id => onChange(id === EVERYONE ? null : id)}
    />
  );
}
