import type { Query } from 'firebase-admin/firestore';
import { sameText } from '../../../domain/readers/text';
import { checkSourceRename, withSourceRenamed } from '../../../domain/setup/sources';
import type { Caller } from '../core/handlers';
import { rewriteLeads } from '../core/rewriteLeads';
import { readWorkspace, type WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { editWorkspace } from './editSettings';

interface Rename {
  from: string;
  to: string;
}

const LAST_CHARACTER = '\u{10FFFF}';

/** The list changes last, so a run that is cut off leaves the source there to be renamed again. */
export async function renameSourceEverywhere(_: Services, { data }: Caller, rename: Rename) {
  const { from, to } = rename;
  checkSourceRename((await readWorkspace(data)).sources, from, to);
  await renameOnLeads(data, rename);
  await renameIn(data.rules.where('field', '==', 'source'), 'value', rename);
  await renameIn(data.workspace.collection('webForms'), 'defaultSource', rename);
  await editWorkspace(data, ({ sources }) => ({ sources: withSourceRenamed(sources, from, to) }));
}

/** Sources match in any case and a query cannot, so this reads those that share the first letter. */
async function renameOnLeads(data: WorkspaceData, { from, to }: Rename) {
  const [initial = ''] = from;
  for (const letter of new Set([initial.toUpperCase(), initial.toLowerCase()])) {
    const candidates = data.leads
      .where('source', '>=', letter)
      .where('source', '<', letter + LAST_CHARACTER);
    await rewriteLeads(data, candidates, ({ source }) =>
      sameText(source, from) && source !== to ? { source: to } : null,
    );
  }
}

async function renameIn(settings: Query, field: string, { from, to }: Rename) {
  const { docs } = await settings.get();
  const naming = docs.filter(snapshot => sameText(snapshot.get(field), from));
  await Promise.all(naming.map(snapshot => snapshot.ref.update(field, to)));
}
