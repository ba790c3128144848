import dayjs from 'dayjs';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UNDATED } from '../../../domain/model/lead';
import type { Change } from '../../../domain/ops/op';
import { DatePrompt } from '../../components/DateField';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/Toasts';
import { useSession } from '../../context/session';
import { useToastedAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useOfferUndo } from '../../hooks/useOfferUndo';

/** Noon falls on the same date for a colleague in another zone. */
const HOUR_OF_WIN = 12;

/** Lets a Manager or an Admin say on which day a deal was really won. */
export function WonDateButton({ leadId, wonAt }: { leadId: string; wonAt: number }) {
  const { t } = useTranslation();
  const { save } = useSession();
  const format = useFormat();
  const offerUndo = useOfferUndo();
  const [isPicking, setIsPicking] = useState(false);
  const dayOf = (at: number) => (at === UNDATED ? t('leadDetail.facts.undated') : format.day(at));

  function correction(from: number, to: number): Change {
    const summary = `${dayOf(from)} → ${dayOf(to)}`;
    return { op: 'correctWonDate', payload: { leadId, fromWonAt: from, wonAt: to, summary } };
  }

  const correct = useToastedAction(async (picked: number) => {
    const day = dayjs(picked).startOf('day');
    if (day.isSame(wonAt, 'day')) return;
    if (day.isAfter(Date.now())) return showToast(t('leadDetail.wonDate.future'), 'warning');

    const noon = day.hour(HOUR_OF_WIN);
    const corrected = (noon.isAfter(Date.now()) ? day : noon).valueOf();
    await save(correction(wonAt, corrected));
    offerUndo(t('leadDetail.wonDate.done', { day: dayOf(corrected) }), [
      correction(corrected, wonAt),
    ]);
  });

  return (
    <>
      <IconButton
        bare
        icon={Pencil}
        color="accent"
        label={t('leadDetail.wonDate.correct')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePrompt
          title={t('leadDetail.wonDate.correct')}
          mode="date"
          value={wonAt === UNDATED ? Date.now() : wonAt}
          onPick={correct.run}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
