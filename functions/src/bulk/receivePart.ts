import type { BulkPart } from '../../../domain/bulk/calls';
import type { Caller } from '../core/handlers';
import { retryIfContended } from '../core/retry';
import { stopClosedEnrolments } from '../sequences/stop';
import type { Services } from '../services';
import { commitPart } from './commitPart';
import { owedAlertOf, sendOwedAlert } from './owedAlerts';

export async function receivePart(services: Services, caller: Caller, part: BulkPart) {
  const { action, leads } = part;
  const { changedCount, refused } = await retryIfContended(() =>
    commitPart(caller, part, services.clock()),
  );
  if (action.kind === 'status' && action.status === 'lost') {
    const leadIds = leads.map(lead => lead.id);
    await stopClosedEnrolments(services, caller.data, leadIds);
  }
  if (part.isLast)
    await sendOwedAlert(services, caller.data, await owedAlertOf(caller, part.runId).get());
  return { changedCount, refused };
}
