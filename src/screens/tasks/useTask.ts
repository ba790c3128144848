import { useMemo } from 'react';
import { watchTask } from '../../api/tasks';
import { useBackend } from '../../hooks/useBackend';
import { useWatched } from '../../hooks/useRemote';
import { useStoreSelector } from '../../hooks/useStore';
import { selectHeldTasks, selectLeadTasks } from '../../store/selectors/timeline';

/** One task as it stands, from the phone or else from the server. Its data is null if it was deleted. */
export function useTask(taskId: string, leadId?: string | null) {
  const backend = useBackend();
  const remote = useWatched(useMemo(() => watchTask(backend, taskId), [backend, taskId]));
  const isIt = ({ id }: { id: string }) => id === taskId;
  const own = useStoreSelector(state => selectHeldTasks(state).find(isIt));
  const ofLead = useStoreSelector(state =>
    leadId ? selectLeadTasks(state, leadId).find(isIt) : undefined,
  );
  return { ...remote, data: own ?? (remote.data === undefined ? ofLead : remote.data) };
}
