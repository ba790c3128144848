import type { Transaction } from 'firebase-admin/firestore';
import type { Member } from '../../../domain/model/member';
import { DAY } from '../../../domain/time';
import { findProof } from '../account/proofs';
import { readAll, recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';

/** An address that was typed at sign-up and never proved may be a stranger's. */
export async function hasProvedAddress(services: Services, { id, email }: Member) {
  return (await findProof(services, { uid: id, email })) !== undefined;
}

/** A workspace may send invites and sequence mail only once an Admin has proved their address. */
export async function hasProvedAdmin(services: Services, data: WorkspaceData): Promise<boolean> {
  const admins = data.members.where('role', '==', 'admin').where('active', '==', true);
  for (const admin of await readAll(admins)) {
    if (await hasProvedAddress(services, admin)) return true;
  }
  return false;
}

/** What is left of the workspace's cap for this UTC day, to be spent in the same transaction. */
export async function readMailAllowance(
  { settings }: Services,
  data: WorkspaceData,
  transaction: Transaction,
  now: number,
) {
  const counter = recordsIn<{ id: string; day: number; sent: number }>(
    data.workspace,
    'counters',
  ).doc('mail');
  const day = Math.floor(now / DAY);
  const usage = (await transaction.get(counter)).data();
  const sent = usage?.day === day ? usage.sent : 0;

  return {
    left: Math.max(0, settings.dailyMailCap - sent),
    renewsAt: (day + 1) * DAY,
    /** A negative count gives back what was not sent after all. */
    spend(count: number) {
      if (count !== 0)
        transaction.set(counter, { id: counter.id, day, sent: Math.max(0, sent + count) });
    },
  };
}

/** Takes up to `wanted` mails from the workspace's cap for this UTC day, and says how many it got. */
export function takeMailAllowance(
  services: Services,
  data: WorkspaceData,
  wanted: number,
  now: number,
): Promise<number> {
  return services.db.runTransaction(async transaction => {
    const allowance = await readMailAllowance(services, data, transaction, now);
    const granted = Math.min(wanted, allowance.left);
    allowance.spend(granted);
    return granted;
  });
}
