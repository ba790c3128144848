import { useTranslation } from 'react-i18next';
import { renameWorkspace } from '../../../domain/account/calls';
import { callServer } from '../../api/callServer';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DraftSheet } from '../../components/DraftSheet';
import { FormTextField } from '../../components/TextField';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export function RenameWorkspaceSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const backend = useBackend();
  const { name } = useTeam().workspace;
  const { control, handleSubmit, formState } = useSchemaForm(renameWorkspace.input, { name });
  const save = useAction(
    handleSubmit(async input => {
      await callServer(backend, renameWorkspace, input);
      onClose();
    }),
  );

  return (
    <DraftSheet title={t('account.rename')} hasChanges={formState.isDirty} onClose={onClose}>
      <FormTextField control={control} name="name" label={t('account.workspaceName')} />
      <ErrorBanner error={save.error} />
      <Button label={t('common.save')} isBusy={save.isBusy} onPress={save.run} />
    </DraftSheet>
  );
}
