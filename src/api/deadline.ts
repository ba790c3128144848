import { FirebaseError } from 'firebase/app';
import { SECOND } from '../../domain/time';

const DEADLINE = 20 * SECOND;

/**
 * For a transaction, a count or a sum. Firestore sets these no time limit, and
 * nor does React Native, so on a half-dead connection they would never settle.
 */
export function withDeadline<T>(request: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new FirebaseError('deadline-exceeded', 'The server did not answer')),
      DEADLINE,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
