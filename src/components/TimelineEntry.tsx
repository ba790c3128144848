import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isStageChange, type HistoryEntry } from '../../domain/leads/history';
import type { Activity, ActivityEvent, StageChange } from '../../domain/model/timeline';
import { useFormat } from '../hooks/useFormat';
import { useNames } from '../hooks/useNames';
import type { Tone } from '../theme/palettes';
import { ACTIVITY_ICONS } from './activityIcons';
import { IconTile } from './Icon';
import { Column, Row } from './Layout';
import { PendingBadge } from './LeadBadges';
import { Text } from './Text';

interface Props {
  entry: HistoryEntry;
  isPending?: boolean;
  now: number;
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

export const TimelineEntry = memo(function TimelineEntryView({ entry, isPending, now }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();

  function wordMove({ fromStageId, toStageId }: StageChange): Wording {
    const to = names.stage(toStageId);
    const title = fromStageId
      ? t('leadDetail.timeline.moved', { from: names.stage(fromStageId), to })
      : t('leadDetail.timeline.added', { to });
    return { icon: ArrowRightLeft, tone: 'info', title };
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
    </Row>
  );
});

const styles = StyleSheet.create({
  entry: { alignItems: 'flex-start' },
});
