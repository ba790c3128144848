import { byId, chunksOf } from '../../../domain/lists';
import { firstOpenStage } from '../../../domain/model/workspace';
import { wellFormed } from '../../../domain/wellFormed';
import { readAll } from '../core/records';
import { retryIfContended } from '../core/retry';
import { readWorkspace, type WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { commitEnquiries, type StoredEnquiry } from './commitEnquiries';
import type { Enquiry } from './enquiry';

export const ENQUIRIES_PER_COMMIT = 80;

/** Both by enquiry id. */
export interface StoredEnquiries {
  stored: Map<string, StoredEnquiry>;
  failures: Map<string, unknown>;
}

/** Writes up to `ENQUIRIES_PER_COMMIT` enquiries. One that cannot be stored fails no other. */
export async function storeEnquiries(
  { clock }: Services,
  data: WorkspaceData,
  enquiries: readonly Enquiry[],
): Promise<StoredEnquiries> {
  const [workspace, stages] = await Promise.all([readWorkspace(data), readAll(data.stages)]);
  const stage = firstOpenStage(stages);
  const outcome: StoredEnquiries = { stored: new Map(), failures: new Map() };

  /** A commit is all or nothing, so a group that fails is halved until the cause stands alone. */
  async function store(group: Enquiry[]) {
    try {
      const results = await retryIfContended(({ isLate }) =>
        // In a crowd, the last tries leave the rotation where it is rather than lose the lead.
        commitEnquiries(data, group, { workspace, stage, at: clock(), movesRotation: !isLate }),
      );
      results.forEach((result, id) => outcome.stored.set(id, result));
    } catch (error) {
      if (group.length === 1) group.forEach(({ id }) => outcome.failures.set(id, error));
      else for (const half of chunksOf(group, Math.ceil(group.length / 2))) await store(half);
    }
  }

  await store([...byId(wellFormed(enquiries)).values()]);
  return outcome;
}
