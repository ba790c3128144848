import type { Trigger } from '../../domain/triggers/trigger';
import { recordsIn, watchAll, type Backend } from './records';

export function watchTriggers(backend: Backend) {
  return watchAll(recordsIn<Trigger>(backend, 'triggers'));
}
