import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { useSelector } from 'react-redux';
import type { RootState } from '../store/rootReducer';

/** For a value that is cheap to select. */
export const useStoreSelector = useSelector.withTypes<RootState>();

/** For a selector that walks the leads. While its screen is out of sight it keeps its last value and does no work. */
export function useScreenSelector<T>(select: (state: RootState) => T): T {
  const isFocused = useIsFocused();
  const last = useRef<{ value: T }>(null);
  return useStoreSelector(state => {
    if (isFocused || !last.current) last.current = { value: select(state) };
    return last.current.value;
  });
}

export function useIsOnline(): boolean {
  return useStoreSelector(state => state.connection.isOnline);
}
