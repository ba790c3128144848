import type { Channel } from '../../../domain/leads/contactLinks';
import type { LoggedEntry } from '../../../domain/leads/entryDetails';
import { likelyCallMinutes } from '../../../domain/leads/outcomes';
import type { ContactType } from '../../../domain/model/timeline';
import type { QuickMessage } from '../../../domain/model/workspace';
import type { Change } from '../../../domain/ops/op';
import { DAY } from '../../../domain/time';
import { keptValue } from '../../store/kept';

/** The member is choosing what to send, or filling the gaps in the message that they chose. */
export interface Writing {
  step: 'writing';
  leadId: string;
  channel: Channel;
  address: string;
  message: QuickMessage | null;
}

/** A call, meeting or message whose outcome is still to be told. */
export interface Attempt {
  /** Away while the member is in the dialer, or another app. */
  step: 'away' | 'asking';
  leadId: string;
  type: ContactType;
  /** Through another app, through the share sheet, or outside the phone altogether. */
  madeBy: 'app' | 'file' | 'hand';
  startedAt: number;
  summary: string;
  /** The time away, where it can be a call's length. */
  minutes: number | null;
  /** Null until the member has said that it is to be logged. */
  entry: LoggedEntry | null;
  /** Takes back all that has been saved for it so far. */
  undoing: Change[];
}

export type Contacting = Writing | Attempt | null;

/** The one contact under way. It is stored, since Android often ends the app during a call. */
export const contacting = keptValue<Contacting>('contacting', null);

type Known = Pick<Attempt, 'leadId' | 'type' | 'madeBy' | 'summary'>;

export function newAttempt(known: Known, now: number): Attempt {
  const step = known.madeBy === 'app' ? 'away' : 'asking';
  return { ...known, step, startedAt: now, minutes: null, entry: null, undoing: [] };
}

/** An iPhone returns for a moment as its call prompt closes, so a later return can still give the length. */
export function afterReturn(current: Contacting, now: number): Contacting {
  if (!isThroughApp(current) || current.entry || current.minutes !== null) return current;
  const minutes = current.type === 'call' ? likelyCallMinutes(now - current.startedAt) : null;
  return { ...current, step: 'asking', minutes };
}

/** Of what the last run left open, only a recent visit to another app is still worth asking about. */
export function afterRestart(left: Contacting, now: number): Contacting {
  return isThroughApp(left) && now - left.startedAt < DAY ? afterReturn(left, now) : null;
}

function isThroughApp(current: Contacting): current is Attempt & { madeBy: 'app' } {
  return current !== null && current.step !== 'writing' && current.madeBy === 'app';
}
