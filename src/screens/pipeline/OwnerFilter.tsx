import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../domain/model/member';
import { Chip } from '../../components/Chip';
import { OptionSheet } from '../../components/OptionSheet';

interface Props {
  owners: readonly Member[];
  chosen: Member | undefined;
  onChange(ownerId: string | null): void;
}

export function OwnerFilter({ owners, chosen, onChange }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = chosen?.displayName ?? t('pipeline.everyone');
  return (
    <>
      <Chip
        icon={Users}
        endIcon={ChevronDown}
        label={label}
        aria-label={`${t('common.fields.ownerId')}: ${label}`}
        isSelected={chosen !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('common.fields.ownerId')}
          options={[
            { value: null, label: t('pipeline.everyone') },
            ...owners.map(owner => ({ value: owner.id, label: owner.displayName })),
          ]}
          value={chosen?.id ?? null}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
