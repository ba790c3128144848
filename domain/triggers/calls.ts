import { z } from 'zod';
import { callsOf } from '../call';
import { refusalsOf } from '../refusal';
import { idSchema } from '../schemas';
import { triggerSchema } from './trigger';

export type TriggerRefusal = 'closedStage' | 'tooMany';

export const refuseTrigger = refusalsOf<TriggerRefusal>('triggers');

const call = callsOf('triggers');

/** Creates the trigger, or replaces the one with that id. */
export const saveTrigger = call('saveTrigger', triggerSchema).returning();

export const deleteTrigger = call('deleteTrigger', z.object({ triggerId: idSchema })).returning();
