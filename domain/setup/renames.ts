import type { Workspace } from '../model/workspace';

/** A new name for a choice of a custom field or, if `fieldId` is null, for a source. */
export interface Rename {
  fieldId: string | null;
  from: string;
  to: string;
}

/** Whether the old name is on offer again, so that leads which have it now must keep it. */
export function isOutdated({ fieldId, from }: Rename, workspace: Workspace): boolean {
  const field = workspace.customFields.find(each => each.id === fieldId);
  return (field?.choices ?? workspace.sources).includes(from);
}
