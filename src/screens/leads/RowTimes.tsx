import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openFollowUpAt, waitingSince } from '../../../domain/leads/followUp';
import { quietDays } from '../../../domain/leads/quiet';
import type { Lead } from '../../../domain/model/lead';
import type { CustomField } from '../../../domain/model/workspace';
import { dayOf, nextOccurrence } from '../../../domain/occasions/occurrence';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { Tone } from '../../theme/palettes';
import { useClock, useSteadyTime } from './Clock';

/** How long the person has waited, and what is due. */
export function RowTimes({ lead }: { lead: Lead }) {
  const since = waitingSince(lead);
  const dueAt = openFollowUpAt(lead);
  return (
    <>
      {since !== null && <Moment kind="waiting" at={since} />}
      {dueAt !== null && <Moment kind="due" at={dueAt} />}
    </>
  );
}

/** When a date field next comes round. It shows nothing for a lead without that date. */
export function NextOccurrence({ lead, field }: { lead: Lead; field: CustomField }) {
  const format = useFormat();
  const day = nextOccurrence(lead, field, dayOf(useClock()));
  if (day === null) return null;
  return <Note icon={CalendarHeart} tone="accent" text={`${field.label}: ${format.day(day)}`} />;
}

/** How long an open deal has had no contact, once that is long enough to matter. */
export function QuietDays({ lead }: { lead: Lead }) {
  const days = quietDays(lead, useClock());
  return days === null ? null : <QuietWords days={days} />;
}

const QuietWords = memo(({ days }: { days: number }) => {
  const { t } = useTranslation();
  return <Note icon={Hourglass} tone="warning" text={t('pipeline.quiet', { days })} />;
});

interface MomentProps {
  kind: 'waiting' | 'due';
  at: number;
}

function Moment({ kind, at }: MomentProps) {
  return <MomentWords kind={kind} at={at} now={useSteadyTime(at)} />;
}

const MomentWords = memo(({ kind, at, now }: MomentProps & { now: number }) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (kind === 'due' && at > now)
    return <Note icon={CalendarClock} tone="info" text={format.dayAndTime(at, now)} />;
  const span = format.span(now - at);
  return kind === 'due' ? (
    <Note icon={AlarmClock} tone="danger" text={t('common.overdueBy', { span })} />
  ) : (
    <Note icon={Hourglass} tone="warning" text={t('leads.waitingFor', { span })} />
  );
});

function Note({ icon, tone, text }: { icon: LucideIcon; tone: Tone; text: string }) {
  return (
    <Row gap="xs" style={styles.shrinking}>
      <Icon icon={icon} color={tone} size={13} />
      <Text variant="tag" color={tone} style={styles.shrinking}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
});
