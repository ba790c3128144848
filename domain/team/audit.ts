import type { Member, Role } from '../model/member';
import type { Workspace } from '../model/workspace';

export type AuditEvent =
  | { kind: 'export'; count: number; format: 'xlsx' | 'csv' | 'sheets' }
  | { kind: 'roleChange'; memberName: string; from: Role; to: Role }
  | { kind: 'bulkDeletion'; count: number }
  | { kind: 'exportSwitch'; agentsMayExport: boolean };

/** A line of the log that Admins read. It keeps the name, which outlives the member's account. */
export type AuditEntry = AuditEvent & {
  id: string;
  byMemberId: string;
  byName: string;
  at: number;
};

export function mayExport({ role }: Pick<Member, 'role'>, { agentsMayExport }: Workspace): boolean {
  return role !== 'agent' || agentsMayExport;
}
