import type { AlertContent } from '../../../domain/alerts/alert';
import { minutesUntilWelcome } from '../../../domain/alerts/times';
import { longestServingAdmin } from '../../../domain/leads/assignment';
import { isAwaitingContact } from '../../../domain/leads/followUp';
import type { Lead, LeadOrigin } from '../../../domain/model/lead';
import type { Member } from '../../../domain/model/member';
import { MINUTE } from '../../../domain/time';
import { forEachDue } from '../core/forEachDue';
import { asRecords, readAll, readOne, recordsIn } from '../core/records';
import { wallClockIn } from '../core/timeZones';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { sendAlert } from './sendAlert';
import { sinceLastRun } from './sinceLastRun';

const NUDGES = [
  { whom: 'owner', after: 15 * MINUTE },
  { whom: 'manager', after: 60 * MINUTE },
] as const;
type Whom = (typeof NUDGES)[number]['whom'];

/** Named in the query, so that an import's leads are never read. */
const INBOUND_ORIGINS: LeadOrigin[] = ['form', 'ad', 'webhook', 'whatsapp'];

/** A nudge that waits for its member's hours to begin. */
interface HeldNudge {
  id: string;
  leadId: string;
  whom: Whom;
  dueAt: number;
}

/** Nudges the owner of an enquiry that nobody has answered, and later their manager. */
export async function sendNudges(services: Services, now: number): Promise<void> {
  const { db } = services;
  await sinceLastRun(db, 'sendNudges', now, async run => {
    for (const { whom, after } of NUDGES) {
      const uncontacted = db
        .collectionGroup('leads')
        .withConverter(asRecords<Lead>())
        .where('firstContactAt', '==', null)
        .where('origin', 'in', INBOUND_ORIGINS)
        .where('createdAt', '>', new Date(run.since - after))
        .where('createdAt', '<=', new Date(now - after))
        .orderBy('createdAt');
      await run.forEach(uncontacted, async (lead, data) => {
        await nudgeOrHold(services, data, lead.data(), whom, now);
      });
    }
  });
  await releaseHeldNudges(services, now);
}

/** Each is decided afresh, since its lead may have been contacted or reassigned meanwhile. */
function releaseHeldNudges(services: Services, now: number) {
  const due = services.db
    .collectionGroup('heldNudges')
    .withConverter(asRecords<HeldNudge>())
    .where('dueAt', '<=', new Date(now))
    .orderBy('dueAt');

  return forEachDue(due, async (held, data) => {
    const { leadId, whom } = held.data();
    const lead = await readOne(data.leads.doc(leadId));
    const result = lead && (await nudgeOrHold(services, data, lead, whom, now));
    if (result !== 'held') await held.ref.delete();
  });
}

async function nudgeOrHold(
  services: Services,
  data: WorkspaceData,
  lead: Lead,
  whom: Whom,
  now: number,
): Promise<'sent' | 'held' | 'needless'> {
  if (lead.deletedAt !== null || !isAwaitingContact(lead)) return 'needless';
  const owner = await readOne(data.members.doc(lead.ownerId));
  if (!owner) return 'needless';
  const member = whom === 'owner' ? owner : await managerOf(data, owner);
  if (!member) return 'needless';

  const id = `${whom}Nudge-${lead.id}`;
  const wait = minutesUntilWelcome(member.notify, wallClockIn(member.timeZone, now).time);
  if (wait > 0) {
    const dueAt = (Math.floor(now / MINUTE) + wait) * MINUTE;
    const held = recordsIn<HeldNudge>(data.workspace, 'heldNudges').doc(id);
    await held.set({ id, leadId: lead.id, whom, dueAt });
    return 'held';
  }

  const params = { leadName: lead.name, minutes: Math.floor((now - lead.createdAt) / MINUTE) };
  const content: AlertContent =
    whom === 'owner'
      ? { kind: 'leadWaiting', params }
      : { kind: 'teamLeadWaiting', params: { ...params, ownerName: owner.displayName } };
  await sendAlert(services, data, member, { ...content, id, leadId: lead.id });
  return 'sent';
}

/** An Agent with no manager answers to the longest-serving Admin, as in most small teams. */
async function managerOf(data: WorkspaceData, owner: Member): Promise<Member | undefined> {
  if (owner.managerId !== null) return readOne(data.members.doc(owner.managerId));
  if (owner.role !== 'agent') return undefined;
  return longestServingAdmin(await readAll(data.members.where('role', '==', 'admin')));
}
