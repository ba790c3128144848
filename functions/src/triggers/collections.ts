import type { Firing } from '../../../domain/triggers/firing';
import type { Trigger } from '../../../domain/triggers/trigger';
import { recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';

export function triggersIn(data: WorkspaceData) {
  return recordsIn<Trigger>(data.workspace, 'triggers');
}

/** A TTL policy clears them away. */
export function firingsIn(data: WorkspaceData) {
  return recordsIn<Firing>(data.workspace, 'firings');
}
