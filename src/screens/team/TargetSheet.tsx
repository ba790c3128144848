import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Member, Target } from '../../../domain/model/member';
import { readAmount } from '../../../domain/readers/amount';
import { setTarget, targetSchema } from '../../../domain/team/calls';
import { callServer } from '../../api/callServer';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DraftSheet } from '../../components/DraftSheet';
import { Segmented } from '../../components/Segmented';
import { FormTextField } from '../../components/TextField';
import { showToast } from '../../components/Toasts';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const MEASURES = ['value', 'deals'] as const;

const formSchema = z
  .object({ measure: z.enum(MEASURES), amount: z.string() })
  .transform(({ measure, amount }): Target => ({ measure, amount: readAmount(amount) ?? 0 }))
  .pipe(targetSchema);

export function TargetSheet({ member, onClose }: { member: Member; onClose(): void }) {
  const { t } = useTranslation();
  const backend = useBackend();
  const { control, handleSubmit, formState } = useSchemaForm(formSchema, {
    measure: member.target?.measure ?? 'value',
    amount: String(member.target?.amount ?? ''),
  });
  const measure = useController({ control, name: 'measure' }).field;
  const save = useAction(async (target: Target | null) => {
    await callServer(backend, setTarget, { memberId: member.id, target });
    showToast(t('common.saved'));
    onClose();
  });

  return (
    <DraftSheet title={t('team.target.title')} hasChanges={formState.isDirty} onClose={onClose}>
      <Segmented
        options={MEASURES.map(value => ({ value, label: t(`team.target.measures.${value}`) }))}
        value={measure.value}
        onChange={measure.onChange}
      />
      <FormTextField
        control={control}
        name="amount"
        label={t(`team.target.amounts.${measure.value}`)}
        hint={t(`team.target.hints.${measure.value}`)}
        keyboardType={measure.value === 'deals' ? 'number-pad' : 'default'}
      />
      <ErrorBanner error={save.error} />
      <Button
        label={t('common.save')}
        isBusy={save.isBusy}
        onPress={handleSubmit(target => save.run(target))}
      />
      {member.target && (
        <Button
          variant="quiet"
          label={t('team.target.remove')}
          disabled={save.isBusy}
          onPress={() => save.run(null)}
        />
      )}
    </DraftSheet>
  );
}
