import { useTranslation } from 'react-i18next';
import { renameWorkspace } from '../../../domain/account/calls';
import { callServer } from '../../api/callServer';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { FormTextField } from '../../components/TextField';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export function RenameWorkspaceSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet holdsInput title={t('account.rename')} onClose={onClose}>
      <RenameForm onSaved={onClose} />
    </Sheet>
  );
}

function RenameForm({ onSaved }: { onSaved(): void }) {
  const { t } = useTranslation();
  const backend = useBackend();
  const { name } = useTeam().workspace;
  const { control, handleSubmit } = useSchemaForm(renameWorkspace.input, { name });
  const save = useAction(
    handleSubmit(async input => {
      await callServer(backend, renameWorkspace, input);
      onSaved();
    }),
  );
  return (
    <>
      <FormTextField control={control} name="name" label={t('account.workspaceName')} />
      <ErrorBanner error={save.error} />
      <Button label={t('common.save')} isBusy={save.isBusy} onPress={save.run} />
    </>
  );
}
