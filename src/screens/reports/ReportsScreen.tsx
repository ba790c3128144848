import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LEADERBOARD_ROLES } from '../../../domain/reports/leaderboard';
import { presetRange } from '../../../domain/reports/range';
import { totalOf } from '../../../domain/reports/sources';
import { AwaitLeads } from '../../components/AwaitLeads';
import { ScopeNote } from '../../components/ScopeNote';
import { ScrollScreen } from '../../components/Screen';
import { useTeam } from '../../context/team';
import { useNow } from '../../hooks/useNow';
import { useScreenSelector } from '../../hooks/useStore';
import { selectSourceTallies } from '../../store/selectors/reports';
import { ConversionCard } from './cards/ConversionCard';
import { FirstContactCard } from './cards/FirstContactCard';
import { LeaderboardCard } from './cards/LeaderboardCard';
import { LostReasonsCard } from './cards/LostReasonsCard';
import { SourcesCard } from './cards/SourcesCard';
import { TrendCard } from './cards/TrendCard';
import { RangePicker, type RangeChoice } from './RangePicker';
import { Totals } from './Totals';

export function ReportsScreen() {
  const { t } = useTranslation();
  const { me } = useTeam();
  const now = useNow();
  const [choice, setChoice] = useState<RangeChoice>('thisMonth');
  const range = typeof choice === 'string' ? presetRange(choice, now) : choice;
  const tallies = useScreenSelector(state => selectSourceTallies(state, range));

  return (
    <ScrollScreen
      title={t('home.reports')}
      subtitle={me.role === 'agent' ? t('reports.ownLeads') : undefined}
    >
      <ScopeNote />
      <RangePicker choice={choice} range={range} onChange={setChoice} />
      <AwaitLeads>
        <Totals total={totalOf(tallies)} />
        <SourcesCard tallies={tallies} range={range} />
        <TrendCard now={now} />
        {LEADERBOARD_ROLES.includes(me.role) && <LeaderboardCard range={range} />}
        <ConversionCard tallies={tallies} />
        <FirstContactCard range={range} />
        <LostReasonsCard range={range} />
      </AwaitLeads>
    </ScrollScreen>
  );
}
