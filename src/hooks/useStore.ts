import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useSyncExternalStore } from 'react';
import { useSelector, useStore } from 'react-redux';
import type { RootState } from '../store/rootReducer';

/** For a value that is cheap to select. */
export const useStoreSelector = useSelector.withTypes<RootState>();

/**
 * For a selector that walks the leads. While its screen is out of sight it keeps its last
 * value and does no work. Coming back draws the screen again only if the value has changed.
 */
export function useScreenSelector<T>(select: (state: RootState) => T): T {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const last = useRef<{ state: RootState; select: typeof select; value: T }>(null);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [store.subscribe(onChange), navigation.addListener('focus', onChange)];
      return () => stops.forEach(stop => stop());
    },
    [store, navigation],
  );

  return useSyncExternalStore(subscribe, () => {
    const state = store.getState();
    const isStale = last.current?.state !== state || last.current.select !== select;
    if (!last.current || (isStale && navigation.isFocused()))
      last.current = { state, select, value: select(state) };
    return last.current.value;
  });
}

export function useIsOnline(): boolean {
  return useStoreSelector(state => state.connection.isOnline);
}
