import type { Transaction } from 'firebase-admin/firestore';
import { refuseIntegration } from '../../../domain/integrations/calls';
import {
  isMailService,
  isPersonal,
  type Connection,
  type Service,
} from '../../../domain/integrations/connection';
import type { Member } from '../../../domain/model/member';
import { refuse } from '../../../domain/refusal';
import type { WorkspaceData } from '../core/workspaceData';
import { mailSwitchOf } from './mailboxes/mailSwitch';

export function mayManage(member: Member, { service, memberId }: Connection): boolean {
  return isPersonal(service) ? memberId === member.id : member.role === 'admin';
}

/** The member, if they may connect the service at this moment. */
export async function readConnector(
  transaction: Transaction,
  data: WorkspaceData,
  memberId: string,
  service: Service,
): Promise<Member> {
  const member = (await transaction.get(data.members.doc(memberId))).data();
  if (!member?.active) throw refuse('notMember');
  if (!isPersonal(service) && member.role !== 'admin') throw refuse('notAllowed');
  if (isMailService(service) && !(await transaction.get(mailSwitchOf(data))).data()?.isOn) {
    throw refuseIntegration('mailSyncOff');
  }
  return member;
}
