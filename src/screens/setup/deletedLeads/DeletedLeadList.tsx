import { FlashList } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DAYS_TO_RESTORE, restorableUntil } from '../../../../domain/setup/deletedLeads';
import { formatPhone } from '../../../../domain/wording/format';
import type { DeletedLead, DeletedLeadsPage } from '../../../api/deletedLeads';
import { Button } from '../../../components/Button';
import { ListGap } from '../../../components/Layout';
import { EmptyState } from '../../../components/States';
import { useToastedAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { space } from '../../../theme/tokens';
import { ItemCard } from '../ItemCard';
import { RestoreSheet } from './RestoreSheet';

export function DeletedLeadList({ firstPage }: { firstPage: DeletedLeadsPage }) {
  const { t } = useTranslation();
  const [{ leads, readNext }, setListed] = useState(firstPage);
  const [restoring, setRestoring] = useState<DeletedLead | null>(null);

  const showMore = useToastedAction(async (read: () => Promise<DeletedLeadsPage>) => {
    const page = await read();
    setListed(listed => ({ ...page, leads: [...listed.leads, ...page.leads] }));
  });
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
      <FlashList
        data={leads}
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
              onPress={() => showMore.run(readNext)}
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
  const contact = lead.phone ? formatPhone(lead.phone) : lead.email;
  const keptUntil = t('setup.deleted.keptUntil', {
    day: format.day(restorableUntil(lead.deletedAt)),
  });
  return (
    <ItemCard title={lead.name} detail={contact ? `${contact}\n${keptUntil}` : keptUntil}>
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
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
