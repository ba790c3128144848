import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Overview } from '../../../domain/leads/overview';
import { formatNumber } from '../../../domain/wording/format';
import { Gradient } from '../../components/Gradient';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import { useShowLeads } from '../../hooks/useShowLeads';
import { radius, space } from '../../theme/tokens';

interface Props extends Pick<Overview, 'totalLeads' | 'pipelineValue'> {
  wonThisMonth: number;
}

export const Figures = memo(({ totalLeads, wonThisMonth, pipelineValue }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showLeads = useShowLeads();
  const format = useFormat();

  return (
    <View style={styles.band}>
      <Gradient />
      <Figure
        label={t('home.totalLeads')}
        value={formatNumber(totalLeads)}
        onPress={() => showLeads({})}
      />
      <Figure
        label={t('home.wonThisMonth')}
        value={formatNumber(wonThisMonth)}
        onPress={() => navigation.navigate('Reports')}
      />
      <Figure
        label={t('home.pipelineValue')}
        value={format.shortMoney(pipelineValue)}
        onPress={() => navigation.navigate('Tabs', { screen: 'Pipeline' })}
      />
    </View>
  );
});

function Figure({ label, value, onPress }: { label: string; value: string; onPress(): void }) {
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={() => onPress()} style={styles.figure}>
      <Text variant="figure" color="onGradient">
        {value}
      </Text>
      <Text variant="caption" color="onGradient">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.card, overflow: 'hidden' },
  figure: { flexGrow: 1, alignItems: 'center', padding: space.sm },
});
