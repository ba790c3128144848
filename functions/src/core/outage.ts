import { GrpcStatus } from 'firebase-admin/firestore';
import { hasStatus } from './retry';

/** Whether the database is away, overloaded, or closed to the server. No caller's input causes that. */
export function isOutage(error: unknown): boolean {
  return hasStatus(
    error,
    GrpcStatus.ABORTED,
    GrpcStatus.CANCELLED,
    GrpcStatus.DEADLINE_EXCEEDED,
    GrpcStatus.PERMISSION_DENIED,
    GrpcStatus.RESOURCE_EXHAUSTED,
    GrpcStatus.UNAUTHENTICATED,
    GrpcStatus.UNAVAILABLE,
  );
}
