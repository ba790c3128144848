import type { Transaction } from 'firebase-admin/firestore';
import type { MailHold } from '../../../domain/sequences/enrolment';
import { DAY } from '../../../domain/time';
import { readAll, recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';

const MOST_USERS_PER_LOOKUP = 100;

/** A workspace may send invites and sequence mail only once an Admin has proved their address. */
export async function hasProvedAdmin({ auth }: Services, data: WorkspaceData): Promise<boolean> {
  const admins = await readAll(
    data.members
      .where('role', '==', 'admin')
      .where('active', '==', true)
      .limit(MOST_USERS_PER_LOOKUP),
  );
  const { users } = await auth.getUsers(admins.map(admin => ({ uid: admin.id })));
  return users.some(user => user.emailVerified);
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
    spend(count: number) {
      if (count > 0) transaction.set(counter, { id: counter.id, day, sent: sent + count });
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

/** Why the workspace can send no mail just now, or null if it can. */
export async function findMailHold(
  services: Services,
  data: WorkspaceData,
): Promise<MailHold | null> {
  if (!(await hasProvedAdmin(services, data))) return 'addressUnproved';
  const { left } = await services.db.runTransaction(
    transaction => readMailAllowance(services, data, transaction, services.clock()),
    { readOnly: true },
  );
  return left === 0 ? 'mailCapReached' : null;
}
