import { DAY, HOUR } from '../../domain/time';

const OFFSET = 5.5 * HOUR;

/** The sample team works in India, wherever this computer is. */
export function midnightBefore(time: number): number {
  return time - ((time + OFFSET) % DAY);
}
