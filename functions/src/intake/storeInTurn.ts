import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import type { Enquiry } from './enquiry';
import { ENQUIRIES_PER_COMMIT, storeEnquiries, type StoredEnquiries } from './storeEnquiries';

interface Waiting {
  enquiry: Enquiry;
  settle(outcome: Promise<StoredEnquiries>): void;
}

/** By workspace id, for as long as this instance is committing for that workspace. */
const queues = new Map<string, Waiting[]>();

/**
 * Enquiries that reach this instance during a commit share the next one. Sent one
 * by one, a burst would fight over the round robin's index, and most tries would fail.
 */
export function storeInTurn(
  services: Services,
  data: WorkspaceData,
  enquiry: Enquiry,
): Promise<StoredEnquiries> {
  return new Promise(settle => {
    const queue = queues.get(data.id);
    if (queue) queue.push({ enquiry, settle });
    else drain(services, data, [{ enquiry, settle }]);
  });
}

async function drain(services: Services, data: WorkspaceData, queue: Waiting[]) {
  queues.set(data.id, queue);
  while (queue.length > 0) {
    const group = queue.splice(0, ENQUIRIES_PER_COMMIT);
    const enquiries = group.map(waiting => waiting.enquiry);
    const outcome = storeEnquiries(services, data, enquiries);
    group.forEach(waiting => waiting.settle(outcome));
    // A failure reaches the group's own requests, and must not stop the next group.
    await Promise.allSettled([outcome]);
  }
  queues.delete(data.id);
}
