import type { ImportRecord, ImportSummary } from '../../../domain/importing/calls';
import { recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';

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
