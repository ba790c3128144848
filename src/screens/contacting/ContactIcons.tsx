import { useTranslation } from 'react-i18next';
import { addressOn } from '../../../domain/leads/contactLinks';
import type { Lead } from '../../../domain/model/lead';
import { ACTIVITY_ICONS } from '../../components/activityIcons';
import { IconButton } from '../../components/IconButton';
import { useContact } from './useContact';

const COLORS = { whatsapp: 'success', call: 'accent' } as const;

/** WhatsApp and Call, for the end of a row. */
export function ContactIcons({ lead }: { lead: Lead }) {
  return (
    <>
      <ContactIcon lead={lead} channel="whatsapp" />
      <ContactIcon lead={lead} channel="call" />
    </>
  );
}

/** Shows nothing for a lead with no phone. */
export function ContactIcon({ lead, channel }: { lead: Lead; channel: keyof typeof COLORS }) {
  const { t } = useTranslation();
  const contact = useContact();
  if (!addressOn(channel, lead)) return null;

  return (
    <IconButton
      bare
      icon={ACTIVITY_ICONS[channel]}
      color={COLORS[channel]}
      label={t(`contacting.named.${channel}`, { name: lead.name })}
      onPress={() => contact.reach(lead, channel)}
    />
  );
}
