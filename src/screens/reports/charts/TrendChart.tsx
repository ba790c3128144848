import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import type { TrendMonth } from '../../../../domain/reports/trend';
import { formatNumber } from '../../../../domain/wording/format';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useChartColors } from '../../../theme/chartColors';
import { space, typography } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { axisStep } from './axisStep';

const STEPS = 4;
const PLOT_HEIGHT = 140;
/** Lets the top and bottom lines run through the middle of their figures. */
const MARGIN = typography.caption.lineHeight / 2;
/** Of a month's width. */
const BAR_WIDTH = 0.36;

interface Props {
  /** What a screen reader says for the whole chart. */
  label: string;
  months: TrendMonth[];
  nameOf(month: TrendMonth): string;
}

/** Two bars a month. Its text keeps one size so that it stays beside its lines and bars. */
export function TrendChart({ label, months, nameOf }: Props) {
  const { colors } = useTheme();
  const fills = useChartColors();
  const step = axisStep(Math.max(...months.flatMap(({ created, won }) => [created, won])), STEPS);
  const marks = Array.from({ length: STEPS + 1 }, (_, index) => (STEPS - index) * step);

  const across = (monthWidths: number) => `${(100 * monthWidths) / months.length}%` as const;
  const heightOf = (count: number) => (PLOT_HEIGHT * count) / (STEPS * step);
  const levelOf = (count: number) => MARGIN + PLOT_HEIGHT - heightOf(count);
  const bar = (left: number, count: number) => ({
    x: across(left),
    y: levelOf(count),
    width: across(BAR_WIDTH),
    height: heightOf(count),
  });

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.scale}>
        {marks.map(mark => (
          <AxisText key={mark} text={formatNumber(mark)} />
        ))}
      </View>
      <Column grow>
        <Svg width="100%" height={PLOT_HEIGHT + 2 * MARGIN}>
          {marks.map(levelOf).map(y => (
            <Line key={y} x1="0" x2="100%" y1={y} y2={y} stroke={colors.hairline} />
          ))}
          {months.map(({ from, created, won }, index) => (
            <G key={from}>
              <Rect {...bar(index + 0.5 - BAR_WIDTH, created)} fill={fills.created} />
              <Rect {...bar(index + 0.5, won)} fill={fills.won} />
            </G>
          ))}
        </Svg>
        <View style={styles.months}>
          {/* Only every second month has room for its name. */}
          {months.map(
            (month, index) =>
              index % 2 === 1 && (
                <View
                  key={month.from}
                  style={[styles.month, { left: across(index - 0.5), width: across(2) }]}
                >
                  <AxisText text={nameOf(month)} />
                </View>
              ),
          )}
        </View>
      </Column>
    </View>
  );
}

function AxisText({ text }: { text: string }) {
  return (
    <Text variant="caption" color="muted" allowFontScaling={false} numberOfLines={1}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.sm },
  scale: {
    height: PLOT_HEIGHT + 2 * MARGIN,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  months: { height: typography.caption.lineHeight },
  month: { position: 'absolute', alignItems: 'center' },
});
