import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { daysToBook, movedToDay, timesToBook } from '../../../domain/tasks/booking';
import { Chip, ChipGroup } from '../../components/Chip';
import { DatePrompt } from '../../components/DateField';
import { Field } from '../../components/Field';
import { usePreferences } from '../../context/PreferencesProvider';
import { useFormat } from '../../hooks/useFormat';

interface Props {
  value: number | null;
  error?: string;
  onChange(at: number): void;
}

/** A day and an hour in two taps. Any other time comes from the system's picker, and joins the chips. */
export function BookingTime({ value, error, onChange }: Props) {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const format = useFormat();
  const [now] = useState(Date.now);
  const [day, setDay] = useState(startOfDay(now));
  const [isPicking, setIsPicking] = useState(false);
  const days = [...new Set([...daysToBook(now), day])];
  const times = [...new Set([...timesToBook(day, now), value])].filter(at => at !== null);

  function pickDay(picked: number) {
    setDay(picked);
    if (value !== null) onChange(movedToDay(value, picked));
  }

  function pickExactly(at: number) {
    setDay(startOfDay(at));
    onChange(at);
  }

  return (
    <>
      <Field label={t('tasks.book.day')}>
        <ChipGroup>
          {days.map((each, index) => (
            <Chip
              key={each}
              label={
                index < 2 ? format.nearDay(each, now) : dayjs(each).locale(language).format('ddd D')
              }
              isSelected={each === day}
              onPress={() => pickDay(each)}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field
        label={t('tasks.book.time')}
        hint={value === null ? t('tasks.book.noTime') : format.dayAndTime(value, now)}
        error={error}
      >
        <ChipGroup>
          {times.map(at => (
            <Chip
              key={at}
              label={format.time(at)}
              isSelected={at === value}
              onPress={() => onChange(at)}
            />
          ))}
          <Chip
            icon={Calendar}
            label={t('leadDetail.followUp.pick')}
            onPress={() => setIsPicking(true)}
          />
        </ChipGroup>
      </Field>
      {isPicking && (
        <DatePrompt
          title={t('tasks.book.time')}
          mode="datetime"
          value={value ?? times[0] ?? null}
          onPick={pickExactly}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

function startOfDay(at: number): number {
  return dayjs(at).startOf('day').valueOf();
}
