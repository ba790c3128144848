import { sameText } from '../../../domain/readers/text';
import { SETUP_LIMITS } from '../../../domain/setup/limits';
import { withSource } from '../../../domain/setup/sources';
import type { WorkspaceData } from '../core/workspaceData';
import { editWorkspace } from '../setup/editSettings';

/** Adds to the workspace's list those of these sources that it lacks, for as long as it has room. */
export async function listSources(data: WorkspaceData, names: readonly string[]): Promise<void> {
  if (names.length === 0) return;
  await editWorkspace(data, workspace => {
    let { sources } = workspace;
    for (const name of names) {
      const isNew = !sources.some(source => sameText(source, name));
      if (isNew && sources.length < SETUP_LIMITS.sources) sources = withSource(sources, name);
    }
    return { sources };
  });
}
