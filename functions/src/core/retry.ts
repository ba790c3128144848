import { setTimeout as sleep } from 'node:timers/promises';
import { GrpcStatus } from 'firebase-admin/firestore';

const MAX_TRIES = 12;
const FIRST_WAIT_MS = 40;
const LONGEST_WAIT_MS = 3000;

/** Another writer got there first, or Firestore asks us to slow down. Nothing was written. */
const CONTENDED = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.RESOURCE_EXHAUSTED,
];

export function hasStatus(error: unknown, ...statuses: GrpcStatus[]): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    statuses.some(status => status === error.code)
  );
}

/** Runs read-then-commit work again, after a random wait, each time its commit loses a race. */
export async function retryIfContended<T>(
  work: (attempt: { isFirst: boolean; isLate: boolean }) => Promise<T>,
): Promise<T> {
  for (let tries = 1; ; tries++) {
    try {
      return await work({ isFirst: tries === 1, isLate: tries >= MAX_TRIES - 2 });
    } catch (error) {
      if (tries === MAX_TRIES || !hasStatus(error, ...CONTENDED)) throw error;
      await sleep(Math.random() * Math.min(FIRST_WAIT_MS * 2 ** tries, LONGEST_WAIT_MS));
    }
  }
}
