import type { Lead } from '../../domain/model/lead';
import type { OpOutcome } from '../../domain/ops/outcome';

// A screen draws again whenever it is given a new object. An op is shown, answered and
// echoed with the same values, so only the first of the three should reach the screens.

/** The server's outcome, with the objects that are on screen wherever they say the same. */
export function reusingShown(sent: OpOutcome, shown: OpOutcome): OpOutcome {
  const either = <T extends object>(ofServer?: T, onScreen?: T) =>
    ofServer && onScreen && haveSameValues(ofServer, onScreen) ? onScreen : ofServer;
  return {
    ...sent,
    lead: either(sent.lead, shown.lead),
    activity: either(sent.activity, shown.activity),
    stageChange: either(sent.stageChange, shown.stageChange),
    task: either(sent.task, shown.task),
  };
}

/** Whether the server's copy adds nothing to the lead on screen but the time of its commit. */
export function isEcho(received: Lead, shown: Lead | undefined): boolean {
  return (
    shown?.revision === received.revision &&
    haveSameValues({ ...received, updatedAt: shown.updatedAt }, shown)
  );
}

function haveSameValues<T extends object>(a: T, b: T): boolean {
  const fields = Object.keys({ ...a, ...b }) as (keyof T)[];
  return fields.every(
    field => a[field] === b[field] || JSON.stringify(a[field]) === JSON.stringify(b[field]),
  );
}
