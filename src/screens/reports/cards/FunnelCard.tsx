import Funnel from 'lucide-react-native/icons/funnel';
import { useTranslation } from 'react-i18next';
import type { LeadFilter } from '../../../../domain/leads/filter';
import { formatNumber } from '../../../../domain/wording/format';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { STAGE_TONES } from '../../../components/LeadBadges';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useTeam } from '../../../context/team';
import { useShowLeads } from '../../../hooks/useShowLeads';
import { formatPercent } from '../formatPercent';
import { FigureRow } from './FigureRow';

interface Props {
  /** By stage id. */
  counts: ReadonlyMap<string, number>;
  /** Passes the leads that were counted. */
  filter: LeadFilter;
}

export function FunnelCard({ counts, filter }: Props) {
  const { t } = useTranslation();
  const { stages } = useTeam();
  const showLeads = useShowLeads();
  const total = [...counts.values()].reduce((sum, count) => sum + count, 0);
  const most = Math.max(...counts.values());

  return (
    <Card icon={Funnel} title={t('reports.funnel.title')}>
      <Text color="muted">{t(total === 0 ? 'reports.funnel.none' : 'reports.funnel.about')}</Text>
      {total > 0 && (
        <Column>
          {stages.map(({ id, name, kind }) => {
            const count = counts.get(id) ?? 0;
            return (
              <FigureRow
                key={id}
                title={name}
                figure={`${formatNumber(count)} (${formatPercent(count / total)})`}
                onPress={() => showLeads({ ...filter, stageIds: [id] })}
              >
                <ProgressBar tone={STAGE_TONES[kind]} fraction={count / most} />
              </FigureRow>
            );
          })}
        </Column>
      )}
    </Card>
  );
}
