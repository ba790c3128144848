import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';
import type { Report } from '../../../../domain/reports/report';
import { formatNumber } from '../../../../domain/wording/format';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { useLostReasonText } from '../../../hooks/useLostReasonText';
import { FigureRow } from './FigureRow';
import { ShortList } from './ShortList';

export function LostReasonsCard({ reasons }: { reasons: Report['lostReasons'] }) {
  const { t } = useTranslation();
  const reasonText = useLostReasonText();
  const total = reasons.reduce((sum, { count }) => sum + count, 0);

  return (
    <Card icon={TrendingDown} title={t('reports.lost.title')}>
      <ShortList items={reasons} emptyText={t('reports.lost.none')}>
        {({ reason, count }) => (
          <FigureRow
            key={reason ?? ''}
            title={reason === null ? t('reports.lost.noReason') : reasonText(reason)}
            figure={formatNumber(count)}
          >
            <ProgressBar tone={reason === null ? 'muted' : 'danger'} fraction={count / total} />
          </FigureRow>
        )}
      </ShortList>
    </Card>
  );
}
