import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { LeadFilter } from '../../../domain/leads/filter';
import { Chip } from '../../components/Chip';
import type { LeadQuery } from '../../store/selectors/views';
import { space } from '../../theme/tokens';
import { FilterSheet } from './FilterSheet';
import { useFilterParts, type FilterPart } from './useFilterParts';
import { useSavedFilters } from './useSavedFilters';

interface Props {
  filter: LeadFilter;
  onChange(changes: Partial<LeadQuery>): void;
}

/** A chip that switches each saved filter on or off, then one that opens each part of the filter. */
export const FilterChips = memo(({ filter, onChange }: Props) => {
  const { t } = useTranslation();
  const { saved, active } = useSavedFilters(filter);
  const offeredParts = useFilterParts(filter).filter(part => part.isOffered);
  const [openPart, setOpenPart] = useState<FilterPart | null>(null);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {saved.map(({ name, ...view }) => (
          <Chip
            key={name}
            icon={Bookmark}
            label={name}
            isSelected={name === active?.name}
            onPress={() => onChange(name === active?.name ? { filter: {} } : view)}
          />
        ))}
        {offeredParts.map(part => (
          <Chip
            key={part.id}
            label={part.label}
            aria-label={t('leads.filterBy', { label: part.label })}
            endIcon={ChevronDown}
            isSelected={part.text !== ''}
            onPress={() => setOpenPart(part)}
          />
        ))}
      </ScrollView>
      {openPart && (
        <FilterSheet
          part={openPart}
          filter={filter}
          onChange={changed => onChange({ filter: changed })}
          onClose={() => setOpenPart(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: 2 },
});
