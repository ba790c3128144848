import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { space } from '../../theme/tokens';

interface Props extends Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'onPress'> {
  onRemove?(): void;
  /** Further buttons, before the one that removes. */
  children?: ReactNode;
}

/** One item of a set-up list, with its buttons at the right. */
export function ItemCard({ onRemove, children, ...row }: Props) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Column grow>
        <ListRow {...row} end={null} />
      </Column>
      {children}
      {onRemove && (
        <IconButton
          bare
          icon={Trash}
          color="muted"
          label={t('setup.removeItem', { name: row.title })}
          onPress={onRemove}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: space.sm,
    paddingRight: space.xs,
  },
});
