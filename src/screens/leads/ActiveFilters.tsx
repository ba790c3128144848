import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { LeadFilter } from '../../../domain/leads/filter';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { useFilterParts } from './useFilterParts';

interface Props {
  filter: LeadFilter;
  onChange(filter: LeadFilter): void;
}

/** A chip for each part of the filter that is set. A tap removes it. */
export function ActiveFilters({ filter, onChange }: Props) {
  const { t } = useTranslation();
  const parts = useFilterParts(filter).filter(part => part.text !== '');
  return (
    <ChipGroup>
      {parts.map(({ id, label, text, filterWithout }) => (
        <Chip
          key={id}
          label={`${label}: ${text}`}
          aria-label={t('leads.removeFilter', { label, text })}
          endIcon={X}
          onPress={() => onChange(filterWithout)}
        />
      ))}
      {parts.length > 1 && (
        <Button variant="quiet" label={t('leads.clearFilters')} onPress={() => onChange({})} />
      )}
    </ChipGroup>
  );
}
