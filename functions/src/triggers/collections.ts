import type { Trigger } from '../../../domain/triggers/trigger';
import { recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';

export function triggersIn(data: WorkspaceData) {
  return recordsIn<Trigger>(data.workspace, 'triggers');
}

/** One for each stage change that has been acted on, under its id. A TTL policy clears them away. */
export function firingsIn(data: WorkspaceData) {
  return recordsIn<{ id: string; expiresAt: number }>(data.workspace, 'firings');
}
