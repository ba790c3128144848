import { FieldPath, type Query } from 'firebase-admin/firestore';
import { CALL_TIMEOUT_SECONDS } from '../../../domain/call';
import type { Lead } from '../../../domain/model/lead';
import type { Workspace } from '../../../domain/model/workspace';
import { sameText } from '../../../domain/readers/text';
import { refuse } from '../../../domain/refusal';
import { withValueRenamed } from '../../../domain/routing/rules';
import { isOutdated, type Rename } from '../../../domain/setup/renames';
import { SECOND } from '../../../domain/time';
import { forEachDue } from '../core/forEachDue';
import { inTransaction } from '../core/inTransaction';
import { asRecords, recordsIn } from '../core/records';
import { rewriteLeads } from '../core/rewriteLeads';
import { readWorkspace, type WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { editList } from './editSettings';

/**
 * A workspace's recent renames, in order. A job makes them once more when every call that was
 * running must have ended: the rename's own may have been cut off, or an import may have written the old name.
 */
interface RenameSweep {
  id: string;
  renames: Rename[];
  dueAt: number;
}

const SWEEPS = 'renameSweeps';
const LAST_CHARACTER = '\u{10FFFF}';

/** Changes the workspace's lists, and then every lead and setting that has a renamed source or choice. */
export async function editAndRename(
  { clock }: Services,
  data: WorkspaceData,
  renames: Rename[],
  edit: (workspace: Workspace) => Partial<Pick<Workspace, 'sources' | 'customFields'>>,
): Promise<void> {
  const sweep = recordsIn<RenameSweep>(data.workspace, SWEEPS).doc('recent');
  await inTransaction(data, async transaction => {
    const workspace = (await transaction.get(data.workspace)).data();
    if (!workspace) throw refuse('notMember');
    const earlier = (await transaction.get(sweep)).data()?.renames ?? [];
    transaction.update(data.workspace, edit(workspace));
    if (renames.length === 0) return;
    const dueAt = clock() + CALL_TIMEOUT_SECONDS * SECOND;
    transaction.set(sweep, { id: sweep.id, renames: [...earlier, ...renames], dueAt });
  });
  for (const rename of renames) await renameEverywhere(data, rename);
}

export function sweepRenames({ db }: Services, now: number): Promise<void> {
  const sweeps = db.collectionGroup(SWEEPS).withConverter(asRecords<RenameSweep>());
  return forEachDue(sweeps.where('dueAt', '<=', new Date(now)), async (snapshot, data) => {
    const workspace = await readWorkspace(data);
    for (const rename of snapshot.data().renames) {
      if (!isOutdated(rename, workspace)) await renameEverywhere(data, rename);
    }
    await snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime });
  });
}

async function renameEverywhere(data: WorkspaceData, rename: Rename) {
  const { fieldId, from, to } = rename;
  const field = fieldId === null ? 'source' : (`custom.${fieldId}` as const);
  await editList(data.rules, rules => rules.map(rule => withValueRenamed(rule, field, from, to)));
  if (fieldId === null) return renameSource(data, rename);

  const holders = data.leads.where(new FieldPath('custom', fieldId), '==', from);
  await rewriteLeads(data, holders, ({ custom }) =>
    custom[fieldId] === from ? { custom: { ...custom, [fieldId]: to } } : null,
  );
}

async function renameSource(data: WorkspaceData, rename: Rename) {
  const { from, to } = rename;
  await renameIn(data.workspace.collection('webForms'), 'defaultSource', rename);
  await renameIn(data.workspace.collection('inboundAddresses'), 'source', rename);
  for (const candidates of sharingInitial(data, from)) {
    await rewriteLeads(data, candidates, ({ source }) =>
      sameText(source, from) && source !== to ? { source: to } : null,
    );
  }
}

/** Sources match in any case and a query cannot, so these find the leads that share the first letter. */
function sharingInitial(data: WorkspaceData, [initial = '']: string): Query<Lead>[] {
  return [...new Set([initial.toUpperCase(), initial.toLowerCase()])].map(letter =>
    data.leads.where('source', '>=', letter).where('source', '<', letter + LAST_CHARACTER),
  );
}

async function renameIn(settings: Query, field: string, { from, to }: Rename) {
  const { docs } = await settings.get();
  const naming = docs.filter(snapshot => sameText(snapshot.get(field), from));
  await Promise.all(naming.map(snapshot => snapshot.ref.update(field, to)));
}
