import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import type { LeadStatus } from '../../domain/leadFields/schema';
import { openFollowUpAt } from '../../domain/leads/followUp';
import type { Lead } from '../../domain/model/lead';
import type { StageKind } from '../../domain/model/workspace';
import { useTeam } from '../context/team';
import { useFormat } from '../hooks/useFormat';
import type { Tone } from '../theme/palettes';
import { Badge } from './Badge';

const STATUS_TONES: Record<LeadStatus, Tone> = {
  new: 'info',
  hot: 'danger',
  warm: 'warning',
  cold: 'muted',
  lost: 'muted',
};

export const STAGE_TONES: Record<StageKind, Tone> = {
  open: 'accent',
  won: 'success',
  lost: 'muted',
};

export function scoreTone(score: number): Tone {
  // Every lead starts at 0, which says only that nobody has scored it.
  if (score === 0) return 'muted';
  if (score >= 70) return 'success';
  return score >= 40 ? 'warning' : 'danger';
}

export function StatusBadge({ status }: { status: LeadStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`common.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

export function StageBadge({ stageId }: { stageId: string }) {
  const stage = useTeam().stagesById.get(stageId);
  return stage ? <Badge label={stage.name} tone={STAGE_TONES[stage.kind]} /> : null;
}

export function PendingBadge() {
  const { t } = useTranslation();
  return <Badge icon={CloudUpload} label={t('common.pending')} />;
}

/** Shows nothing for a lead with no open follow-up. */
export function FollowUpBadge({ lead, now }: { lead: Lead; now: number }) {
  const dueAt = openFollowUpAt(lead);
  return dueAt === null ? null : <DueBadge dueAt={dueAt} now={now} />;
}

export function DueBadge({ dueAt, now }: { dueAt: number; now: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (dueAt > now)
    return <Badge icon={CalendarClock} tone="info" label={format.dayAndTime(dueAt, now)} />;
  return (
    <Badge
      icon={AlarmClock}
      tone="danger"
      label={t('common.overdueBy', { span: format.span(now - dueAt) })}
    />
  );
}
