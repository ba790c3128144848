import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { assignableMembers, canAssign } from '../../../domain/access';
import { upserted } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { QuickDateChips } from '../../components/NextDateChips';
import { SelectField } from '../../components/SelectField';
import { FormTextField } from '../../components/TextField';
import { useTeam } from '../../context/team';
import { useIsSolo } from '../../hooks/useIsSolo';
import type { LeadControl } from './useLeadForm';

interface Props {
  control: LeadControl;
  lead?: Lead;
}

/** When the lead is followed up, about what, and by whom. */
export function FollowUpCard({ control, lead }: Props) {
  const { t } = useTranslation();
  const { me } = useTeam();
  const isSolo = useIsSolo();
  const { field } = useController({ control, name: 'nextFollowUpAt' });
  return (
    <Card icon={CalendarClock} title={t('leadForm.cards.followUp')}>
      <DateField
        mode="datetime"
        label={t('common.fields.nextFollowUpAt')}
        value={field.value}
        onChange={field.onChange}
        onClear={() => field.onChange(null)}
      />
      <QuickDateChips onPick={field.onChange} />
      {!lead && <FormTextField multiline control={control} name="note" label={t('people.note')} />}
      {canAssign(me) && !isSolo && <OwnerField control={control} lead={lead} />}
    </Card>
  );
}

function OwnerField({ control, lead }: Props) {
  const { t } = useTranslation();
  const { me, members } = useTeam();
  const { field } = useController({ control, name: 'ownerId' });

  // The present owner is listed even if they are no longer active.
  const owners = upserted(
    assignableMembers(me, members),
    members.filter(member => member.id === lead?.ownerId),
  ).map(member => ({ value: member.id, label: member.displayName }));
  const automatic = { value: null, label: t('leadForm.assignAutomatically') };

  return (
    <SelectField<string | null>
      label={t('common.fields.ownerId')}
      hint={field.value === null ? t('leadForm.automaticHint') : undefined}
      options={lead ? owners : [automatic, ...owners]}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
