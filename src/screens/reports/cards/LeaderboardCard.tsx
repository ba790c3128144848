import { StackActions, useNavigation } from '@react-navigation/native';
import Medal from 'lucide-react-native/icons/medal';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { readLeaderboard } from '../../../../domain/reports/calls';
import type { LeaderboardRow } from '../../../../domain/reports/leaderboard';
import type { DateRange } from '../../../../domain/reports/range';
import { callServer } from '../../../api/callServer';
import { Card } from '../../../components/Card';
import { RemoteView } from '../../../components/RemoteView';
import { Text } from '../../../components/Text';
import { useBackend } from '../../../hooks/useBackend';
import { useCarriedScope } from '../../../hooks/useCarriedScope';
import { useFormat } from '../../../hooks/useFormat';
import { useLoaded } from '../../../hooks/useRemote';
import type { RangeChoice } from '../RangePicker';
import { FigureRow } from './FigureRow';
import { ShortList } from './ShortList';

interface Props {
  choice: RangeChoice;
  range: DateRange;
}

export function LeaderboardCard({ choice, range: { from, until } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const carriesOnlySome = useCarriedScope() !== null;
  const leaderboard = useLoaded(
    useCallback(
      () => callServer(backend, readLeaderboard, { from, until }),
      [backend, from, until],
    ),
  );
  const open = ({ memberId }: LeaderboardRow) =>
    navigation.dispatch(StackActions.push('Reports', { memberId, choice }));

  return (
    <Card icon={Medal} title={t('reports.leaderboard.title')}>
      {carriesOnlySome && <Text color="muted">{t('reports.leaderboard.coversEveryone')}</Text>}
      <RemoteView remote={leaderboard}>
        {rows => (
          <ShortList
            items={rows.some(row => row.won + row.activities > 0) ? rows : []}
            emptyText={t('reports.leaderboard.none')}
          >
            {row => <MemberRow key={row.memberId} row={row} onPress={() => open(row)} />}
          </ShortList>
        )}
      </RemoteView>
    </Card>
  );
}

function MemberRow({ row, onPress }: { row: LeaderboardRow; onPress(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const activities = t('reports.leaderboard.activities', { count: row.activities });
  return (
    <FigureRow
      title={`${row.rank}. ${row.name}`}
      detail={`${format.money(row.wonValue)} · ${activities}`}
      figure={t('reports.leaderboard.won', { won: row.won })}
      onPress={onPress}
    />
  );
}
