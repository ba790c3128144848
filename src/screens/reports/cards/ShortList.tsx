import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';

const SHOWN_AT_FIRST = 8;

interface Props<T> {
  items: readonly T[];
  /** Shown when there are no items. */
  emptyText: string;
  children(item: T): ReactNode;
}

/** A report's first rows, and a button for the rest. */
export function ShortList<T>({ items, emptyText, children }: Props<T>) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  if (items.length === 0) return <Text color="muted">{emptyText}</Text>;
  return (
    <>
      {(showsAll ? items : items.slice(0, SHOWN_AT_FIRST)).map(children)}
      {items.length > SHOWN_AT_FIRST && (
        <Button
          variant="quiet"
          label={showsAll ? t('reports.showFewer') : t('reports.showAll', { count: items.length })}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </>
  );
}
