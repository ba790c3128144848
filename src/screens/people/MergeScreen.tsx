import { StackActions, useNavigation, type RouteProp } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addressesOf, sharesAddressWith } from '../../../domain/leadFields/addresses';
import type { Lead } from '../../../domain/model/lead';
import { searchLeads } from '../../../domain/search/searchLeads';
import { formatPhone } from '../../../domain/wording/format';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Column, ListGap } from '../../components/Layout';
import { StageBadge } from '../../components/LeadBadges';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { useStoreSelector } from '../../hooks/useStore';
import { selectLead, selectLeads } from '../../store/selectors/leads';
import { selectSearchScope } from '../../store/selectors/search';
import { space } from '../../theme/tokens';
import { MissingLead } from '../leadDetail/MissingLead';
import { MergeSheet } from './MergeSheet';
import type { PeopleRoutes } from './routes';
import { useDealWords } from './useDealWords';

export function MergeScreen({ route }: { route: RouteProp<PeopleRoutes, 'Merge'> }) {
  const { leadId } = route.params;
  const navigation = useNavigation();
  const held = useStoreSelector(state => selectLead(state, leadId));
  const [pair, setPair] = useState<[Lead, Lead]>();
  // A lead that is merged away can leave the phone before the server's reply comes.
  const lead = held ?? pair?.[0];
  if (!lead) return <MissingLead leadId={leadId} />;

  function show(kept: Lead) {
    if (navigation.isFocused())
      navigation.dispatch(StackActions.popTo('Lead', { leadId: kept.id }));
  }

  return (
    <>
      <Candidates lead={lead} onPick={other => setPair([lead, other])} />
      {pair && <MergeSheet leads={pair} onDone={show} onClose={() => setPair(undefined)} />}
    </>
  );
}

function Candidates({ lead, onPick }: { lead: Lead; onPick(other: Lead): void }) {
  const { t } = useTranslation();
  const words = useDealWords();
  const leads = useStoreSelector(selectLeads);
  const scope = useStoreSelector(selectSearchScope);
  const [search, setSearch] = useState('');
  const isSearching = search.trim() !== '';

  const candidates = useMemo(() => {
    const found = searchLeads(leads, isSearching ? search : lead.name, scope);
    const sharing = isSearching ? [] : leads.filter(sharesAddressWith(lead));
    return [...sharing, ...found.filter(each => !sharing.includes(each))].filter(
      each => each.id !== lead.id,
    );
  }, [leads, scope, lead, search, isSearching]);

  return (
    <Screen title={t('people.merge.title')} subtitle={lead.name}>
      <Column gap="sm" style={styles.gutter}>
        <SearchField label={t('people.merge.search')} value={search} onChangeText={setSearch} />
        {!isSearching && candidates.length > 0 && (
          <Text variant="caption" color="muted">
            {t('people.merge.likely')}
          </Text>
        )}
      </Column>
      <FlashList
        data={candidates}
        keyExtractor={each => each.id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.gutter}
        ItemSeparatorComponent={ListGap}
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            title={t(isSearching ? 'people.merge.noneFound' : 'people.merge.noneLikely')}
            message={t('people.merge.searchHint')}
          />
        }
        renderItem={({ item }) => (
          <Card style={styles.candidate}>
            <ListRow
              start={<Avatar name={item.name} />}
              title={item.name}
              detail={words.facts(item, formatPhone(addressesOf(item)[0] ?? ''), item.dealName)}
              badge={<StageBadge stageId={item.stageId} />}
              end={null}
              onPress={() => onPick(item)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: space.lg, paddingBottom: space.md },
  candidate: { padding: space.md },
});
