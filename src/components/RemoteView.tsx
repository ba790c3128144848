import type { ReactNode } from 'react';
import type { Remote } from '../hooks/useRemote';
import { useIsOnline } from '../hooks/useStore';
import { ErrorState, LoadingState, OfflineState } from './States';

/** Shows server data once it has come, and until then why it has not. */
export function RemoteView<T>({
  remote,
  children,
}: {
  remote: Remote<T>;
  children(data: T): ReactNode;
}) {
  const isOnline = useIsOnline();
  if (remote.data !== undefined) return children(remote.data);
  if (!isOnline) return <OfflineState />;
  return remote.error ? (
    <ErrorState message={remote.error} onRetry={remote.reload} />
  ) : (
    <LoadingState />
  );
}
