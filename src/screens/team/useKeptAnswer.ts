import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { MINUTE } from '../../../domain/time';
import { useServices } from '../../context/services';
import { useSession } from '../../context/session';
import { useErrorText } from '../../hooks/useErrorText';
import { useIsOnline, useStoreSelector } from '../../hooks/useStore';
import { keptValue } from '../../store/kept';

const FRESH_FOR = 5 * MINUTE;

interface Answer<T> {
  /** Stands for what was asked. */
  question: string;
  data: T;
  at: number;
}

export const keptAnswer = <T>(name: string) => keptValue<Answer<T> | null>(name, null);

/**
 * The server's last answer, which stays on the phone. It is asked again when the screen comes
 * into sight online, unless it answered the same question a few minutes ago. Memoise `ask`.
 */
export function useKeptAnswer<T>(
  kept: ReturnType<typeof keptAnswer<T>>,
  question: string,
  ask: () => Promise<T>,
) {
  const { links } = useServices();
  const { store } = useSession();
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const answer = useStoreSelector(kept.select);
  const asking = useRef<string | null>(null);
  const [state, setState] = useState<{ isLoading: boolean; error?: unknown }>({ isLoading: false });

  const reload = useCallback(async () => {
    if (asking.current === question) return;
    asking.current = question;
    setState({ isLoading: true });
    const [result] = await Promise.allSettled([ask()]);
    if (asking.current !== question) return;
    asking.current = null;
    if (result.status === 'fulfilled')
      store.dispatch(kept.set({ question, data: result.value, at: Date.now() }));
    setState({ isLoading: false, error: result.status === 'rejected' && result.reason });
  }, [store, kept, question, ask]);

  useFocusEffect(
    useCallback(() => {
      function reloadIfStale() {
        const last = kept.select(store.getState());
        const isFresh = last?.question === question && Math.abs(Date.now() - last.at) < FRESH_FOR;
        if (isOnline && !isFresh) reload();
      }
      reloadIfStale();
      return links.onReturn(reloadIfStale);
    }, [store, links, kept, question, isOnline, reload]),
  );

  const error = state.error ? errorText(state.error) : null;
  return { answer, isLoading: state.isLoading, error, reload };
}
