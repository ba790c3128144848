import type { ReactNode } from 'react';
import { steadyTime } from '../../../domain/leads/steadyTime';
import { createRequiredContext } from '../../context/createRequiredContext';
import { useNow } from '../../hooks/useNow';

const [ClockContext, useClock] = createRequiredContext<number>('Clock');
export { ClockContext, useClock };

/** Hands the time down by context, so that a new minute reaches the words that tell it and draws no row. */
export function Clock({ children }: { children: ReactNode }) {
  return <ClockContext value={useNow()}>{children}</ClockContext>;
}

/** The time to give memoised words about `moment`. It changes only when they would. */
export function useSteadyTime(moment: number): number {
  return steadyTime(moment, useClock());
}
