import { useNavigation } from '@react-navigation/native';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import type { Overview } from '../../../domain/leads/overview';
import { formatNumber } from '../../../domain/wording/format';
import { FigureGrid, FigureTile } from '../../components/FigureTile';
import { useFormat } from '../../hooks/useFormat';
import { useShowLeads } from '../../hooks/useShowLeads';

export function Figures({ overview }: { overview: Overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showLeads = useShowLeads();
  const format = useFormat();
  const { pipelineValue, totalLeads, wonThisMonth } = overview;

  return (
    <FigureGrid>
      <FigureTile
        isLeading
        icon={TrendingUp}
        label={t('home.pipelineValue')}
        value={format.shortMoney(pipelineValue)}
        onPress={() => navigation.navigate('Tabs', { screen: 'Pipeline' })}
      />
      <FigureTile
        icon={Users}
        tone="info"
        label={t('home.totalLeads')}
        value={formatNumber(totalLeads)}
        onPress={() => showLeads({})}
      />
      <FigureTile
        icon={Trophy}
        tone="success"
        label={t('home.wonThisMonth')}
        value={formatNumber(wonThisMonth)}
        onPress={() => navigation.navigate('Reports')}
      />
    </FigureGrid>
  );
}
