import { refusalsOf } from '../refusal';

export type MembersRefusal =
  | 'lastAdmin'
  | 'notAManager'
  | 'inviteGone'
  | 'inviteNotMailed'
  | 'proveFirst'
  | 'inAnotherWorkspace';

export const refuseMembers = refusalsOf<MembersRefusal>('members');
