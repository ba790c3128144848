import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useStore';
import type { TeamDay } from './useTeamDay';

/** When the figures were counted, and why there are none newer. */
export function CountedAt({ teamDay, now }: { teamDay: TeamDay; now: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const { data, error, isLoading } = teamDay;
  const sentences = [
    data && t('team.today.countedAt', { time: format.dayAndTime(data.at, now) }),
    isOnline ? error : t('team.today.offline'),
    isOnline && isLoading && t('team.today.counting'),
  ];
  return (
    <Text variant="caption" color={isOnline && error ? 'danger' : 'muted'}>
      {sentences.filter(Boolean).join(' ')}
    </Text>
  );
}

export function CountAgainButton({ teamDay, bare }: { teamDay: TeamDay; bare?: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <IconButton
      bare={bare}
      icon={RefreshCw}
      label={t('team.today.countAgain')}
      disabled={teamDay.isLoading || !isOnline}
      onPress={teamDay.reload}
    />
  );
}
