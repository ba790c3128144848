import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { isStageChange, type HistoryEntry } from '../../domain/leads/history';
import type { Activity } from '../../domain/model/timeline';
import { isLoggedBy } from '../../domain/ops/activityOps';
import { useTeam } from '../context/team';
import { useEntryWording } from '../hooks/useEntryWording';
import { useFormat } from '../hooks/useFormat';
import { useNames } from '../hooks/useNames';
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

export const TimelineEntry = memo(function TimelineEntryView({
  entry,
  isPending,
  now,
  onEdit,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const wordEntry = useEntryWording();
  const { me } = useTeam();

  const { icon, tone, title, text } = wordEntry(entry);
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
}, drawsTheSame);

/** The server's answer brings every entry anew, though at most one has changed. */
function drawsTheSame({ entry: a, ...restOfA }: Props, { entry: b, ...restOfB }: Props): boolean {
  return shallowEqual(a, b) && shallowEqual(restOfA, restOfB);
}

const styles = StyleSheet.create({
  entry: { alignItems: 'flex-start' },
});
