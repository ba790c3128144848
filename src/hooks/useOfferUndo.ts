import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { changesToUndo } from '../../domain/leads/undo';
import type { Change } from '../../domain/ops/op';
import { showToast } from '../components/Toasts';
import { useSession } from '../context/session';
import { useErrorText } from './useErrorText';

/** Says what was just done, in a toast whose Undo saves `undoing`. */
export function useOfferUndo(): (text: string, undoing: Change[]) => void {
  const { t } = useTranslation();
  const { save } = useSession();
  const errorText = useErrorText();

  return useCallback(
    (text, undoing) => {
      const undo = {
        label: t('common.undo'),
        run() {
          save(...undoing).then(
            () => showToast(t('common.undone')),
            error => showToast(errorText(error), 'danger', undo),
          );
        },
      };
      showToast(text, 'success', undo);
    },
    [t, save, errorText],
  );
}

/** Saves logs, moves, edits, ticks or new tasks, and then offers to undo them. */
export function useSaveWithUndo(): (text: string, ...changes: Change[]) => Promise<void> {
  const { save } = useSession();
  const offerUndo = useOfferUndo();
  return useCallback(
    async (text, ...changes) => offerUndo(text, changesToUndo(changes, await save(...changes))),
    [save, offerUndo],
  );
}
