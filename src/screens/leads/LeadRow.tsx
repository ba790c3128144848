import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOverdue } from '../../../domain/leads/followUp';
import type { Lead } from '../../../domain/model/lead';
import type { CustomField } from '../../../domain/model/workspace';
import { formatPhone } from '../../../domain/wording/format';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { scoreTone, StatusBadge } from '../../components/LeadBadges';
import { Text } from '../../components/Text';
import { Tick } from '../../components/Toggles';
import { Touchable } from '../../components/Touchable';
import { useTeam } from '../../context/team';
import { useFormat } from '../../hooks/useFormat';
import { useNames } from '../../hooks/useNames';
import { useScreenSelector } from '../../hooks/useStore';
import { selectIsLeadPending } from '../../store/selectors/leads';
import { size, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { ContactIcons } from '../contacting/ContactIcons';
import { useMatchedLine } from '../search/useMatchedLine';
import { useClock } from './Clock';
import { dealLineOf, inOneLine } from './lines';
import { NextOccurrence, RowTimes } from './RowTimes';

interface Props {
  lead: Lead;
  /** The search that found it. */
  search?: string;
  /** The date field that the list is sorted or filtered by. */
  dateField?: CustomField;
  /** Undefined unless leads are being selected. */
  isTicked?: boolean;
  /** Called by a hold, and by a tap while leads are being selected. */
  onToggle?(leadId: string): void;
}

/** A lead in a list, with Call and WhatsApp. It needs a Clock above it. */
export const LeadRow = memo(({ lead, search = '', dateField, isTicked, onToggle }: Props) => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isSelecting = isTicked !== undefined;
  const toggle = onToggle && (() => onToggle(lead.id));
  const remark = useMatchedLine(lead, search) ?? lead.lastRemark;

  return (
    <View style={[styles.row, { backgroundColor: colors.card, borderColor: colors.hairline }]}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isTicked}
        onPress={isSelecting ? toggle : () => navigation.navigate('Lead', { leadId: lead.id })}
        onLongPress={toggle}
        style={styles.body}
      >
        <Identity lead={lead} />
        {remark !== null && (
          <Text variant="caption" numberOfLines={1}>
            {remark}
          </Text>
        )}
        <Row wrap spread style={styles.foot}>
          <Standing lead={lead} />
          <RowTimes lead={lead} />
          {dateField && <NextOccurrence lead={lead} field={dateField} />}
        </Row>
        {isSelecting && (
          <View style={styles.tick}>
            <Tick isChecked={isTicked} />
          </View>
        )}
      </Touchable>
      {!isSelecting && (
        <View style={styles.contact}>
          <ContactIcons lead={lead} />
        </View>
      )}
      <OverdueEdge lead={lead} />
    </View>
  );
});

function Identity({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  const { me } = useTeam();
  const names = useNames();
  const owner = lead.ownerId !== me.id && t('common.ownedBy', { name: names.member(lead.ownerId) });
  const address = lead.phone ? formatPhone(lead.phone) : lead.email;
  const origin = lead.city ?? names.source(lead.source);
  return (
    <Column style={styles.identity}>
      <Row gap="xs">
        <Text variant="body" numberOfLines={2} testID="lead-name" style={styles.shrinking}>
          {lead.name}
        </Text>
        <StatusBadge status={lead.status} />
        <PendingMark leadId={lead.id} />
      </Row>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {inOneLine(owner, dealLineOf(lead) || (!owner && address), origin)}
      </Text>
    </Column>
  );
}

function Standing({ lead: { stageId, dealValue, score } }: { lead: Lead }) {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  return (
    <Text variant="caption" color="muted" style={styles.shrinking}>
      {names.stage(stageId)}
      {dealValue !== null && <Text variant="tag">{` · ${format.shortMoney(dealValue)}`}</Text>}
      {score > 0 && (
        <Text variant="caption" color={scoreTone(score)}>
          {` · ${t('common.fields.score')} ${score}`}
        </Text>
      )}
    </Text>
  );
}

function PendingMark({ leadId }: { leadId: string }) {
  const { t } = useTranslation();
  const isPending = useScreenSelector(state => selectIsLeadPending(state, leadId));
  if (!isPending) return null;
  return (
    <View role="img" aria-label={t('common.pending')}>
      <Icon icon={CloudUpload} color="muted" size={size.smallIcon} />
    </View>
  );
}

function OverdueEdge({ lead }: { lead: Lead }) {
  const { colors } = useTheme();
  if (!isOverdue(lead, useClock())) return null;
  return <View style={[styles.edge, { backgroundColor: colors.danger }]} />;
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1 },
  body: { paddingHorizontal: space.lg, paddingVertical: 6 },
  identity: { paddingRight: 2 * size.target - space.md },
  foot: { rowGap: 0 },
  shrinking: { flexShrink: 1 },
  contact: { position: 'absolute', top: space.xs, right: space.xs, flexDirection: 'row' },
  tick: { position: 'absolute', top: space.md, right: space.lg },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: space.xs },
});
