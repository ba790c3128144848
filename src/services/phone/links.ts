import { AppState, Linking } from 'react-native';
import type { Links } from '../Services';

export const links: Links = {
  open: url => Linking.openURL(url),
  onReturn(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
