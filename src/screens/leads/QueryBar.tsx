import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { LEAD_SORTS } from '../../../domain/leads/sort';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { OptionSheet } from '../../components/OptionSheet';
import { SearchField } from '../../components/SearchField';
import type { LeadQuery } from '../../store/selectors/views';
import { space } from '../../theme/tokens';
import { FilterSheet } from './FilterSheet';
import { useFilterParts, type FilterPart } from './useFilterParts';

interface Props {
  query: LeadQuery;
  onChange(changes: Partial<LeadQuery>): void;
}

/** The search box, the sort, and a chip that opens each filter. */
export function QueryBar({ query, onChange }: Props) {
  const { t } = useTranslation();
  const offeredParts = useFilterParts(query.filter).filter(part => part.isOffered);
  const [openPart, setOpenPart] = useState<FilterPart | null>(null);
  const [isSorting, setIsSorting] = useState(false);

  return (
    <Column gap="xs">
      <Row style={styles.search}>
        <Column grow>
          <SearchField
            label={t('leads.search')}
            value={query.search}
            onChangeText={search => onChange({ search })}
          />
        </Column>
        <IconButton
          icon={ArrowUpDown}
          label={`${t('leads.sortBy')}: ${t(`leads.sorts.${query.sort}`)}`}
          onPress={() => setIsSorting(true)}
        />
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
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
          filter={query.filter}
          onChange={filter => onChange({ filter })}
          onClose={() => setOpenPart(null)}
        />
      )}
      {isSorting && (
        <OptionSheet
          title={t('leads.sortBy')}
          options={LEAD_SORTS.map(value => ({ value, label: t(`leads.sorts.${value}`) }))}
          value={query.sort}
          onPick={sort => onChange({ sort })}
          onClose={() => setIsSorting(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.xs },
});
