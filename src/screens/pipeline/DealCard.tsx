import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addressOn } from '../../../domain/leads/contactLinks';
import type { Lead } from '../../../domain/model/lead';
import { ACTIVITY_ICONS } from '../../components/activityIcons';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { StatusBadge } from '../../components/LeadBadges';
import { MenuSheet } from '../../components/MenuSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTeam } from '../../context/team';
import { useFormat } from '../../hooks/useFormat';
import { useNames } from '../../hooks/useNames';
import { radius, space } from '../../theme/tokens';
import { useContact } from '../contacting/useContact';
import { dealLineOf } from '../leads/lines';
import { QuietDays, RowTimes } from '../leads/RowTimes';

export interface DealCardProps {
  lead: Lead;
  /** Its copy is under the member's finger. */
  isLifted?: boolean;
  onMove(lead: Lead): void;
}

export const DealCard = memo(function DealCardView({ lead, isLifted, onMove }: DealCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { me } = useTeam();
  const names = useNames();
  // The card may be given another lead while its sheet is open, so the sheet keeps its own.
  const [contacted, setContacted] = useState<Lead | null>(null);
  const deal = dealLineOf(lead);
  const detail =
    lead.ownerId === me.id ? (lead.city ?? names.source(lead.source)) : names.member(lead.ownerId);

  return (
    <Card style={styles.card}>
      <Touchable
        disabled={isLifted}
        onPress={() => navigation.navigate('Lead', { leadId: lead.id })}
        style={styles.body}
      >
        <Text variant="body" numberOfLines={2}>
          {lead.name}
        </Text>
        {deal !== '' && (
          <Text variant="caption" numberOfLines={2}>
            {deal}
          </Text>
        )}
        <Text variant="caption" color="muted" numberOfLines={2}>
          {lead.dealValue !== null && (
            <Text variant="tag" color="accent">{`${format.money(lead.dealValue)} · `}</Text>
          )}
          {detail}
        </Text>
        <Row wrap gap="xs" style={styles.standing}>
          <StatusBadge status={lead.status} />
          <RowTimes lead={lead} />
          <QuietDays lead={lead} />
        </Row>
      </Touchable>
      <View>
        <IconButton
          bare
          icon={ArrowRightLeft}
          color="accent"
          label={t('pipeline.moveLead', { name: lead.name })}
          onPress={() => onMove(lead)}
        />
        {addressOn('call', lead) !== null && (
          <IconButton
            bare
            icon={ACTIVITY_ICONS.call}
            color="accent"
            label={t('pipeline.contactLead', { name: lead.name })}
            onPress={() => setContacted(lead)}
          />
        )}
      </View>
      {contacted && <ContactMenu lead={contacted} onClose={() => setContacted(null)} />}
    </Card>
  );
});

function ContactMenu({ lead, onClose }: { lead: Lead; onClose(): void }) {
  const { t } = useTranslation();
  const contact = useContact();
  const items = (['call', 'whatsapp'] as const).map(channel => ({
    icon: ACTIVITY_ICONS[channel],
    title: t(`leadDetail.types.${channel}`),
    onPress: () => contact.reach(lead, channel),
  }));
  return <MenuSheet title={lead.name} items={items} onClose={onClose} />;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0, borderRadius: radius.row },
  body: { flex: 1, padding: space.md, paddingRight: 0 },
  standing: { paddingTop: space.sm },
});
