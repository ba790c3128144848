import { FirebaseError } from 'firebase/app';
import { SECOND } from '../../domain/time';
import type { Watch } from './records';

// Firestore sets no time limits, and nor does React Native, so on a half-dead connection nothing would settle.

export const DEADLINE = 20 * SECOND;

function unanswered() {
  return new FirebaseError('deadline-exceeded', 'The server did not answer');
}

export function withDeadline<T>(request: Promise<T>, deadline = DEADLINE): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(unanswered()), deadline);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Reports an error if the first answer is overdue. It listens on, so a late answer still arrives. */
export function watchWithDeadline<T>(watch: Watch<T>): Watch<T> {
  return ({ next, error }) => {
    const timer = setTimeout(() => error(unanswered()), DEADLINE);
    const stop = watch({
      next(value) {
        clearTimeout(timer);
        next(value);
      },
      error(failure) {
        clearTimeout(timer);
        error(failure);
      },
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  };
}
