import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../domain/model/lead';
import { OptionSheet } from '../../components/OptionSheet';
import { PickerField } from '../../components/PickerField';
import { useScreenSelector } from '../../hooks/useStore';
import { selectLeads } from '../../store/selectors/leads';

interface Props {
  lead: Lead | undefined;
  onChange(leadId: string | null): void;
}

/** Chooses the lead that a new task is about. */
export function LeadField({ lead, onChange }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('tasks.form.lead')}
        text={lead?.name ?? null}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && <LeadSheet lead={lead} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Apart from the field, so that the leads are walked only while it is open. */
function LeadSheet({ lead, onChange, onClose }: Props & { onClose(): void }) {
  const { t } = useTranslation();
  const leads = useScreenSelector(selectLeads);
  const options = useMemo(
    () =>
      leads.map(({ id, name, phone, email }) => ({
        value: id,
        label: name,
        detail: phone ?? email ?? undefined,
      })),
    [leads],
  );
  return (
    <OptionSheet
      title={t('tasks.form.lead')}
      options={options}
      value={lead?.id}
      onPick={onChange}
      onClose={onClose}
    />
  );
}
