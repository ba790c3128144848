import { upgraded } from '../../domain/upgrade';
import { upgradedOp } from '../../domain/upgrade/work';
import type { AccountState } from './account';
import type { PendingOp } from './queue';
import type { Timeline } from './timelines';

/** One stored part of format 1, as format 2 has it. */
export function upgradedPart(name: string, part: unknown): unknown {
  const [folder] = name.split('/');
  switch (folder) {
    case 'leads':
    case 'tasks':
      return mapShard<object>(part, record => upgraded(folder, record));
    case 'queue':
      return mapShard<PendingOp>(part, upgradedOp);
    case 'notifications':
      return { unannouncedIds: [], ...(part as object) };
    case 'account':
      return upgradedAccount(part as AccountState);
    default:
      return part;
  }
}

function mapShard<T>(shard: unknown, upgrade: (record: T) => T) {
  const entries = Object.entries(shard as Record<string, T>);
  return Object.fromEntries(entries.map(([id, record]) => [id, upgrade(record)]));
}

export function upgradedTimeline(timeline: Timeline): Timeline {
  return {
    ...timeline,
    // Format 1 added entries without raising the lead's revision, so each counts as behind.
    leadRevision: Math.max(timeline.leadRevision - 1, 0),
    stageChanges: timeline.stageChanges.map(change => upgraded('stageChanges', change)),
    tasks: timeline.tasks.map(task => upgraded('tasks', task)),
  };
}

function upgradedAccount({ me, members, workspace, ...rest }: AccountState): AccountState {
  return {
    ...rest,
    me: me && upgraded('members', me),
    members: members && members.map(member => upgraded('members', member)),
    workspace: workspace && upgraded('workspaces', workspace),
  };
}
