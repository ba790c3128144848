import { useEffect, useRef, useState } from 'react';
import { inSlices } from '../utils/inSlices';

/** Long work on the phone, with its progress. It stops when told to, or when its screen closes. */
export function useSlicedWork() {
  const [fraction, setFraction] = useState(0);
  const isWanted = useRef(false);

  function stop() {
    isWanted.current = false;
  }
  useEffect(() => stop, []);

  /** Resolves to whether every item was done. */
  function run<T>(items: readonly T[], work: (slice: T[]) => void): Promise<boolean> {
    isWanted.current = true;
    return inSlices(items, work, { onProgress: setFraction, isWanted: () => isWanted.current });
  }
  return { fraction, run, stop };
}
