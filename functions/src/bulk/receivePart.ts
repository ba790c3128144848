import type { BulkAction, BulkPart } from '../../../domain/bulk/calls';
import type { OpDocuments } from '../../../domain/ops/outcome';
import type { Caller } from '../core/handlers';
import { readOne } from '../core/records';
import { retryIfContended } from '../core/retry';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { commitPart } from './commitPart';
import { owedAlertOf, sendOwedAlert } from './owedAlerts';

export async function receivePart(services: Services, caller: Caller, part: BulkPart) {
  const destination = await readDestination(caller.data, part.action);
  const { refused } = await retryIfContended(() =>
    commitPart(caller, part, destination, services.clock()),
  );
  if (part.isLast)
    await sendOwedAlert(services, caller.data, await owedAlertOf(caller, part.runId).get());
  return { refused };
}

/** The stage or the member that the leads go to. */
async function readDestination(data: WorkspaceData, action: BulkAction): Promise<OpDocuments> {
  switch (action.kind) {
    case 'move':
      return { stage: await readOne(data.stages.doc(action.stageId)) };
    case 'reassign':
      return { recipient: await readOne(data.members.doc(action.ownerId)) };
    default:
      return {};
  }
}
