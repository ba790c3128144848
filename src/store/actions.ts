import { createAction } from '@reduxjs/toolkit';
import type { OpOutcome } from '../../domain/ops/outcome';
import type { PendingOp } from './queue';

// Actions that more than one slice answers.

/** The server has the op. In one step it leaves the queue and its outcome joins the copy. */
export const opSent = createAction<{ op: PendingOp; outcome: OpOutcome }>('opSent');

/** The user has no access to the workspace that the phone holds. All but the queue is wiped. */
export const accessEnded = createAction('accessEnded');
