import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RELATIVE_RECIPIENTS, type Trigger } from '../../../domain/triggers/trigger';
import { RemoteView } from '../../components/RemoteView';
import { TemplateField } from '../../components/TemplateField';
import { useTeam } from '../../context/team';
import { useSequences } from '../sequences/useSequences';
import { useWebhooks } from '../webhooks/useWebhooks';
import { optionsOf, TriggerSelect } from './TriggerSelect';

const DUE_IN_DAYS = [0, 1, 2, 3, 5, 7, 14, 30, 90];

interface Props {
  control: Control<Trigger>;
}

/** The fields that the chosen action needs. */
export function ActionFields({ control }: Props) {
  switch (useWatch({ control, name: 'action' })) {
    case 'createTask':
      return <TaskFields control={control} />;
    case 'notify':
      return <RecipientField control={control} />;
    case 'enrolSequence':
      return <SequenceField control={control} />;
    case 'webhook':
      return <WebhookField control={control} />;
  }
}

function TaskFields({ control }: Props) {
  const { t } = useTranslation();
  const dueOptions = DUE_IN_DAYS.map(count => ({
    value: count,
    label: count === 0 ? t('triggers.anHour') : t('common.days', { count }),
  }));
  return (
    <>
      <TemplateField control={control} name="params.title" label={t('triggers.taskTitle')} />
      <TriggerSelect
        control={control}
        name="params.dueInDays"
        label={t('triggers.dueIn')}
        options={dueOptions}
      />
      <RecipientField control={control} />
    </>
  );
}

function RecipientField({ control }: Props) {
  const { t } = useTranslation();
  const leaders = useTeam().members.filter(member => member.active && member.role !== 'agent');
  return (
    <TriggerSelect
      control={control}
      name="params.recipient"
      label={t('triggers.recipient')}
      hint={t('triggers.recipientHint')}
      options={[
        ...RELATIVE_RECIPIENTS.map(value => ({ value, label: t(`triggers.recipients.${value}`) })),
        ...leaders.map(({ id, displayName }) => ({ value: id, label: displayName })),
      ]}
    />
  );
}

function SequenceField({ control }: Props) {
  const { t } = useTranslation();
  return (
    <RemoteView remote={useSequences()}>
      {sequences => (
        <TriggerSelect
          control={control}
          name="params.sequenceId"
          label={t('triggers.sequence')}
          hint={t('triggers.sequenceHint')}
          options={optionsOf(sequences)}
        />
      )}
    </RemoteView>
  );
}

function WebhookField({ control }: Props) {
  const { t } = useTranslation();
  return (
    <RemoteView remote={useWebhooks()}>
      {webhooks => (
        <TriggerSelect
          control={control}
          name="params.webhookId"
          label={t('triggers.webhook')}
          hint={t('triggers.webhookHint')}
          options={webhooks.map(({ id, name, enabled }) => ({
            value: id,
            label: enabled ? name : `${name} (${t('webhooks.off')})`,
          }))}
        />
      )}
    </RemoteView>
  );
}
