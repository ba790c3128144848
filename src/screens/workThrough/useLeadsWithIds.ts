import { useMemo } from 'react';
import { byId } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import { useScreenSelector } from '../../hooks/useStore';
import { selectLeads } from '../../store/selectors/leads';

const NONE: readonly never[] = [];

/** Those of the leads that are still on the phone, in the order of their ids. */
export function useLeadsWithIds(ids: readonly string[] = NONE): Lead[] {
  const all = useScreenSelector(state => (ids.length > 0 ? selectLeads(state) : NONE));
  return useMemo(() => {
    const wanted = new Set(ids);
    const found = byId(all.filter(lead => wanted.has(lead.id)));
    return ids.flatMap(id => found.get(id) ?? []);
  }, [all, ids]);
}
