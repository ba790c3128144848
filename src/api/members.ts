import { getCountFromServer, orderBy, query, where } from 'firebase/firestore';
import type { Invite } from '../../domain/members/invite';
import { countLeads } from './leads';
import { recordsIn, watchAll, type Backend } from './records';

export function watchInvites(backend: Backend) {
  return watchAll(query(recordsIn<Invite>(backend, 'invites'), orderBy('email')));
}

export interface Workload {
  leads: number;
  openTasks: number;
}

/** Counted on the server, since an Admin's phone need not carry this member's work. */
export async function readWorkload(backend: Backend, memberId: string): Promise<Workload> {
  const toDo = [where('assigneeId', '==', memberId), where('done', '==', false)];
  const [leads, tasks] = await Promise.all([
    countLeads(backend, memberId),
    getCountFromServer(query(recordsIn(backend, 'tasks'), ...toDo)),
  ]);
  return { leads, openTasks: tasks.data().count };
}
