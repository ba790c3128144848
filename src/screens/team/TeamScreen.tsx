import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { progressOf } from '../../../domain/team/targets';
import { Card } from '../../components/Card';
import { Column, ListGap } from '../../components/Layout';
import { RemoteView } from '../../components/RemoteView';
import { ScopeNote } from '../../components/ScopeNote';
import { Screen } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { space } from '../../theme/tokens';
import { CountAgainButton, CountedAt } from './CountedAt';
import { MemberDayRow } from './MemberDayRow';
import { TargetProgress } from './TargetProgress';
import { useMonth } from './useMonth';
import { useTeamDay } from './useTeamDay';

export function TeamScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const teamDay = useTeamDay(now);
  const month = useMonth(now);

  return (
    <Screen
      title={t('team.today.title')}
      subtitle={t('team.today.hint')}
      actions={<CountAgainButton teamDay={teamDay} />}
    >
      <RemoteView remote={teamDay}>
        {({ rows }) => (
          <FlashList
            data={rows}
            keyExtractor={row => row.member.id}
            renderItem={({ item: row }) => (
              <Card>
                <MemberDayRow row={row} now={now} />
                {row.member.target && (
                  <TargetProgress
                    title={t('reports.ranges.thisMonth')}
                    progress={progressOf([row.member], month)}
                  />
                )}
              </Card>
            )}
            ListHeaderComponent={
              <Column gap="sm" style={styles.head}>
                <ScopeNote />
                <CountedAt teamDay={teamDay} now={now} />
              </Column>
            }
            ItemSeparatorComponent={ListGap}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
          />
        )}
      </RemoteView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingTop: space.sm },
  head: { paddingBottom: space.sm },
});
