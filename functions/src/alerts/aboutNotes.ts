import { oversees } from '../../../domain/access';
import { remarkOf } from '../../../domain/leads/traces';
import type { Lead } from '../../../domain/model/lead';
import type { OpNamed } from '../../../domain/ops/op';
import type { Caller } from '../core/handlers';
import { derivedId } from '../core/ids';
import { readAll, readOne } from '../core/records';
import type { Services } from '../services';
import { activeAdminsOf } from '../team/members';
import { colleaguesOf } from './colleagues';

/** Tells the lead's owner of a colleague's words, and those mentioned who may see the lead, once an entry. */
export async function alertAboutNote(
  services: Services,
  caller: Caller,
  { id, op, payload, createdAt }: OpNamed<'logActivity' | 'editActivity'>,
  lead: Lead,
) {
  const activityId = op === 'logActivity' ? id : payload.activityId;
  const mentionIds = (op === 'logActivity' && payload.mentionIds) || [];
  const text = remarkOf({ summary: payload.summary ?? '', at: createdAt }).lastRemark;
  if (!text) return;
  const params = { leadName: lead.name, byName: caller.member.displayName, text };

  await colleaguesOf(services, caller).alert(
    [lead.ownerId, ...mentionIds],
    { id: derivedId(caller.member.id, activityId), leadId: lead.id },
    member => {
      if (!oversees(member, lead.ownerId)) return null;
      return { kind: mentionIds.includes(member.id) ? 'mentioned' : 'noteAdded', params };
    },
  );
}

export async function withdrawNoteAlerts(
  services: Services,
  caller: Caller,
  activityId: string,
  lead: Lead,
) {
  const { data, member } = caller;
  const [owner, admins] = await Promise.all([
    readOne(data.members.doc(lead.ownerId)),
    readAll(activeAdminsOf(data)),
  ]);
  const readerIds = [lead.ownerId, owner?.managerId ?? null, ...admins.map(admin => admin.id)];
  await colleaguesOf(services, caller).withdraw(readerIds, derivedId(member.id, activityId));
}
