import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { quietDays } from '../../../domain/leads/quiet';
import type { Lead } from '../../../domain/model/lead';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { FollowUpBadge, StatusBadge } from '../../components/LeadBadges';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTeam } from '../../context/team';
import { useFormat } from '../../hooks/useFormat';
import { useNames } from '../../hooks/useNames';
import { radius, size, space } from '../../theme/tokens';

export interface DealCardProps {
  lead: Lead;
  now: number;
  /** Its copy is under the member's finger. */
  isLifted?: boolean;
  onMove(lead: Lead): void;
}

export const DealCard = memo(function DealCardView({ lead, now, isLifted, onMove }: DealCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { me } = useTeam();
  const names = useNames();
  const days = quietDays(lead, now);
  const detail = lead.ownerId === me.id ? (lead.city ?? lead.source) : names.member(lead.ownerId);

  return (
    <Card style={styles.card}>
      <Touchable
        disabled={isLifted}
        onPress={() => navigation.navigate('Lead', { leadId: lead.id })}
        style={styles.body}
      >
        <View style={styles.heading}>
          <Text variant="body" numberOfLines={2}>
            {lead.name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {lead.dealValue !== null && (
              <Text variant="tag" color="accent">{`${format.money(lead.dealValue)} · `}</Text>
            )}
            {detail}
          </Text>
        </View>
        <Row wrap gap="xs">
          <StatusBadge status={lead.status} />
          <FollowUpBadge lead={lead} now={now} />
          {days !== null && (
            <Badge tone="warning" icon={Hourglass} label={t('pipeline.quiet', { days })} />
          )}
        </Row>
      </Touchable>
      <View style={styles.move}>
        <IconButton
          bare
          icon={ArrowRightLeft}
          color="accent"
          label={t('pipeline.moveLead', { name: lead.name })}
          onPress={() => onMove(lead)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: radius.row },
  body: { gap: space.sm, padding: space.md },
  heading: { paddingRight: size.target - space.md },
  move: { position: 'absolute', top: 0, right: 0 },
});
