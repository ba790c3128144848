import { useMemo, useState } from 'react';
import { callListOf } from '../../../domain/leads/callList';
import { useTeam } from '../../context/team';
import { useScreenSelector, useStoreSelector } from '../../hooks/useStore';
import { selectLead } from '../../store/selectors/leads';
import { selectOverview } from '../../store/selectors/views';

export type Ending = 'called' | 'skipped';

/** One pass through the leads that are due. It follows the agenda, so one dealt with elsewhere drops out. */
export function useCallRound(now: number) {
  const { me } = useTeam();
  const agenda = useScreenSelector(state => selectOverview(state, now));
  const due = useMemo(() => callListOf(agenda, me.id), [agenda, me.id]);
  const [endings, setEndings] = useState<Record<string, Ending>>({});
  // Logging the call takes an overdue lead off the agenda, but its next date is still to be asked.
  const [heldId, setHeldId] = useState<string | null>(null);
  const held = useStoreSelector(state => (heldId ? selectLead(state, heldId) : undefined));

  const waiting = due.filter(lead => lead.id !== heldId && !endings[lead.id]);
  const countOf = (ending: Ending) => Object.values(endings).filter(each => each === ending).length;

  return {
    lead: held ?? waiting[0],
    left: waiting.length + (held ? 1 : 0),
    called: countOf('called'),
    skipped: countOf('skipped'),
    hold: (leadId: string) => setHeldId(leadId),
    pass(leadId: string, ending: Ending) {
      setEndings(before => ({ ...before, [leadId]: ending }));
      setHeldId(null);
    },
    returnToSkipped: () =>
      setEndings(
        Object.fromEntries(Object.entries(endings).filter(([, ending]) => ending === 'called')),
      ),
  };
}
