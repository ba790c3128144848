import Percent from 'lucide-react-native/icons/percent';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import type { LeadFilter } from '../../../domain/leads/filter';
import { conversionRate, type Tally } from '../../../domain/reports/sources';
import { formatNumber } from '../../../domain/wording/format';
import { FigureGrid, FigureTile } from '../../components/FigureTile';
import { useFormat } from '../../hooks/useFormat';
import { useShowLeads } from '../../hooks/useShowLeads';
import { formatPercent } from './formatPercent';

interface Props {
  total: Tally;
  /** Each passes the leads behind its figure. */
  filters: { created: LeadFilter; won: LeadFilter };
}

export function Totals({ total, filters }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const showLeads = useShowLeads();
  return (
    <FigureGrid>
      <FigureTile
        icon={UserPlus}
        tone="info"
        label={t('reports.totals.created')}
        value={formatNumber(total.created)}
        onPress={() => showLeads(filters.created)}
      />
      <FigureTile
        icon={Trophy}
        tone="success"
        label={t('reports.totals.won')}
        value={formatNumber(total.won)}
        onPress={() => showLeads(filters.won)}
      />
      <FigureTile
        icon={Percent}
        label={t('reports.totals.conversion')}
        value={formatPercent(conversionRate(total))}
      />
      <FigureTile
        icon={Wallet}
        label={t('reports.totals.wonValue')}
        value={format.shortMoney(total.wonValue)}
        onPress={() => showLeads(filters.won)}
      />
    </FigureGrid>
  );
}
