import { useTranslation } from 'react-i18next';
import { changeFor, changesAnything, wouldLoseAWin } from '../../../domain/bulk/applyAction';
import type { BulkEdit } from '../../../domain/bulk/calls';
import type { Lead } from '../../../domain/model/lead';
import { showToast } from '../../components/Toasts';
import { useToastedAction } from '../../hooks/useAction';
import { useSaveWithUndo } from '../../hooks/useOfferUndo';

/** Sets a status or a follow-up through the queue, so that it works offline and can be undone. */
export function useQueuedEdit() {
  const { t } = useTranslation();
  const saveWithUndo = useSaveWithUndo();

  return useToastedAction(async (edit: BulkEdit, leads: readonly Lead[]) => {
    const changes = leads
      .filter(lead => !wouldLoseAWin(edit, lead))
      .map(lead => changeFor(edit, lead, lead))
      .filter(changesAnything);
    if (changes.length === 0) showToast(t('bulk.noneChanged'), 'info');
    else await saveWithUndo(t(`bulk.done.${edit.kind}`, { count: changes.length }), ...changes);
  });
}
