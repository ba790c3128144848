import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { upserted } from '../../../domain/lists';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListGap } from '../../components/Layout';
import { RemoteView } from '../../components/RemoteView';
import { useToastedAction } from '../../hooks/useAction';
import { useLoaded } from '../../hooks/useRemote';
import { space } from '../../theme/tokens';

interface Props<T> {
  /** Gives the first page, or the one after an item. Memoise it. */
  loadAfter(last?: T): Promise<T[]>;
  pageSize: number;
  header?: ReactElement;
  empty: ReactNode;
  children(item: T): ReactNode;
}

/** A long list that the server keeps, newest first, with a button for older items. */
export function PagedList<T extends { id: string }>(props: Props<T>) {
  const { loadAfter, pageSize, header, empty, children } = props;
  const { t } = useTranslation();
  const first = useLoaded(useCallback(() => loadAfter(), [loadAfter]));
  const [older, setOlder] = useState<{ after?: T[]; pages: T[][] }>({ pages: [] });

  const olderPages = older.after === first.data ? older.pages : [];
  const items = upserted(first.data ?? [], olderPages.flat());
  const hasMore = (olderPages.at(-1) ?? first.data)?.length === pageSize;
  const showOlder = useToastedAction(async () => {
    setOlder({ after: first.data, pages: [...olderPages, await loadAfter(items.at(-1))] });
  });

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <Card style={styles.item}>{children(item)}</Card>}
      ItemSeparatorComponent={ListGap}
      ListHeaderComponent={header}
      ListEmptyComponent={<RemoteView remote={first}>{() => empty}</RemoteView>}
      ListFooterComponent={
        hasMore ? (
          <Button
            variant="quiet"
            label={t('team.showOlder')}
            isBusy={showOlder.isBusy}
            onPress={showOlder.run}
          />
        ) : null
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingTop: space.sm },
  item: { padding: space.md, gap: space.sm },
});
