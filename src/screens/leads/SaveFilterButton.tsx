import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  SAVED_FILTER_LIMITS,
  withSavedFilter,
  type SavedFilter,
} from '../../../domain/leads/savedFilters';
import { textSchema } from '../../../domain/schemas';
import { Button } from '../../components/Button';
import { DraftSheet } from '../../components/DraftSheet';
import { FormTextField } from '../../components/TextField';
import { showToast } from '../../components/Toasts';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { LeadQuery } from '../../store/selectors/views';
import { useSavedFilters } from './useSavedFilters';

interface Props {
  query: LeadQuery;
  suggestedName: string;
}

/** Saves the list's filter and sort under a name or, if they are saved already, deletes them. */
export function SaveFilterButton(props: Props) {
  const { t } = useTranslation();
  const { active, change } = useSavedFilters(props.query.filter);
  const [isNaming, setIsNaming] = useState(false);

  function remove(removed: SavedFilter) {
    change(saved => saved.filter(each => each !== removed));
    showToast(t('leads.saved.deleted', { name: removed.name }), 'success', {
      label: t('common.undo'),
      run: () => change(saved => withSavedFilter(saved, removed)),
    });
  }

  return (
    <>
      <Button
        variant="quiet"
        icon={active ? Trash : Bookmark}
        label={t(active ? 'leads.saved.delete' : 'leads.saved.save')}
        onPress={() => (active ? remove(active) : setIsNaming(true))}
      />
      {isNaming && <NameSheet {...props} onClose={() => setIsNaming(false)} />}
    </>
  );
}

function NameSheet({
  query: { filter, sort },
  suggestedName,
  onClose,
}: Props & { onClose(): void }) {
  const { t } = useTranslation();
  const { saved, change } = useSavedFilters(filter);
  const { count, name: longest } = SAVED_FILTER_LIMITS;
  const schema = z.object({
    name: textSchema(longest).refine(
      name => withSavedFilter(saved, { name, filter, sort }).length <= count,
      t('leads.saved.tooMany', { count }),
    ),
  });
  const { control, handleSubmit, formState } = useSchemaForm(schema, {
    name: suggestedName.length <= longest ? suggestedName : '',
  });
  const submit = handleSubmit(({ name }) => {
    change(before => withSavedFilter(before, { name, filter, sort }));
    onClose();
  });

  return (
    <DraftSheet title={t('leads.saved.save')} hasChanges={formState.isDirty} onClose={onClose}>
      <FormTextField
        selectTextOnFocus
        control={control}
        name="name"
        label={t('leads.saved.name')}
        hint={t('leads.saved.hint')}
        onSubmitEditing={() => submit()}
      />
      <Button label={t('common.save')} onPress={submit} />
    </DraftSheet>
  );
}
