import { z } from 'zod';
import { callsOf } from '../call';
import { idSchema } from '../schemas';

export const MOST_TASKS_PER_CHECK = 500;

const call = callsOf('sync');

/** The ids of those leads of the caller's tasks that are deleted. It tells nothing else of them. */
export const findDeletedLeadsOfTasks = call(
  'findDeletedLeadsOfTasks',
  z.object({ taskIds: z.array(idSchema).max(MOST_TASKS_PER_CHECK) }),
).returning<string[]>();
