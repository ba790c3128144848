import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';

const OUTER = 100;
const INNER = 54;

interface PieSlice {
  /** Its share of the whole, from 0 to 1. */
  fraction: number;
  color: string | undefined;
  onPress(): void;
}

interface Props {
  /** What a screen reader says for the whole chart. */
  label: string;
  slices: PieSlice[];
  /** Shown in the middle. */
  children: ReactNode;
}

export function PieChart({ label, slices, children }: Props) {
  const { colors } = useTheme();
  const startOf = (index: number) =>
    slices.slice(0, index).reduce((sum, slice) => sum + slice.fraction, 0);

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <Svg width={2 * OUTER} height={2 * OUTER}>
        {slices.map(({ fraction, color, onPress }, index) => (
          <Path
            key={index}
            d={slicePath(startOf(index), startOf(index) + fraction)}
            fill={color}
            stroke={colors.card}
            strokeWidth={slices.length > 1 ? 2 : 0}
            onPress={onPress}
          />
        ))}
      </Svg>
      <View style={styles.middle}>{children}</View>
    </View>
  );
}

/** Takes turns clockwise from the top. Each edge is two arcs, because one arc cannot draw a full circle. */
function slicePath(start: number, end: number): string {
  const middle = (start + end) / 2;
  const outerArc = (to: number) => `A ${OUTER} ${OUTER} 0 0 1 ${pointAt(OUTER, to)}`;
  const innerArc = (to: number) => `A ${INNER} ${INNER} 0 0 0 ${pointAt(INNER, to)}`;
  return [
    `M ${pointAt(OUTER, start)} ${outerArc(middle)} ${outerArc(end)}`,
    `L ${pointAt(INNER, end)} ${innerArc(middle)} ${innerArc(start)} Z`,
  ].join(' ');
}

function pointAt(distance: number, turn: number): string {
  const angle = 2 * Math.PI * turn;
  const x = OUTER + distance * Math.sin(angle);
  const y = OUTER - distance * Math.cos(angle);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  middle: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
});
