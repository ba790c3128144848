import type { Transaction } from 'firebase-admin/firestore';
import { HOUR } from '../../../domain/time';
import { recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { readMailAllowance } from './allowance';

/** Of the mail provider's limit. The rest is for sign-in codes, invites and alerts. */
const SEQUENCES_SHARE = 0.5;

/** Providers count over any 24 hours, which can touch 25 hours of the clock. */
const HOURS_COUNTED = 25;

interface Usage {
  id: string;
  /** Oldest first. */
  hours: { hour: number; sent: number }[];
}

/** How much sequence mail may go now: the less of the workspace's cap and the deployment's share. */
export async function readSequenceAllowance(
  services: Services,
  data: WorkspaceData,
  transaction: Transaction,
  now: number,
) {
  const [own, shared] = await Promise.all([
    readMailAllowance(services, data, transaction, now),
    readDeploymentShare(services, transaction, now),
  ]);
  const { left, renewsAt } = own.left <= shared.left ? own : shared;
  return {
    left,
    renewsAt,
    spend(count: number) {
      own.spend(count);
      shared.spend(count);
    },
  };
}

async function readDeploymentShare(
  { db, settings }: Services,
  transaction: Transaction,
  now: number,
) {
  const counter = recordsIn<Usage>(db, 'mailUsage').doc('sequences');
  const hour = Math.floor(now / HOUR);
  const { hours = [] } = (await transaction.get(counter)).data() ?? {};
  const earlier = hours.filter(each => each.hour < hour && each.hour > hour - HOURS_COUNTED);
  const sentThisHour = hours.find(each => each.hour === hour)?.sent ?? 0;
  const sent = earlier.reduce((sum, each) => sum + each.sent, sentThisHour);

  return {
    left: Math.max(0, Math.floor(settings.smtpDailyLimit * SEQUENCES_SHARE) - sent),
    renewsAt: ((earlier[0]?.hour ?? hour) + HOURS_COUNTED) * HOUR,
    spend(count: number) {
      const thisHour = { hour, sent: Math.max(0, sentThisHour + count) };
      if (count !== 0) transaction.set(counter, { id: counter.id, hours: [...earlier, thisHour] });
    },
  };
}
