import { z } from 'zod';
import { callsOf } from '../call';
import { UNDATED } from '../model/lead';
import { idSchema, timeSchema } from '../schemas';
import type { Win } from './credit';
import type { LeaderboardRow } from './leaderboard';

const call = callsOf('reports');

/** However early it starts, a range leaves out what is undated. */
export const rangeSchema = z
  .object({ from: z.int().overwrite(from => Math.max(from, UNDATED + 1)), until: timeSchema })
  .refine(({ from, until }) => from < until);

/** Everyone whose figures the caller sees, whichever leads their phone carries. */
export const readLeaderboard = call('readLeaderboard', rangeSchema).returning<LeaderboardRow[]>();

/** These members' wins on leads that have since left the caller's team, and so their phone. */
export const listMovedWins = call(
  'listMovedWins',
  z.object({ winnerIds: z.array(idSchema).max(1000), range: rangeSchema }),
).returning<Win[]>();
