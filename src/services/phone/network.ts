import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../Services';

// The app learns from its own requests whether the server answers, so NetInfo need probe nobody's.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  watch(listener) {
    let lastType: string | undefined;
    return NetInfo.addEventListener(({ isConnected, type }) => {
      const hasSwitched = lastType !== undefined && type !== lastType;
      lastType = type;
      listener(isConnected !== false, hasSwitched);
    });
  },
};
