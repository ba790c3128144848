import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';
import type { sendInvites, UnsentInvite } from '../../../domain/members/calls';
import {
  hasExpired,
  INVITE_DAYS,
  type Invitation,
  type Invite,
} from '../../../domain/members/invite';
import { refuseMembers } from '../../../domain/members/refusals';
import { refuse } from '../../../domain/refusal';
import { DAY } from '../../../domain/time';
import type { Caller } from '../core/handlers';
import { derivedId } from '../core/ids';
import { asRecords, readAll, readOne, recordsIn } from '../core/records';
import { readWorkspace, workspaceAround, type WorkspaceData } from '../core/workspaceData';
import { hasProvedAdmin, takeMailAllowance } from '../mail/allowance';
import type { Services } from '../services';
import { INVITE_MAIL } from './inviteMail';
import { checkManager } from './positions';

export function invitesOf(data: WorkspaceData) {
  return recordsIn<Invite>(data.workspace, 'invites');
}

export function inviteFor(data: WorkspaceData, email: string) {
  return invitesOf(data).doc(derivedId(email));
}

/** The live invites to an address, from every workspace. */
export async function invitationsTo(
  { db, clock }: Services,
  { uid, email }: { uid: string; email: string },
): Promise<Invitation[]> {
  const invites = await db
    .collectionGroup('invites')
    .withConverter(asRecords<Invite>())
    .where('email', '==', email)
    .get();

  const invitations: Invitation[] = [];
  for (const snapshot of invites.docs) {
    if (hasExpired(snapshot.data(), clock())) continue;
    const { inviterName, role } = snapshot.data();
    const data = workspaceAround(snapshot.ref);
    const [workspace, former] = await Promise.all([
      readOne(data.workspace),
      readOne(data.members.doc(uid)),
    ]);
    if (!workspace) continue;
    invitations.push({
      workspaceId: workspace.id,
      workspaceName: workspace.name,
      inviterName,
      role,
      formerName: former?.displayName ?? null,
    });
  }
  return invitations;
}

export async function inviteAll(
  services: Services,
  caller: Caller,
  { emails, role, managerId }: z.output<typeof sendInvites.input>,
) {
  const members = await readAll(caller.data.members.where('active', '==', true));
  checkManager(members, managerId);
  const addresses = [...new Set(emails)];
  const newcomers = addresses.filter(email => !members.some(member => member.email === email));
  const allowed = await withinAllowance(services, caller.data, newcomers);

  async function inviteOne(email: string): Promise<UnsentInvite[]> {
    if (!newcomers.includes(email)) return [{ email, reason: 'alreadyMember' }];
    if (!allowed.includes(email)) return [{ email, reason: 'capReached' }];
    const isMailed = await mailInvite(services, caller, { email, role, managerId });
    return isMailed ? [] : [{ email, reason: 'mailFailed' }];
  }
  return { unsent: (await Promise.all(addresses.map(inviteOne))).flat() };
}

export async function inviteAgain(
  services: Services,
  caller: Caller,
  { inviteId }: { inviteId: string },
): Promise<void> {
  const invite = await readOne(invitesOf(caller.data).doc(inviteId));
  if (!invite) throw refuseMembers('inviteGone');
  await withinAllowance(services, caller.data, [invite.email]);
  if (!(await mailInvite(services, caller, invite))) throw refuseMembers('inviteNotMailed');
}

/** Those of the addresses that today's cap has room for. Refuses if the workspace may mail none. */
async function withinAllowance(services: Services, data: WorkspaceData, emails: string[]) {
  if (!(await hasProvedAdmin(services, data))) throw refuse('addressUnproved');
  const granted = await takeMailAllowance(services, data, emails.length, services.clock());
  if (granted === 0 && emails.length > 0) throw refuse('mailCapReached');
  return emails.slice(0, granted);
}

/** An invite is stored only once its mail has gone, so the list shows none that nobody got. */
async function mailInvite(
  { mailer, clock }: Services,
  { data, member: inviter }: Caller,
  invitee: Pick<Invite, 'email' | 'role' | 'managerId'>,
): Promise<boolean> {
  const reference = inviteFor(data, invitee.email);
  const invite = {
    ...invitee,
    id: reference.id,
    inviterName: inviter.displayName,
    endsAt: clock() + INVITE_DAYS * DAY,
  };
  const workspace = await readWorkspace(data);
  try {
    await mailer.send({
      to: invite.email,
      replyTo: { name: inviter.displayName, address: inviter.email },
      ...INVITE_MAIL[inviter.language](invite, workspace.name),
    });
  } catch (error) {
    logger.warn(`The invite ${reference.path} was not mailed`, error);
    return false;
  }
  await reference.set(invite);
  return true;
}
