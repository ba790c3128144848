import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { sortByNext } from '../../../domain/leads/sort';
import type { Lead } from '../../../domain/model/lead';
import { Column, Divider } from '../../components/Layout';
import { ScopeNote } from '../../components/ScopeNote';
import { useTeam } from '../../context/team';
import type { LeadQuery } from '../../store/selectors/views';
import { space } from '../../theme/tokens';
import type { Selection } from '../bulk/useSelection';
import { ActiveFilters } from './ActiveFilters';
import { LeadRow } from './LeadRow';
import { NoLeads } from './NoLeads';

/** By default the list holds on to its top row, and a lead that arrives above it would stay out of sight. */
const UNANCHORED = { disabled: true };

const idOf = (lead: Lead) => lead.id;

interface QueryProps {
  query: LeadQuery;
  onQueryChange(changes: Partial<LeadQuery>): void;
}

interface Props extends QueryProps {
  leads: readonly Lead[];
  selection: Selection;
}

export function LeadList({ leads, selection, query, onQueryChange }: Props) {
  const list = useRef<FlashListRef<Lead>>(null);
  const dateFields = useTeam().workspace.customFields.filter(field => field.type === 'date');
  const dateField =
    dateFields.find(field => query.sort === sortByNext(field)) ??
    dateFields.find(field => query.filter.custom?.[field.id]);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlashList
      ref={list}
      data={leads}
      keyExtractor={idOf}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={<Header query={query} onQueryChange={onQueryChange} />}
      ListFooterComponent={leads.length > 0 ? Divider : null}
      ListEmptyComponent={<NoLeads onShowAll={() => onQueryChange({ search: '', filter: {} })} />}
      renderItem={({ item: lead }) => (
        <LeadRow
          lead={lead}
          search={query.search}
          dateField={dateField}
          isTicked={selection.isOn ? selection.has(lead.id) : undefined}
          onToggle={selection.toggle}
        />
      )}
    />
  );
}

const Header = memo(({ query, onQueryChange }: QueryProps) => (
  <Column gap="xs" style={styles.header}>
    <ScopeNote />
    <ActiveFilters query={query} onChange={filter => onQueryChange({ filter })} />
  </Column>
));

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg },
});
