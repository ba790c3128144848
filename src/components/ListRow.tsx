import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { size, space } from '../theme/tokens';
import { Icon, IconTile } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** In place of an icon, such as an Avatar. */
  start?: ReactNode;
  /** Sits at the right of the text, or under it when there is no room. */
  badge?: ReactNode;
  /** In place of the chevron that a tappable row has. Null for nothing. */
  end?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  start,
  badge,
  end,
  onPress,
  ...rest
}: ListRowProps) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : start}
      <View style={styles.middle}>
        <Column style={styles.text}>
          <Text variant="body" color={tone === 'danger' ? 'danger' : 'text'}>
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          ) : null}
        </Column>
        {badge}
      </View>
      {end === undefined && onPress ? <Icon icon={ChevronRight} color="muted" /> : end}
    </>
  );

  return onPress ? (
    <Touchable {...rest} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.target },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  text: { flexShrink: 1 },
});
