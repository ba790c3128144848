import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Lead } from '../../../domain/model/lead';
import { formatPhone } from '../../../domain/wording/format';
import { Avatar } from '../../components/Avatar';
import { Column, Row } from '../../components/Layout';
import {
  FollowUpBadge,
  PendingBadge,
  scoreTone,
  StageBadge,
  StatusBadge,
} from '../../components/LeadBadges';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Tick } from '../../components/Toggles';
import { Touchable } from '../../components/Touchable';
import { createRequiredContext } from '../../context/createRequiredContext';
import { useTeam } from '../../context/team';
import { useFormat } from '../../hooks/useFormat';
import { useNames } from '../../hooks/useNames';
import { useScreenSelector } from '../../hooks/useStore';
import { selectIsLeadPending } from '../../store/selectors/leads';
import { tint } from '../../theme/palettes';
import { radius, size, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** The time goes by context, so a new minute redraws the follow-up badges and not their rows. */
const [ListTimeContext, useListTime] = createRequiredContext<number>('ListTime');
export { ListTimeContext };

interface Props {
  lead: Lead;
  isOverdue: boolean;
  /** Undefined unless leads are being selected. */
  isTicked: boolean | undefined;
  onPress(leadId: string): void;
  onLongPress(leadId: string): void;
}

export const LeadRow = memo(({ lead, isOverdue, isTicked, onPress, onLongPress }: Props) => {
  const format = useFormat();
  const { colors } = useTheme();
  const calmBorder = isOverdue ? tint(colors.danger) : colors.hairline;

  return (
    <Touchable
      role={isTicked === undefined ? 'button' : 'checkbox'}
      aria-checked={isTicked}
      onPress={() => onPress(lead.id)}
      onLongPress={() => onLongPress(lead.id)}
      style={[
        styles.row,
        { backgroundColor: colors.card, borderColor: isTicked ? colors.accent : calmBorder },
      ]}
    >
      {/* The tint stops above the badges, whose own tints would lose their contrast on it. */}
      <Row gap="md" style={[styles.head, isOverdue && { backgroundColor: tint(colors.danger) }]}>
        <View style={styles.start}>
          {isTicked === undefined ? <Avatar name={lead.name} /> : <Tick isChecked={isTicked} />}
        </View>
        <Identity lead={lead} />
        <Score score={lead.score} />
      </Row>
      <Row style={styles.foot}>
        <Row grow wrap gap="xs">
          <StatusBadge status={lead.status} />
          <StageBadge stageId={lead.stageId} />
          <FollowUp lead={lead} />
          <PendingMark leadId={lead.id} />
        </Row>
        {lead.dealValue !== null && <Text variant="body">{format.shortMoney(lead.dealValue)}</Text>}
      </Row>
    </Touchable>
  );
});

function Identity({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  const { me } = useTeam();
  const names = useNames();
  const facts = [lead.phone ? formatPhone(lead.phone) : lead.email, lead.city ?? lead.source];
  return (
    <Column grow>
      <Text variant="cardTitle" numberOfLines={2} testID="lead-name">
        {lead.name}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={2}>
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {lead.ownerId !== me.id && (
        <Text variant="caption" color="muted" numberOfLines={1}>
          {t('common.ownedBy', { name: names.member(lead.ownerId) })}
        </Text>
      )}
    </Column>
  );
}

function Score({ score }: { score: number }) {
  const { t } = useTranslation();
  const tone = scoreTone(score);
  return (
    <View style={styles.score}>
      <Text
        variant="tag"
        color={tone}
        aria-label={`${t('common.fields.score')} ${score}`}
        style={styles.scoreFigure}
      >
        {score}
      </Text>
      <ProgressBar fraction={score / 100} tone={tone} />
    </View>
  );
}

function FollowUp({ lead }: { lead: Lead }) {
  return <FollowUpBadge lead={lead} now={useListTime()} />;
}

function PendingMark({ leadId }: { leadId: string }) {
  const isPending = useScreenSelector(state => selectIsLeadPending(state, leadId));
  return isPending ? <PendingBadge /> : null;
}

const styles = StyleSheet.create({
  row: { borderWidth: 1, borderRadius: radius.row, overflow: 'hidden' },
  head: { paddingHorizontal: space.md, paddingVertical: space.sm },
  foot: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.sm },
  start: { width: size.avatar, alignItems: 'center' },
  score: { minWidth: space.xxxl },
  scoreFigure: { textAlign: 'center' },
});
