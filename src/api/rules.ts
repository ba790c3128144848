import { orderBy, query } from 'firebase/firestore';
import type { AssignmentRule } from '../../domain/model/workspace';
import { recordsIn, watchAll, type Backend } from './records';

export function watchRules(backend: Backend) {
  return watchAll(query(recordsIn<AssignmentRule>(backend, 'rules'), orderBy('order')));
}
