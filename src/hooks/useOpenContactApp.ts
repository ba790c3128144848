import { useTranslation } from 'react-i18next';
import type { Contact } from '../../domain/leadFields/addresses';
import { addressOn, contactLink, type Channel, type Draft } from '../../domain/leads/contactLinks';
import { showToast } from '../components/Toasts';
import { useServices } from '../context/services';

/** Opens the dialer, WhatsApp or the mail app on a lead. If it cannot, it says why and resolves to false. */
export function useOpenContactApp(contact: Contact) {
  const { t } = useTranslation();
  const { links } = useServices();

  return async (channel: Channel, draft?: Draft): Promise<boolean> => {
    const address = addressOn(channel, contact);
    if (address === null) {
      showToast(t(channel === 'email' ? 'leadDetail.noEmail' : 'leadDetail.noPhone'), 'warning');
      return false;
    }
    try {
      await links.open(contactLink(channel, address, draft));
      return true;
    } catch {
      showToast(t(`leadDetail.noApp.${channel}`), 'danger');
      return false;
    }
  };
}
