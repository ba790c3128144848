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

/** Takes up to `wanted` mails from the workspace's cap for this UTC day, and says how many it got. */
export function takeMailAllowance(
  { db, settings }: Services,
  data: WorkspaceData,
  wanted: number,
  now: number,
): Promise<number> {
  const counter = recordsIn<{ id: string; day: number; sent: number }>(
    data.workspace,
    'counters',
  ).doc('mail');
  const day = Math.floor(now / DAY);
  return db.runTransaction(async transaction => {
    const usage = (await transaction.get(counter)).data();
    const sent = usage?.day === day ? usage.sent : 0;
    const granted = Math.max(0, Math.min(wanted, settings.dailyMailCap - sent));
    if (granted > 0) transaction.set(counter, { id: counter.id, day, sent: sent + granted });
    return granted;
  });
}
