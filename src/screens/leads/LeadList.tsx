import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { isOverdue } from '../../../domain/leads/followUp';
import type { Lead } from '../../../domain/model/lead';
import { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingButton';
import { Column, ListGap } from '../../components/Layout';
import { ScopeNote } from '../../components/ScopeNote';
import type { LeadQuery } from '../../store/selectors/views';
import { space } from '../../theme/tokens';
import type { Selection } from '../bulk/useSelection';
import { ActiveFilters } from './ActiveFilters';
import { LeadRow, ListTimeContext } from './LeadRow';
import { NoLeads } from './NoLeads';

/** By default the list holds on to its top row, and a lead that arrives above it would stay out of sight. */
const UNANCHORED = { disabled: true };

const idOf = (lead: Lead) => lead.id;

interface Props {
  leads: readonly Lead[];
  now: number;
  selection: Selection;
  query: LeadQuery;
  onQueryChange(changes: Partial<LeadQuery>): void;
}

export function LeadList({ leads, now, selection, query, onQueryChange }: Props) {
  const navigation = useNavigation();
  const list = useRef<FlashListRef<Lead>>(null);
  const open = useCallback(
    (leadId: string) => navigation.navigate('Lead', { leadId }),
    [navigation],
  );

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <ListTimeContext value={now}>
      <FlashList
        ref={list}
        data={leads}
        keyExtractor={idOf}
        maintainVisibleContentPosition={UNANCHORED}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={ListGap}
        ListHeaderComponent={
          <Column gap="xs" style={styles.header}>
            <ScopeNote />
            <ActiveFilters filter={query.filter} onChange={filter => onQueryChange({ filter })} />
          </Column>
        }
        ListEmptyComponent={<NoLeads onShowAll={() => onQueryChange({ search: '', filter: {} })} />}
        renderItem={({ item: lead }) => (
          <LeadRow
            lead={lead}
            isOverdue={isOverdue(lead, now)}
            isTicked={selection.isOn ? selection.has(lead.id) : undefined}
            onPress={selection.isOn ? selection.toggle : open}
            onLongPress={selection.toggle}
          />
        )}
      />
    </ListTimeContext>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { paddingBottom: space.xs },
});
