import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  PORTAL_KINDS,
  PORTAL_NAMES,
  type InboundAddress,
  type PortalKind,
} from '../../../domain/portals/address';
import { addressSettingsSchema, createAddress, editAddress } from '../../../domain/portals/calls';
import { callServer } from '../../api/callServer';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DraftSheet } from '../../components/DraftSheet';
import { SelectField } from '../../components/SelectField';
import { FormTextField } from '../../components/TextField';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { newId } from '../../utils/newId';
import type { Steps } from './StepsSheet';

interface Props {
  /** Left out for a new one. */
  address?: InboundAddress;
  onCreated(steps: Steps): void;
  onClose(): void;
}

const usualName = (kind: PortalKind) => (kind === 'managed' ? '' : PORTAL_NAMES[kind]);

function startingValues(address?: InboundAddress) {
  const { id = newId(), kind = 'indiaMart', name = usualName(kind), source = name } = address ?? {};
  return { id, kind, name, source };
}

export function AddressSheet({ address, onCreated, onClose }: Props) {
  const { t } = useTranslation();
  const backend = useBackend();
  const [starting] = useState(() => startingValues(address));
  const form = useSchemaForm(addressSettingsSchema, starting);
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });

  /** The name and the source follow the portal until the Admin types their own. */
  function chooseKind(chosen: PortalKind) {
    for (const field of ['name', 'source'] as const) {
      if (form.getValues(field) === usualName(kind)) form.setValue(field, usualName(chosen));
    }
    form.setValue('kind', chosen);
  }

  const save = useAction(() =>
    form.handleSubmit(async settings => {
      if (address) await callServer(backend, editAddress, settings);
      else
        onCreated({
          address: settings,
          issued: await callServer(backend, createAddress, settings),
        });
      onClose();
    })(),
  );

  return (
    <DraftSheet
      title={t(address ? 'portals.form.edit' : 'portals.add')}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <SelectField
        label={t('portals.form.kind')}
        options={PORTAL_KINDS.map(value => ({ value, label: t(`portals.kinds.${value}`) }))}
        value={kind}
        onChange={chooseKind}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('portals.form.name')}
        hint={t('portals.form.nameHint')}
      />
      <FormTextField
        control={control}
        name="source"
        label={t('portals.form.source')}
        hint={t('portals.form.sourceHint')}
      />
      <ErrorBanner error={save.error} />
      <Button
        label={t(address ? 'common.save' : 'portals.form.create')}
        isBusy={save.isBusy}
        onPress={save.run}
      />
    </DraftSheet>
  );
}
