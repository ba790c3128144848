import { trueTime, UNCHECKED_CLOCK } from '../../domain/ops/clock';
import { keptValue } from './kept';
import type { RootState } from './rootReducer';

const clockCheck = keptValue('clockCheck', UNCHECKED_CLOCK);

export const clockChecked = clockCheck.set;

/** The time now, with the error of the phone's clock allowed for. */
export function selectTrueTime(state: RootState): number {
  return trueTime(clockCheck.select(state), Date.now());
}
