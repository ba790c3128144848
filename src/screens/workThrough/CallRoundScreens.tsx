import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isAwaitingContact, isOverdue } from '../../../domain/leads/followUp';
import type { Lead } from '../../../domain/model/lead';
import { callListOf } from '../../../domain/rounds/callList';
import { callProgress, newCallRound, withDialled } from '../../../domain/rounds/callRound';
import { useSession } from '../../context/session';
import { useTeam } from '../../context/team';
import { useNow } from '../../hooks/useNow';
import { useScreenSelector, useStoreSelector } from '../../hooks/useStore';
import { selectTrueTime } from '../../store/clock';
import { listRound, todaysRound } from '../../store/rounds';
import { selectOverview } from '../../store/selectors/views';
import { useContact, useLeadInContact } from '../contacting/useContact';
import { CallStep } from './CallStep';
import { RoundEnd } from './RoundEnd';
import { useLeadsWithIds } from './useLeadsWithIds';

/** It follows the agenda: a new enquiry joins it, and a lead dealt with elsewhere drops out. */
export function TodaysRoundScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const { me } = useTeam();
  const now = useNow();
  const agenda = useScreenSelector(state => selectOverview(state, now));
  const due = useMemo(() => callListOf(agenda, me.id), [agenda, me.id]);
  const isDueAgain = (lead: Lead) => isAwaitingContact(lead) || isOverdue(lead, now);

  useEffect(
    () => navigation.addListener('beforeRemove', () => store.dispatch(todaysRound.set(null))),
    [navigation, store],
  );
  return (
    <Calls title={t('home.workThrough')} kept={todaysRound} due={due} isDueAgain={isDueAgain} />
  );
}

export function ListRoundScreen() {
  const { t } = useTranslation();
  return <Calls title={t('workThrough.callRound')} kept={listRound} />;
}

interface Props {
  title: string;
  kept: typeof listRound;
  /** Who is to be called, if not the leads that the round began with. */
  due?: readonly Lead[];
  isDueAgain?(lead: Lead): boolean;
}

function Calls({ title, kept, due, isDueAgain }: Props) {
  const { t } = useTranslation();
  const { store } = useSession();
  const contact = useContact();
  const inContactId = useLeadInContact();
  const [untouched] = useState(() => newCallRound([], selectTrueTime(store.getState())));
  const round = useStoreSelector(kept.select) ?? untouched;
  const leads = useLeadsWithIds(round.leadIds);
  const progress = callProgress(round, { leads, toCall: due ?? leads, inContactId, isDueAgain });
  const { done: called, skipped } = progress;
  const [lead] = progress.waiting;
  const skipOnly = (skippedIds: string[]) => store.dispatch(kept.set({ ...round, skippedIds }));

  if (!lead) {
    return (
      <RoundEnd
        title={title}
        heading={t(due && skipped === 0 ? 'workThrough.allDone' : 'workThrough.endOfList')}
        tally={t('workThrough.tally', { called, skipped })}
        onReturnToSkipped={skipped > 0 ? () => skipOnly([]) : undefined}
      />
    );
  }
  return (
    <CallStep
      key={lead.id}
      title={title}
      lead={lead}
      progress={progress}
      onReach={channel => {
        store.dispatch(kept.set(withDialled(round, lead.id)));
        contact.reach(lead, channel);
      }}
      onSkip={() => skipOnly([...round.skippedIds, lead.id])}
    />
  );
}
