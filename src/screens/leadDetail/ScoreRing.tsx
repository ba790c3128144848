import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { scoreTone } from '../../components/LeadBadges';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/useTheme';

const SIZE = 52;
const STROKE = 5;
const CENTRE = SIZE / 2;
const RING = { cx: CENTRE, cy: CENTRE, r: CENTRE - STROKE / 2, strokeWidth: STROKE, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export const ScoreRing = memo(function ScoreRingView({ score }: { score: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('leadDetail.scoreOutOf', { score })}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.hairline} />
        <Circle
          {...RING}
          stroke={colors[scoreTone(score)]}
          strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
        />
      </Svg>
      <Text variant="cardTitle" maxFontSizeMultiplier={1.2}>
        {score}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
