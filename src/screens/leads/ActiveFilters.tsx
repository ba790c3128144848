import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { LeadFilter } from '../../../domain/leads/filter';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import type { LeadQuery } from '../../store/selectors/views';
import { SaveFilterButton } from './SaveFilterButton';
import { useFilterParts } from './useFilterParts';

interface Props {
  query: LeadQuery;
  onChange(filter: LeadFilter): void;
}

/** A chip for each part of the filter that is set. A tap removes it. */
export function ActiveFilters({ query, onChange }: Props) {
  const { t } = useTranslation();
  const parts = useFilterParts(query.filter).filter(part => part.text !== '');
  if (parts.length === 0) return null;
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
      <SaveFilterButton query={query} suggestedName={parts.map(part => part.text).join(', ')} />
    </ChipGroup>
  );
}
