import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LEAD_SORTS, sortByNext, type LeadSort } from '../../../domain/leads/sort';
import { fieldsInUse } from '../../../domain/model/workspace';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { OptionSheet, type Option } from '../../components/OptionSheet';
import { SearchField } from '../../components/SearchField';
import { useTeam } from '../../context/team';
import type { LeadQuery } from '../../store/selectors/views';
import { space } from '../../theme/tokens';
import { FilterChips } from './FilterChips';

interface Props {
  query: LeadQuery;
  onChange(changes: Partial<LeadQuery>): void;
}

/** The search box, the sort, and the chips of the filters. */
export const QueryBar = memo(({ query, onChange }: Props) => {
  const { t } = useTranslation();
  return (
    <Column>
      <Row style={styles.search}>
        <Column grow>
          <SearchField
            label={t('leads.search')}
            value={query.search}
            onChangeText={search => onChange({ search })}
          />
        </Column>
        <SortButton sort={query.sort} onPick={sort => onChange({ sort })} />
      </Row>
      <FilterChips filter={query.filter} onChange={onChange} />
    </Column>
  );
});

function SortButton({ sort, onPick }: { sort: LeadSort; onPick(sort: LeadSort): void }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const dateFields = fieldsInUse(useTeam().workspace).filter(field => field.type === 'date');
  const options: Option<LeadSort>[] = [
    ...LEAD_SORTS.map(value => ({ value, label: t(`leads.sorts.${value}`) })),
    ...dateFields.map(field => ({
      value: sortByNext(field),
      label: t('leads.sorts.next', { label: field.label }),
    })),
  ];
  const chosen = options.find(option => option.value === sort)?.label ?? t('common.notSet');

  return (
    <>
      <IconButton
        icon={ArrowUpDown}
        label={`${t('leads.sortBy')}: ${chosen}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('leads.sortBy')}
          options={options}
          value={sort}
          onPick={onPick}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg },
});
