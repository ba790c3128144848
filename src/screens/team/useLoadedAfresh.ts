import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useLoaded, type Remote } from '../../hooks/useRemote';
import { useStoreSelector } from '../../hooks/useStore';
import { selectWaitingOps } from '../../store/selectors/pending';

/** As `useLoaded`, and again on coming back to the screen or once the member's changes have been sent. */
export function useLoadedAfresh<T>(load: () => Promise<T>): Remote<T> {
  const remote = useLoaded(load);
  const { reload } = remote;
  const isAllSent = useStoreSelector(state => selectWaitingOps(state).length === 0);
  const isAtRest = useIsFocused() && isAllSent;
  const wasAtRest = useRef(true);

  useEffect(() => {
    if (isAtRest && !wasAtRest.current) reload();
    wasAtRest.current = isAtRest;
  }, [isAtRest, reload]);
  return remote;
}
