import BellRing from 'lucide-react-native/icons/bell-ring';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import type { DateReminder } from '../../../../domain/model/workspace';
import { Card } from '../../../components/Card';
import { SelectField } from '../../../components/SelectField';
import { SwitchRow } from '../../../components/Toggles';

const DAYS_BEFORE = [0, 1, 2, 3, 5, 7, 10, 15, 21, 30, 45, 60, 90];
const USUAL_REMINDER: DateReminder = { daysBefore: 7, repeatsYearly: true };

interface Props {
  value: DateReminder | null;
  onChange(reminder: DateReminder | null): void;
}

export function ReminderCard({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Card>
      <SwitchRow
        icon={BellRing}
        title={t('setup.fields.remind')}
        detail={t('setup.fields.remindHint')}
        value={value !== null}
        onChange={isOn => onChange(isOn ? USUAL_REMINDER : null)}
      />
      {value && (
        <>
          <SelectField
            label={t('setup.fields.remindWhen')}
            options={DAYS_BEFORE.map(count => ({
              value: count,
              label: t('setup.fields.daysBefore', { count }),
            }))}
            value={value.daysBefore}
            onChange={daysBefore => onChange({ ...value, daysBefore })}
          />
          <SwitchRow
            icon={Repeat}
            title={t('setup.fields.yearly')}
            detail={t('setup.fields.yearlyHint')}
            value={value.repeatsYearly}
            onChange={repeatsYearly => onChange({ ...value, repeatsYearly })}
          />
        </>
      )}
    </Card>
  );
}
