import type { Firestore } from 'firebase-admin/firestore';
import type { Farewell } from '../../../domain/account/calls';
import { DAY } from '../../../domain/time';
import { recordsIn } from '../core/records';
import { readWorkspace, type WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';

const LIFETIME = 90 * DAY;

/** By uid, and outside the workspace so as to outlast it. A TTL policy clears them away. */
export function farewellsIn(db: Firestore) {
  return recordsIn<Farewell & { id: string; expiresAt: number }>(db, 'farewells');
}

export async function recordFarewells(
  { db, clock }: Services,
  data: WorkspaceData,
  memberIds: readonly string[],
  cause: Farewell['cause'],
): Promise<void> {
  const { name: workspaceName } = await readWorkspace(data);
  const expiresAt = clock() + LIFETIME;
  const batch = db.batch();
  for (const id of memberIds)
    batch.set(farewellsIn(db).doc(id), { id, workspaceName, cause, expiresAt });
  await batch.commit();
}
