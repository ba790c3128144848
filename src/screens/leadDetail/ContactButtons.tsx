import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addressesOn, addressOn, CHANNELS, type Channel } from '../../../domain/leads/contactLinks';
import { formatPhone } from '../../../domain/wording/format';
import { ACTIVITY_ICONS } from '../../components/activityIcons';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { MenuSheet } from '../../components/MenuSheet';
import { space } from '../../theme/tokens';
import { useContact, type Reachable } from '../contacting/useContact';

/** Call, WhatsApp and Email. For a lead with two phones, the first two ask which. */
export const ContactButtons = memo(function ContactButtonsView(lead: Reachable) {
  const { t } = useTranslation();
  const contact = useContact();
  const [choosingFor, setChoosingFor] = useState<Channel | null>(null);

  function begin(channel: Channel) {
    if (addressesOn(channel, lead).length > 1) setChoosingFor(channel);
    else contact.reach(lead, channel);
  }

  return (
    <Row wrap>
      {CHANNELS.map(channel => (
        <Button
          grow
          key={channel}
          variant={channel === 'call' && addressOn(channel, lead) ? 'primary' : 'secondary'}
          icon={ACTIVITY_ICONS[channel]}
          label={t(`leadDetail.types.${channel}`)}
          onPress={() => begin(channel)}
          style={styles.button}
        />
      ))}
      {choosingFor && (
        <MenuSheet
          title={t('contacting.whichNumber')}
          items={addressesOn(choosingFor, lead).map(phone => ({
            icon: ACTIVITY_ICONS[choosingFor],
            title: formatPhone(phone),
            detail: t(`common.fields.${phone === lead.phone ? 'phone' : 'secondPhone'}`),
            onPress: () => contact.reach(lead, choosingFor, phone),
          }))}
          onClose={() => setChoosingFor(null)}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  button: { paddingHorizontal: space.sm, gap: space.xs },
});
