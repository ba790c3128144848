import { useMemo } from 'react';
import { watchSequences } from '../../api/sequences';
import { useBackend } from '../../hooks/useBackend';
import { useWatched } from '../../hooks/useRemote';

export function useSequences() {
  const backend = useBackend();
  return useWatched(useMemo(() => watchSequences(backend), [backend]));
}
