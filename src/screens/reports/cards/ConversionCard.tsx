import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { conversionRate, type SourceTally } from '../../../../domain/reports/sources';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { useNames } from '../../../hooks/useNames';
import { formatPercent } from '../formatPercent';
import { FigureRow } from './FigureRow';
import { ShortList } from './ShortList';

export function ConversionCard({ tallies }: { tallies: SourceTally[] }) {
  const { t } = useTranslation();
  const names = useNames();
  return (
    <Card icon={Target} title={t('reports.conversion.title')}>
      <ShortList items={tallies} emptyText={t('reports.conversion.none')}>
        {tally => (
          <FigureRow
            key={tally.source}
            title={names.source(tally.source)}
            detail={t('reports.createdAndWon', { created: tally.created, won: tally.won })}
            figure={formatPercent(conversionRate(tally))}
          >
            <ProgressBar tone="success" fraction={conversionRate(tally) ?? 0} />
          </FigureRow>
        )}
      </ShortList>
    </Card>
  );
}
