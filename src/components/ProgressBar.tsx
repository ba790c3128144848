import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { radius } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  /** Without one, the bar only decorates a figure beside it, and screen readers pass over it. */
  label?: string;
  tone?: Tone;
}

export function ProgressBar({ fraction, label, tone = 'accent' }: Props) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.hairline }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.round, overflow: 'hidden' },
});
