import { useCallback, useEffect, useState } from 'react';
import { watchWithDeadline } from '../api/deadline';
import type { Watch } from '../api/records';
import { useErrorText } from './useErrorText';
import { useIsOnline } from './useStore';

/** Server data that the phone does not keep. Show it with a RemoteView. */
export interface Remote<T> {
  /** Undefined until it has come. */
  data: T | undefined;
  error: string | null;
  reload(): void;
}

/** Follows a listener from `api/`. Memoise `watch`: a new one starts afresh. */
export function useWatched<T>(watch: Watch<T>): Remote<T> {
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState(0);
  const [latest, setLatest] = useState<{ watch: Watch<T>; data?: T; error?: unknown }>();

  useEffect(() => {
    if (!isOnline) return undefined;
    return watchWithDeadline(watch)({
      next: data => setLatest({ watch, data }),
      error: error => setLatest({ watch, error }),
    });
  }, [watch, attempt, isOnline]);

  const reload = useCallback(() => {
    setLatest(before => before && { ...before, error: undefined });
    setAttempt(count => count + 1);
  }, []);

  const own = latest?.watch === watch ? latest : undefined;
  return { data: own?.data, error: own?.error ? errorText(own.error) : null, reload };
}

/** Loads once, and again on reconnecting. Memoise `load`: a new one starts afresh. */
export function useLoaded<T>(load: () => Promise<T>): Remote<T> {
  const watch = useCallback<Watch<T>>(
    ({ next, error }) => {
      let isWanted = true;
      load().then(
        data => isWanted && next(data),
        failure => isWanted && error(failure),
      );
      return () => {
        isWanted = false;
      };
    },
    [load],
  );
  return useWatched(watch);
}
