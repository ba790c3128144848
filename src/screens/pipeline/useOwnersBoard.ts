import { useMemo, useState } from 'react';
import { boardOf } from '../../../domain/leads/board';
import { useTeam } from '../../context/team';
import { useScreenSelector, useStoreSelector } from '../../hooks/useStore';
import { carries } from '../../store/feeds';
import { selectBoard } from '../../store/selectors/views';

/** The board of everyone whose leads the phone carries, or of the one among them who is chosen. */
export function useOwnersBoard() {
  const { members, stages } = useTeam();
  const carried = useStoreSelector(state => state.feeds.owners);
  const whole = useScreenSelector(selectBoard);
  const [ownerId, chooseOwner] = useState<string | null>(null);
  const owners = members.filter(member => member.active && carries(carried, member.id));
  const owner = owners.find(member => member.id === ownerId);

  const columns = useMemo(() => {
    if (!owner) return whole;
    const owned = whole.flatMap(({ leads }) => leads.filter(lead => lead.ownerId === owner.id));
    return boardOf(owned, stages);
  }, [whole, owner, stages]);

  const hasLeads = whole.some(column => column.leads.length > 0);
  return { columns, hasLeads, owners, owner, chooseOwner };
}
