import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../domain/model/lead';
import { searchLeads } from '../../../domain/search/searchLeads';
import { formatPhone } from '../../../domain/wording/format';
import { ListRow } from '../../components/ListRow';
import { PickerField } from '../../components/PickerField';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Tick } from '../../components/Toggles';
import { useScreenSelector } from '../../hooks/useStore';
import { selectLeads } from '../../store/selectors/leads';

const MOST_SHOWN = 30;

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

  function pick(leadId: string) {
    onClose();
    onChange(leadId);
  }

  return (
    <Sheet title={t('tasks.form.lead')} onClose={onClose}>
      <LeadChoices leads={leads} lead={lead} onChange={pick} />
    </Sheet>
  );
}

function LeadChoices({ leads, lead, onChange }: Props & { leads: readonly Lead[] }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const found = searchLeads(leads, search);

  return (
    <>
      <SearchField label={t('leads.search')} value={search} onChangeText={setSearch} />
      {found.slice(0, MOST_SHOWN).map(({ id, name, phone, email }) => (
        <ListRow
          key={id}
          title={name}
          detail={phone ? formatPhone(phone) : (email ?? undefined)}
          role="radio"
          aria-checked={id === lead?.id}
          onPress={() => onChange(id)}
          end={<Tick round isChecked={id === lead?.id} />}
        />
      ))}
      {found.length === 0 && <Text color="muted">{t('common.noOptions')}</Text>}
      {found.length > MOST_SHOWN && (
        <Text color="muted">{t('common.moreOptions', { count: found.length - MOST_SHOWN })}</Text>
      )}
    </>
  );
}
