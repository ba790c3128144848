import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import { inOrder, type Workspace } from '../../../domain/model/workspace';
import { refuse } from '../../../domain/refusal';
import { inTransaction } from '../core/inTransaction';
import type { WorkspaceData } from '../core/workspaceData';

type WorkspaceLists = Pick<Workspace, 'sources' | 'customFields' | 'quickMessages'>;

type Unordered<T> = Omit<T, 'order'> & { id: string };

// Both work in a transaction, so two Admins cannot together break a limit that each alone keeps.

export function editWorkspace(
  data: WorkspaceData,
  edit: (workspace: Workspace) => Partial<WorkspaceLists>,
): Promise<void> {
  return inTransaction(data, async transaction => {
    const workspace = (await transaction.get(data.workspace)).data();
    if (!workspace) throw refuse('notMember');
    transaction.update(data.workspace, edit(workspace));
  });
}

/** Makes an ordered collection hold just the list that `edit` gives back, in that order. */
export function editList<T extends { id: string; order: number }>(
  collection: CollectionReference<T>,
  edit: (items: T[], transaction: Transaction) => Unordered<T>[] | Promise<Unordered<T>[]>,
): Promise<void> {
  return inTransaction({ db: collection.firestore }, async transaction => {
    const before = (await transaction.get(collection)).docs.map(snapshot => snapshot.data());
    const after = await edit(inOrder(before), transaction);
    for (const { id } of before) {
      if (!after.some(item => item.id === id)) transaction.delete(collection.doc(id));
    }
    for (const [order, item] of after.entries()) {
      transaction.set(collection.doc(item.id), { ...item, order } as T);
    }
  });
}
