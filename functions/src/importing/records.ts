import { GrpcStatus } from 'firebase-admin/firestore';
import { CALL_TIMEOUT_SECONDS } from '../../../domain/call';
import type { ImportRecord, ImportSummary } from '../../../domain/importing/calls';
import { refuseImport } from '../../../domain/importing/refusals';
import { SECOND } from '../../../domain/time';
import { recordsIn } from '../core/records';
import { hasStatus, retryIfContended } from '../core/retry';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';

export function importsIn(data: WorkspaceData) {
  return recordsIn<ImportRecord>(data.workspace, 'imports');
}

/** Kept apart from the imports, so that listing those does not download thousands of rejected rows. */
export function summariesIn(data: WorkspaceData) {
  return recordsIn<ImportSummary & { id: string; expiresAt: number }>(
    data.workspace,
    'importSummaries',
  );
}

/**
 * Runs one import or undo at a time in a workspace, since two at once would not
 * see each other's leads. A later one waits some seconds for its turn.
 */
export async function withImportLock<T>(
  { clock }: Services,
  data: WorkspaceData,
  work: () => Promise<T>,
): Promise<T> {
  const lock = recordsIn<{ id: string; expiresAt: number }>(data.workspace, 'importLocks').doc(
    'current',
  );

  async function take() {
    const held = await lock.get();
    const isAbandoned = (held.data()?.expiresAt ?? Infinity) <= clock();
    if (isAbandoned) await lock.delete({ lastUpdateTime: held.updateTime });
    return lock.create({ id: lock.id, expiresAt: clock() + CALL_TIMEOUT_SECONDS * SECOND });
  }

  const { writeTime } = await retryIfContended(take).catch(error => {
    throw hasStatus(error, GrpcStatus.ALREADY_EXISTS) ? refuseImport('busy') : error;
  });
  try {
    return await work();
  } finally {
    await lock.delete({ lastUpdateTime: writeTime });
  }
}
