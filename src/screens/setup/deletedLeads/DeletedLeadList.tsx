import { FlashList } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fold } from '../../../../domain/search/fold';
import { searchLeads } from '../../../../domain/search/searchLeads';
import { DAYS_TO_RESTORE, restorableUntil } from '../../../../domain/setup/deletedLeads';
import { formatPhone } from '../../../../domain/wording/format';
import type { DeletedLead, DeletedLeadsPage } from '../../../api/deletedLeads';
import { Button } from '../../../components/Button';
import { ListGap } from '../../../components/Layout';
import { SearchField } from '../../../components/SearchField';
import { EmptyState } from '../../../components/States';
import { useToastedAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { useIsSolo } from '../../../hooks/useIsSolo';
import { useNames } from '../../../hooks/useNames';
import { space } from '../../../theme/tokens';
import { ItemCard } from '../ItemCard';
import { RestoreSheet } from './RestoreSheet';

export function DeletedLeadList({ firstPage }: { firstPage: DeletedLeadsPage }) {
  const { t } = useTranslation();
  const [{ leads, readNext }, setListed] = useState(firstPage);
  const [restoring, setRestoring] = useState<DeletedLead | null>(null);

  const [search, setSearch] = useState('');
  const names = useNames();

  const found = useMemo(() => {
    const matching = new Set(searchLeads(leads, search));
    const isOwnerSought = (ownerId: string) =>
      fold(names.member(ownerId)).includes(fold(search.trim()));
    return leads.filter(lead => matching.has(lead) || isOwnerSought(lead.ownerId));
  }, [leads, search, names]);

  const showMore = useToastedAction(async (pages: number) => {
    for (let read = readNext, left = pages; read && left > 0; left--) {
      const page = await read();
      setListed(listed => ({ ...page, leads: [...listed.leads, ...page.leads] }));
      read = page.readNext;
    }
  });

  function searchAll(text: string) {
    setSearch(text);
    if (readNext) showMore.run(Infinity);
  }
  const unlist = (id: string) =>
    setListed(listed => ({ ...listed, leads: listed.leads.filter(lead => lead.id !== id) }));

  if (leads.length === 0 && !readNext) {
    return (
      <EmptyState
        icon={Trash}
        title={t('setup.deleted.none')}
        message={t('setup.deleted.pitch', { days: DAYS_TO_RESTORE })}
      />
    );
  }
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('setup.deleted.search')} value={search} onChangeText={searchAll} />
      </View>
      <FlashList
        data={found}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          readNext ? null : <EmptyState icon={Trash} title={t('setup.deleted.noMatch')} />
        }
        keyExtractor={lead => lead.id}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={ListGap}
        renderItem={({ item }) => <DeletedCard lead={item} onRestore={() => setRestoring(item)} />}
        ListFooterComponent={
          readNext && (
            <Button
              variant="quiet"
              label={t('setup.deleted.showMore')}
              isBusy={showMore.isBusy}
              onPress={() => showMore.run(1)}
            />
          )
        }
      />
      {restoring && (
        <RestoreSheet
          lead={restoring}
          onRestored={() => unlist(restoring.id)}
          onClose={() => setRestoring(null)}
        />
      )}
    </>
  );
}

function DeletedCard({ lead, onRestore }: { lead: DeletedLead; onRestore(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const isSolo = useIsSolo();
  const contact = lead.phone ? formatPhone(lead.phone) : lead.email;
  const keptUntil = t('setup.deleted.keptUntil', {
    day: format.day(restorableUntil(lead.deletedAt)),
  });
  const owner = !isSolo && t('common.ownedBy', { name: names.member(lead.ownerId) });
  return (
    <ItemCard title={lead.name} detail={[contact, owner, keptUntil].filter(Boolean).join('\n')}>
      <Button
        variant="quiet"
        label={t('setup.deleted.restore')}
        aria-label={t('setup.deleted.restoreNamed', { name: lead.name })}
        onPress={onRestore}
      />
    </ItemCard>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.md },
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
