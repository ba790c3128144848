import { useTranslation } from 'react-i18next';
import { addressOn } from '../../../domain/leads/contactLinks';
import type { Lead } from '../../../domain/model/lead';
import { ACTIVITY_ICONS } from '../../components/activityIcons';
import { IconButton } from '../../components/IconButton';
import { useContact } from './useContact';

const BUTTONS = [
  { channel: 'whatsapp', color: 'success' },
  { channel: 'call', color: 'accent' },
] as const;

/** WhatsApp and Call, for the end of a row. It shows nothing for a lead with no phone. */
export function ContactIcons({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  const contact = useContact();
  if (!addressOn('call', lead)) return null;

  return BUTTONS.map(({ channel, color }) => (
    <IconButton
      bare
      key={channel}
      icon={ACTIVITY_ICONS[channel]}
      color={color}
      label={t(`contacting.named.${channel}`, { name: lead.name })}
      onPress={() => contact.reach(lead, channel)}
    />
  ));
}
