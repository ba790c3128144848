import type { CallRound } from '../../domain/rounds/callRound';
import type { MessageRound } from '../../domain/rounds/messageRound';
import { keptValue } from './kept';

// Android often closes the app during a call, so a round is kept in storage and not in its screen.

export const todaysRound = keptValue<CallRound | null>('todaysRound', null);
export const listRound = keptValue<CallRound | null>('listRound', null);
export const messageRound = keptValue<MessageRound | null>('messageRound', null);
