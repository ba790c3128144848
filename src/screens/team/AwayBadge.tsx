import { useTranslation } from 'react-i18next';
import type { Member } from '../../../domain/model/member';
import { isAway } from '../../../domain/team/away';
import { Badge } from '../../components/Badge';
import { useFormat } from '../../hooks/useFormat';

export function AwayBadge({ member, now }: { member: Member; now: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (member.backAt === null || !isAway(member, now)) return null;
  const day = format.nearDay(member.backAt - 1, now);
  return <Badge tone="warning" label={t('team.away.badge', { day })} />;
}
