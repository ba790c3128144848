import type { DocumentReference } from 'firebase-admin/firestore';
import type { AuditEntry, AuditEvent } from '../../../domain/team/audit';
import type { Caller } from '../core/handlers';
import { derivedId } from '../core/ids';
import { recordsIn } from '../core/records';

type Actor = Pick<Caller, 'data' | 'member'>;

/** `key` tells this deed from the member's others of its kind, so that one sent again is logged once. */
type Deed = AuditEvent & { key: string; at: number };

export function auditEntryOf({ data, member }: Actor, { key, ...event }: Deed) {
  const id = derivedId(member.id, event.kind, key);
  const entry: AuditEntry = { ...event, id, byMemberId: member.id, byName: member.displayName };
  return { reference: recordsIn<AuditEntry>(data.workspace, 'auditLog').doc(id), entry };
}

/** Adds a line to the Admins' log in a batch or a transaction. */
export function addToAuditLog(
  writer: { set(reference: DocumentReference<AuditEntry>, entry: AuditEntry): unknown },
  actor: Actor,
  deed: Deed,
): void {
  const { reference, entry } = auditEntryOf(actor, deed);
  writer.set(reference, entry);
}

/** The same in a commit of its own. */
export async function writeAuditLog(actor: Actor, deed: Deed): Promise<void> {
  const { reference, entry } = auditEntryOf(actor, deed);
  await reference.set(entry);
}
