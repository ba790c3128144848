import { AppState, Linking } from 'react-native';
import type { Links } from '../Services';

export const links: Links = {
  async open(url) {
    try {
      await Linking.openURL(url);
      return true;
    } catch (error) {
      // An iPhone asks before it dials, and reports Cancel as a failure to open.
      if (url.startsWith('tel:') && (await Linking.canOpenURL(url))) return false;
      throw error;
    }
  },
  onReturn(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
