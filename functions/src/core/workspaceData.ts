import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';
import type { Notification } from '../../../domain/alerts/alert';
import { openWorkOf, type Work } from '../../../domain/leads/followUp';
import type { Departure, Lead } from '../../../domain/model/lead';
import type { Member } from '../../../domain/model/member';
import type { Task } from '../../../domain/model/task';
import type { Activity, StageChange } from '../../../domain/model/timeline';
import type { AssignmentRule, Stage, Workspace } from '../../../domain/model/workspace';
import { refuse } from '../../../domain/refusal';
import { isFormatOne } from '../../../domain/upgrade/work';
import { readOne, recordsIn, stored } from './records';

/** One workspace's core collections. A feature reaches its own with `recordsIn(data.workspace, name)`. */
export function workspaceData(db: Firestore, id: string) {
  const workspace = recordsIn<Workspace>(db, 'workspaces').doc(id);
  return {
    db,
    id,
    workspace,
    members: recordsIn<Member>(workspace, 'members'),
    stages: recordsIn<Stage>(workspace, 'stages'),
    rules: recordsIn<AssignmentRule>(workspace, 'rules'),
    leads: recordsIn<Lead>(workspace, 'leads'),
    departures: recordsIn<Departure>(workspace, 'departures'),
    activities: recordsIn<Activity>(workspace, 'activities'),
    stageChanges: recordsIn<StageChange>(workspace, 'stageChanges'),
    tasks: recordsIn<Task>(workspace, 'tasks'),
    notificationsOf: (memberId: string) =>
      recordsIn<Notification>(workspace, `members/${memberId}/notifications`),
  };
}

export type WorkspaceData = ReturnType<typeof workspaceData>;

/** The workspace that holds a document found by a query across workspaces. */
export function workspaceAround({
  firestore,
  path,
}: Pick<DocumentReference, 'firestore' | 'path'>): WorkspaceData {
  const [root, id] = path.split('/');
  if (root !== 'workspaces' || !id) throw new Error(`${path} is not in a workspace`);
  return workspaceData(firestore, id);
}

export async function readWorkspace(data: WorkspaceData): Promise<Workspace> {
  const workspace = await readOne(data.workspace);
  if (!workspace) throw refuse('notMember');
  return workspace;
}

/** `users/{uid}` names the workspace that a user last created or joined. */
export function usersIn(db: Firestore) {
  return recordsIn<{ id: string; workspaceId: string }>(db, 'users');
}

export async function workspaceIdOf(db: Firestore, uid: string): Promise<string | undefined> {
  return (await readOne(usersIn(db).doc(uid)))?.workspaceId;
}

/**
 * For any change to a lead's owner, or to one of the `Work` fields. `lead` must be the
 * latest copy: read it in the same transaction, or write with a `lastUpdateTime`.
 */
export function leadUpdateOver(lead: Lead, changes: Partial<Lead>) {
  const { revision, updatedAt, deletedAt, ...unchanged } = lead;
  return nextRevision({ ...unchanged, ...changes });
}

/** The same for work on many leads. It writes only what changes, unless the lead has yet to be upgraded. */
export function leanUpdateOver(read: DocumentSnapshot<Lead>, lead: Lead, changes: Partial<Lead>) {
  return isFormatOne({ importedContactAt: read.get('importedContactAt') })
    ? leadUpdateOver(lead, changes)
    : nextRevision({ ...changes, ...openWorkOf({ ...lead, ...changes }) });
}

/** For an `update` of any other fields of a lead. */
export function leadUpdate(changes: Partial<Lead> & { [F in keyof Work | 'ownerId']?: never }) {
  return nextRevision(changes);
}

/** Phones see a change only if these two move with it. */
function nextRevision(changes: Partial<Lead>) {
  return {
    ...stored(changes),
    revision: FieldValue.increment(1),
    updatedAt: FieldValue.serverTimestamp(),
  };
}
