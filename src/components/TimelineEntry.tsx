import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isStageChange, type HistoryEntry } from '../../domain/leads/history';
import type { Activity, ActivityEvent, StageChange } from '../../domain/model/timeline';
import { isLoggedBy } from '../../domain/ops/activityOps';
import { useTeam } from '../context/team';
import { useFormat } from '../hooks/useFormat';
import { useLostReasonText } from '../hooks/useLostReasonText';
import { useNames } from '../hooks/useNames';
import type { Tone } from '../theme/palettes';
import { ACTIVITY_ICONS } from './activityIcons';
import { IconTile } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { PendingBadge } from './LeadBadges';
import { Text } from './Text';

interface Props {
  entry: HistoryEntry;
  isPending?: boolean;
  now: number;
  /** With this, an entry that the member logged has a button to correct it. */
  onEdit?(entry: Activity): void;
}

interface Wording {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  text?: string;
}

const EVENT_TONES: Partial<Record<ActivityEvent, Tone>> = {
  repeatEnquiry: 'success',
  messageReceived: 'success',
  stepFailed: 'danger',
  sequenceFailed: 'danger',
  optedOut: 'danger',
};

export const TimelineEntry = memo(function TimelineEntryView({
  entry,
  isPending,
  now,
  onEdit,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const lostReasonText = useLostReasonText();
  const { me } = useTeam();

  function wordMove(move: StageChange): Wording {
    const from = move.fromStageId && (move.fromStageName ?? names.stage(move.fromStageId));
    const to = move.toStageName ?? names.stage(move.toStageId);
    const title = from
      ? t('leadDetail.timeline.moved', { from, to })
      : t('leadDetail.timeline.added', { to });
    const text = move.lostReason
      ? `${t('common.fields.lostReason')}: ${lostReasonText(move.lostReason)}`
      : undefined;
    return { icon: ArrowRightLeft, tone: 'info', title, text };
  }

  function wordActivity({ type, event, summary, outcome, durationMin }: Activity): Wording {
    const common = { icon: ACTIVITY_ICONS[type], text: summary };
    if (event)
      return {
        ...common,
        tone: EVENT_TONES[event] ?? 'muted',
        title: t(`leadDetail.events.${event}`),
      };
    const parts = [
      t(`leadDetail.types.${type}`),
      outcome && t(`leadDetail.outcomes.${outcome}`, { defaultValue: outcome }),
      durationMin && t('common.minutes', { count: durationMin }),
    ];
    return { ...common, tone: 'accent', title: parts.filter(Boolean).join(' · ') };
  }

  const { icon, tone, title, text } = isStageChange(entry) ? wordMove(entry) : wordActivity(entry);
  const author = entry.byMemberId && names.member(entry.byMemberId);
  return (
    <Row testID="timeline-entry" gap="md" style={styles.entry}>
      <IconTile icon={icon} tone={tone} />
      <Column grow>
        <Text variant="body">{title}</Text>
        {text ? <Text selectable>{text}</Text> : null}
        <Row wrap gap="xs">
          <Text variant="caption" color="muted">
            {[format.dayAndTime(entry.at, now), author].filter(Boolean).join(' · ')}
          </Text>
          {isPending && <PendingBadge />}
        </Row>
      </Column>
      {onEdit && !isStageChange(entry) && isLoggedBy(entry, me.id) && (
        <IconButton
          bare
          icon={Pencil}
          color="muted"
          label={t('leadDetail.entry.edit', { entry: title })}
          onPress={() => onEdit(entry)}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  entry: { alignItems: 'flex-start' },
});
