import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useTranslation } from 'react-i18next';
import type { LeadFilter } from '../../../../domain/leads/filter';
import { slicesOf, totalOf, type SourceTally } from '../../../../domain/reports/sources';
import { formatNumber } from '../../../../domain/wording/format';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useNames } from '../../../hooks/useNames';
import { useShowLeads } from '../../../hooks/useShowLeads';
import { useChartColors } from '../../../theme/chartColors';
import { PieChart } from '../charts/PieChart';
import { Swatch } from '../charts/Swatch';
import { formatPercent } from '../formatPercent';

interface Props {
  tallies: SourceTally[];
  /** Passes the leads that were counted. */
  filter: LeadFilter;
}

export function SourcesCard({ tallies, filter }: Props) {
  const { t } = useTranslation();
  return (
    <Card icon={ChartPie} title={t('reports.sources.title')}>
      {totalOf(tallies).created === 0 ? (
        <Text color="muted">{t('reports.sources.none')}</Text>
      ) : (
        <SourcePie tallies={tallies} filter={filter} />
      )}
    </Card>
  );
}

function SourcePie({ tallies, filter }: Props) {
  const { t } = useTranslation();
  const names = useNames();
  const showLeads = useShowLeads();
  const colors = useChartColors().slices;
  const total = totalOf(tallies).created;

  const slices = slicesOf(tallies, colors.length).map(({ sources, count }, index) => ({
    name:
      sources.length > 1
        ? t('reports.sources.rest', { count: sources.length })
        : sources.map(names.source).join(),
    count,
    fraction: count / total,
    share: formatPercent(count / total),
    color: colors[index],
    onPress: () => showLeads({ ...filter, sources }),
  }));
  const shares = slices.map(({ name, share }) => `${name} ${share}`).join(', ');

  return (
    <>
      <PieChart label={t('reports.sources.chart', { shares })} slices={slices}>
        <Text variant="figure" allowFontScaling={false}>
          {formatNumber(total)}
        </Text>
        <Text variant="caption" color="muted" allowFontScaling={false}>
          {t('reports.sources.unit', { count: total })}
        </Text>
      </PieChart>
      <Column>
        {slices.map(({ name, count, share, color, onPress }) => (
          <ListRow
            key={color}
            aria-label={`${name}: ${t('common.leadCount', { count })}, ${share}`}
            start={<Swatch color={color} />}
            title={name}
            badge={<Text color="muted">{`${formatNumber(count)} (${share})`}</Text>}
            onPress={onPress}
          />
        ))}
      </Column>
    </>
  );
}
