import { useMemo } from 'react';
import { watchWebhooks } from '../../api/webhooks';
import { useBackend } from '../../hooks/useBackend';
import { useWatched } from '../../hooks/useRemote';

export function useWebhooks() {
  const backend = useBackend();
  return useWatched(useMemo(() => watchWebhooks(backend), [backend]));
}
