import { useMemo } from 'react';
import type { Backend } from '../api/records';
import { useServices } from '../context/services';
import { useTeam } from '../context/team';

/** What the functions in `api/` take, for online-only work. */
export function useBackend(): Backend {
  const { firebase } = useServices();
  const { me, workspace } = useTeam();
  return useMemo(
    () => ({ ...firebase, uid: me.id, workspaceId: workspace.id }),
    [firebase, me.id, workspace.id],
  );
}
