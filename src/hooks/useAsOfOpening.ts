import { useState } from 'react';
import type { Change } from '../../domain/ops/op';
import { useSession } from '../context/session';
import { withSeenRevision } from '../store/selectors/seenRevision';

/** Marks a form's changes as made on the copy that the phone held when the form opened. */
export function useAsOfOpening() {
  const [opening] = useState(useSession().store.getState);
  return (changes: Change[]) => changes.map(change => withSeenRevision(change, opening));
}
