import { useRef, useState } from 'react';
import { failureOf } from '../api/failure';
import { showToast } from '../components/Toasts';
import { reportError } from '../utils/reportError';
import { useErrorText } from './useErrorText';

export interface Action<Args extends unknown[]> {
  /** Never rejects. A call made while one is running is ignored, so a double tap acts once. */
  run(...args: Args): Promise<void>;
  isBusy: boolean;
  /** The same as `isBusy`, but true from the very start of a run, before the next render. */
  isRunning(): boolean;
  /** Why the last run failed, in words. */
  error: string | null;
}

/** Work that a tap starts. The caller shows `error`, usually in an ErrorBanner. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  onError?: (text: string) => void,
): Action<Args> {
  const errorText = useErrorText();
  const isRunning = useRef(false);
  const [state, setState] = useState<Pick<Action<Args>, 'isBusy' | 'error'>>({
    isBusy: false,
    error: null,
  });

  async function run(...args: Args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true, error: null });
    try {
      await work(...args);
      setState({ isBusy: false, error: null });
    } catch (error) {
      if (failureOf(error).kind === 'crashed') reportError(error);
      setState({ isBusy: false, error: errorText(error) });
      onError?.(errorText(error));
    } finally {
      isRunning.current = false;
    }
  }
  return { ...state, run, isRunning: () => isRunning.current };
}

/** The same, for a tap that has no form to show its failure in: it goes in a toast. */
export function useToastedAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  return useAction(work, text => showToast(text, 'danger'));
}
