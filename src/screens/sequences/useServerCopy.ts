import type { Lead } from '../../../domain/model/lead';
import { useStoreSelector } from '../../hooks/useStore';
import { findIn } from '../../store/shards';

/** The lead as the server has it, without the waiting changes. Undefined for a new lead that is yet to be sent. */
export function useServerCopy({ id }: Lead): Lead | undefined {
  return useStoreSelector(state => findIn(state.leads.shards, id));
}
