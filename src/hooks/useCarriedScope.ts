import { useTranslation } from 'react-i18next';
import { ownersToCarry } from '../../domain/leads/carrying';
import { useTeam } from '../context/team';
import { useStoreSelector } from './useStore';

const MOST_NAMED = 3;

/** Whose leads the phone carries, in words, or null if it carries all that the member may see. */
export function useCarriedScope(): string | null {
  const { t } = useTranslation();
  const { me, membersById } = useTeam();
  const owners = useStoreSelector(state => state.feeds.owners);
  if (ownersToCarry(me, null).every(owner => owners.includes(owner))) return null;

  const names = owners
    .slice(0, MOST_NAMED)
    .map(id => membersById.get(id)?.displayName)
    .join(', ');
  const count = owners.length - MOST_NAMED;
  return count > 0 ? t('sync.scope.namesAndOthers', { names, count }) : names;
}
