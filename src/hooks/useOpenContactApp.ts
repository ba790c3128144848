import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { contactLink, type Channel, type Draft } from '../../domain/leads/contactLinks';
import { showToast } from '../components/Toasts';
import { useServices } from '../context/services';

/**
 * Opens the dialer, WhatsApp or the mail app on an address. It resolves to false if the member
 * cancels the phone's own prompt, or if it cannot, and then it says why.
 */
export function useContactAppOpener() {
  const { t } = useTranslation();
  const { links } = useServices();

  return useCallback(
    async (channel: Channel, address: string | null, draft?: Draft): Promise<boolean> => {
      if (address === null) {
        showToast(t(channel === 'email' ? 'leadDetail.noEmail' : 'leadDetail.noPhone'), 'warning');
        return false;
      }
      try {
        return await links.open(contactLink(channel, address, draft));
      } catch {
        showToast(t(`leadDetail.noApp.${channel}`), 'danger');
        return false;
      }
    },
    [t, links],
  );
}
