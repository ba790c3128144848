import { doc, updateDoc } from 'firebase/firestore';
import type { Member } from '../../domain/model/member';
import type { Stage, Workspace } from '../../domain/model/workspace';
import { wellFormed } from '../../domain/wellFormed';
import { withDeadline } from './deadline';
import type { Firebase } from './firebase';
import { asRecords, recordsIn, watchAll, watchOne, type Backend } from './records';

export function watchUser({ db }: Firebase, uid: string) {
  return watchOne(
    doc(db, 'users', uid).withConverter(asRecords<{ id: string; workspaceId: string }>()),
  );
}

export function watchOwnMember(backend: Backend) {
  return watchOne(ownMember(backend));
}

export function watchWorkspace({ db, workspaceId }: Backend) {
  return watchOne(doc(db, 'workspaces', workspaceId).withConverter(asRecords<Workspace>()));
}

export function watchMembers(backend: Backend) {
  return watchAll(recordsIn<Member>(backend, 'members'));
}

export function watchStages(backend: Backend) {
  return watchAll(recordsIn<Stage>(backend, 'stages'));
}

export type Profile = Pick<Member, 'displayName' | 'phone' | 'timeZone' | 'language' | 'notify'>;

/** Needs the server's answer, so offer it only while online. */
export function updateProfile(backend: Backend, changes: Partial<Profile>): Promise<void> {
  return withDeadline(updateDoc(ownMember(backend), wellFormed(changes)));
}

function ownMember(backend: Backend) {
  return doc(recordsIn<Member>(backend, 'members'), backend.uid);
}
