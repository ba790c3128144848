import { useTranslation } from 'react-i18next';
import { changeFor, changesAnything, defiesItsStage } from '../../../domain/bulk/applyAction';
import type { BulkAction } from '../../../domain/bulk/calls';
import type { Lead } from '../../../domain/model/lead';
import { showToast } from '../../components/Toasts';
import { useToastedAction } from '../../hooks/useAction';
import { useSaveWithUndo } from '../../hooks/useOfferUndo';

/** Sets a status, a follow-up or a stage through the queue, so that it works offline and can be undone. */
export function useQueuedEdit() {
  const { t } = useTranslation();
  const saveWithUndo = useSaveWithUndo();

  return useToastedAction(async (edit: BulkAction, leads: readonly Lead[]) => {
    const changes = leads
      .filter(lead => !defiesItsStage(edit, lead))
      .map(lead => changeFor(edit, lead, lead))
      .filter(changesAnything);
    if (changes.length === 0) showToast(t('bulk.noneChanged'), 'info');
    else await saveWithUndo(t(`bulk.done.${edit.kind}`, { count: changes.length }), ...changes);
  });
}
