import dayjs from 'dayjs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrendMonth } from '../../../../domain/reports/trend';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { usePreferences } from '../../../context/PreferencesProvider';
import { useChartColors } from '../../../theme/chartColors';
import { Swatch } from '../charts/Swatch';
import { TrendChart } from '../charts/TrendChart';

const SERIES = ['created', 'won'] as const;

export function TrendCard({ months }: { months: TrendMonth[] }) {
  const { t } = useTranslation();
  return (
    <Card icon={ChartColumn} title={t('reports.trend.title')}>
      {months.some(({ created, won }) => created + won > 0) ? (
        <Trend months={months} />
      ) : (
        <Text color="muted">{t('reports.trend.none')}</Text>
      )}
    </Card>
  );
}

function Trend({ months }: { months: TrendMonth[] }) {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const colors = useChartColors();
  const [showsFigures, setShowsFigures] = useState(false);

  const dateOf = ({ from }: TrendMonth) => dayjs(from).locale(language);
  const sumOf = (series: (typeof SERIES)[number]) =>
    months.reduce((sum, month) => sum + month[series], 0);

  return (
    <>
      <Row wrap gap="lg">
        {SERIES.map(series => (
          <Row key={series}>
            <Swatch color={colors[series]} />
            <Text>{t(`reports.trend.${series}`, { total: sumOf(series) })}</Text>
          </Row>
        ))}
      </Row>
      <TrendChart
        label={t('reports.trend.chart', { created: sumOf('created'), won: sumOf('won') })}
        months={months}
        nameOf={month => dateOf(month).format('MMM')}
      />
      <Button
        variant="quiet"
        label={t(showsFigures ? 'reports.trend.hideFigures' : 'reports.trend.showFigures')}
        onPress={() => setShowsFigures(!showsFigures)}
      />
      {showsFigures &&
        months.map(month => (
          <Row key={month.from} accessible wrap spread>
            <Text variant="body">{dateOf(month).format('MMM YYYY')}</Text>
            <Text color="muted">
              {t('reports.createdAndWon', { created: month.created, won: month.won })}
            </Text>
          </Row>
        ))}
    </>
  );
}
