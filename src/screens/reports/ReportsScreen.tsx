import type { RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { seesFiguresOf } from '../../../domain/reports/credit';
import { LEADERBOARD_ROLES } from '../../../domain/reports/leaderboard';
import { presetRange } from '../../../domain/reports/range';
import { totalOf } from '../../../domain/reports/sources';
import { AwaitLeads } from '../../components/AwaitLeads';
import { ScopeNote } from '../../components/ScopeNote';
import { ScrollScreen } from '../../components/Screen';
import { useTeam } from '../../context/team';
import { useNow } from '../../hooks/useNow';
import { MemberPicker } from '../team/MemberPicker';
import { ConversionCard } from './cards/ConversionCard';
import { FirstContactCard } from './cards/FirstContactCard';
import { FunnelCard } from './cards/FunnelCard';
import { LeaderboardCard } from './cards/LeaderboardCard';
import { LostReasonsCard } from './cards/LostReasonsCard';
import { SourcesCard } from './cards/SourcesCard';
import { TrendCard } from './cards/TrendCard';
import { WorkCard } from './cards/WorkCard';
import { RangePicker } from './RangePicker';
import type { ReportsRoutes } from './routes';
import { Totals } from './Totals';
import { useReport } from './useReport';

export function ReportsScreen({ route }: { route: RouteProp<ReportsRoutes, 'Reports'> }) {
  const { t } = useTranslation();
  const { me, members } = useTeam();
  const now = useNow();
  const [choice, setChoice] = useState(route.params?.choice ?? 'thisMonth');
  const [chosenId, setChosenId] = useState(route.params?.memberId ?? null);

  const team = members.filter(member => seesFiguresOf(me, member));
  const chosen = team.find(member => member.id === chosenId);
  const worker = team.length > 1 ? chosen : me;
  const range = typeof choice === 'string' ? presetRange(choice, now) : choice;
  const { report, filters } = useReport(range, chosen?.id ?? null, now);

  return (
    <ScrollScreen
      title={t('home.reports')}
      subtitle={me.role === 'agent' ? t('reports.ownLeads') : chosen?.displayName}
    >
      <ScopeNote />
      <RangePicker choice={choice} range={range} onChange={setChoice} />
      {team.length > 1 && (
        <MemberPicker members={team} value={chosen?.id ?? null} onChange={setChosenId} />
      )}
      <AwaitLeads>
        <Totals total={totalOf(report.sources)} filters={filters} />
        {worker && <WorkCard memberId={worker.id} range={range} />}
        {LEADERBOARD_ROLES.includes(me.role) && !chosen && (
          <LeaderboardCard choice={choice} range={range} />
        )}
        <FunnelCard counts={report.stages} filter={filters.created} />
        <SourcesCard tallies={report.sources} filter={filters.created} />
        <TrendCard months={report.trend} />
        <ConversionCard tallies={report.sources} />
        <FirstContactCard speeds={report.speeds} />
        <LostReasonsCard reasons={report.lostReasons} />
      </AwaitLeads>
    </ScrollScreen>
  );
}
