import { z } from 'zod';
import { callsOf } from '../call';
import { timeSchema } from '../schemas';
import type { LeaderboardRow } from './leaderboard';

const call = callsOf('reports');

/** Everyone whom the caller oversees, whichever leads their phone carries. */
export const readLeaderboard = call(
  'readLeaderboard',
  z.object({ from: timeSchema, until: timeSchema }).refine(({ from, until }) => from < until),
).returning<LeaderboardRow[]>();
