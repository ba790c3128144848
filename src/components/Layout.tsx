import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap, grow, style, ...rest }: Props) {
  return <View {...rest} style={[gap && { gap: space[gap] }, grow && styles.grow, style]} />;
}

export function Row({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <Column
      {...rest}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.hairline }]} />;
}

/** The gap between the cards of a virtualised list. */
export function ListGap() {
  return <View style={styles.listGap} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  divider: { height: 1 },
  listGap: { height: space.sm },
});
