import type { ImportRequest } from '../../../domain/importing/calls';
import type { ImportPlan } from '../../../domain/importing/plan';
import type { ReadRow } from '../../../domain/importing/readRow';
import { importedLead } from '../../../domain/importing/rowToLead';
import { personOf, type Lead } from '../../../domain/model/lead';
import { derivedId } from '../core/ids';
import { retryIfContended } from '../core/retry';
import type { WorkspaceData } from '../core/workspaceData';
import { rotationFor } from '../intake/rotation';
import type { Creation } from './writeRows';

/**
 * Makes a lead of each row that an earlier try has not `written`. A person's further deals stay
 * with their owner. The file's turns are taken in one commit, so the next enquiry carries on from them.
 */
export function placeRows(
  data: WorkspaceData,
  { importId, ownerId: chosenOwnerId }: ImportRequest,
  { creates, earlierDeals }: ImportPlan,
  { written, now }: { written: Map<string, Lead>; now: number },
): Promise<Creation[]> {
  // A row always makes the same lead, however often its import is sent.
  const rows = creates.map(row => ({ row, id: derivedId(importId, row.number) }));
  const ownerless = rows
    .filter(({ row, id }) => !written.has(id) && !earlierDeals.has(row))
    .filter(({ row }) => (row.ownerId ?? chosenOwnerId) === null)
    .map(({ row }) => row.fields);

  return retryIfContended(async ({ isLate }) => {
    const rotation = await rotationFor(data, ownerless, now);
    const leads = new Map<ReadRow, Lead>();

    function place(row: ReadRow, id: string): Lead {
      const deal = earlierDeals.get(row);
      const earlier = deal && ('id' in deal ? deal : leads.get(deal));
      const ownerId =
        row.ownerId ?? chosenOwnerId ?? earlier?.ownerId ?? rotation.nextOwner(row.fields).id;
      const personId = earlier ? personOf(earlier) : null;
      return importedLead(row, { id, ownerId, personId, importId }, now);
    }
    for (const { row, id } of rows) leads.set(row, written.get(id) ?? place(row, id));

    const batch = data.db.batch();
    if (!isLate) rotation.saveTurns(batch);
    await batch.commit();
    return [...leads]
      .map(([row, lead]) => ({ row, lead }))
      .filter(({ lead }) => !written.has(lead.id));
  });
}
