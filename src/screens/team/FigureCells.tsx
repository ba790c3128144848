import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../domain/wording/format';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Tone } from '../../theme/palettes';
import { radius, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface FigureCell {
  label: string;
  /** What a screen reader says. */
  spoken: string;
  count: number;
  /** The colour of a count above nought. */
  tone?: Tone;
  onPress(): void;
}

/** A strip of small counts, each of which opens what it counts. */
export function FigureCells({ cells }: { cells: FigureCell[] }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.strip, { backgroundColor: colors.inset }]}>
      {cells.map(({ label, spoken, count, tone, onPress }) => (
        <Touchable key={label} aria-label={spoken} onPress={onPress} style={styles.cell}>
          <Text variant="cardTitle" color={count === 0 ? 'muted' : (tone ?? 'text')}>
            {formatNumber(count)}
          </Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.tile,
  },
  cell: { flexGrow: 1, alignItems: 'center', padding: space.xs },
});
