import { StackActions, useNavigation, type RouteProp } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRIES_PER_PAGE, type Entry } from '../../../domain/team/figures';
import { listEntries } from '../../../domain/team/calls';
import { callServer } from '../../api/callServer';
import { ACTIVITY_ICONS } from '../../components/activityIcons';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { useBackend } from '../../hooks/useBackend';
import { useFormat } from '../../hooks/useFormat';
import { useNames } from '../../hooks/useNames';
import { useRangeText } from '../reports/useRangeText';
import { PagedList } from './PagedList';
import type { TeamRoutes } from './routes';

/** The entries behind one of a member's figures. */
export function EntriesScreen({ route: { params } }: { route: RouteProp<TeamRoutes, 'Entries'> }) {
  const { t } = useTranslation();
  const backend = useBackend();
  const name = useNames().member(params.memberId);
  const dates = useRangeText(params.range);
  const loadAfter = useCallback(
    (last?: Entry) =>
      callServer(backend, listEntries, {
        ...params,
        after: last ? { at: last.at, id: last.id } : null,
      }),
    [backend, params],
  );

  return (
    <Screen title={t(`team.figures.${params.figure}`)} subtitle={`${name} · ${dates}`}>
      <PagedList
        loadAfter={loadAfter}
        pageSize={ENTRIES_PER_PAGE}
        empty={
          <EmptyState
            icon={ACTIVITY_ICONS[params.figure === 'meetings' ? 'meeting' : 'call']}
            title={t('team.entries.none')}
            message={t('team.entries.noneHint')}
          />
        }
      >
        {entry => <EntryRow entry={entry} />}
      </PagedList>
    </Screen>
  );
}

function EntryRow({ entry: { type, at, details } }: { entry: Entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const time = useFormat().dayAndTime(at);
  const icon = ACTIVITY_ICONS[type];
  if (!details)
    return <ListRow icon={icon} tone="muted" title={t('team.entries.hidden')} detail={time} />;

  const { leadId, leadName, outcome, durationMin, summary } = details;
  const facts = [
    time,
    outcome && t(`leadDetail.outcomes.${outcome}`, { defaultValue: outcome }),
    durationMin && t('common.minutes', { count: durationMin }),
  ];
  return (
    <>
      <ListRow
        icon={icon}
        title={leadName}
        detail={facts.filter(Boolean).join(' · ')}
        onPress={() => navigation.dispatch(StackActions.push('Lead', { leadId }))}
      />
      {summary !== '' && <Text numberOfLines={3}>{summary}</Text>}
    </>
  );
}
