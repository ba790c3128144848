import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';

const SHOWN_AT_FIRST = 8;

interface ListProps<T> {
  items: readonly T[];
  /** Shown when there are no items. */
  emptyText: string;
  children(item: T): ReactNode;
}

/** A report's first rows, and a button for the rest. */
export function ShortList<T>({ items, emptyText, children }: ListProps<T>) {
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

interface RowProps {
  title: string;
  figure: string;
  detail?: string;
  /** Shown underneath, such as a bar. */
  children?: ReactNode;
}

/** A screen reader says the whole row at once. */
export function FigureRow({ title, figure, detail, children }: RowProps) {
  const label = detail ? `${title}: ${figure}, ${detail}` : `${title}: ${figure}`;
  return (
    <Column accessible aria-label={label} gap="xs">
      <Row gap="md">
        <Column grow>
          <Text variant="body">{title}</Text>
          {detail !== undefined && (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          )}
        </Column>
        <Text variant="cardTitle" style={styles.figure}>
          {figure}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '45%', textAlign: 'right' },
});
