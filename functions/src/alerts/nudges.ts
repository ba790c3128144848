import pMap from 'p-map';
import type { Alert } from '../../../domain/alerts/alert';
import { minutesUntilWelcome } from '../../../domain/alerts/times';
import { waitingSince } from '../../../domain/leads/followUp';
import { groupedBy } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import type { Member } from '../../../domain/model/member';
import { isAway } from '../../../domain/team/away';
import { MINUTE } from '../../../domain/time';
import { wallClockIn } from '../core/timeZones';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { readMembers, readSuperior } from '../team/members';
import { runDueLeadsJob, type Held, type Whom } from './dueLeads';
import { sendGrouped } from './sendGrouped';

const AFTER: Record<Whom, number> = { owner: 15 * MINUTE, manager: 60 * MINUTE };
const MEMBERS_AT_ONCE = 10;

interface Wait {
  lead: Lead;
  since: number;
}

interface Nudge extends Wait {
  owner: Member;
  /** Who is nudged. */
  member: Member;
}

/** Nudges the owner of an enquiry that nobody has answered, and later their manager. */
export function sendNudges(services: Services, now: number): Promise<void> {
  return runDueLeadsJob(services.db, now, {
    name: 'sendNudges',
    collection: 'heldNudges',
    timeField: 'openEnquiryAt',
    delays: [
      { whom: 'owner', after: AFTER.owner },
      { whom: 'manager', after: AFTER.manager },
    ],
    tell: (data, leads, whom) => nudgeAbout(services, data, leads, whom, now),
  });
}

async function nudgeAbout(
  services: Services,
  data: WorkspaceData,
  leads: Lead[],
  whom: Whom,
  now: number,
): Promise<Held[]> {
  const held: Held[] = [];
  const waits: Wait[] = [];
  for (const lead of leads) {
    const since = waitingSince(lead);
    if (since === null) continue;
    if (since + AFTER[whom] > now)
      held.push({ leadId: lead.id, dueAt: onTheMinute(since + AFTER[whom]) });
    else waits.push({ lead, since });
  }

  /** Outside the member's hours, their nudges wait for those to begin. */
  async function sendOrHold(nudges: [Nudge, ...Nudge[]]) {
    const [{ member, owner }] = nudges;
    const minutes = minutesUntilWelcome(member.notify, wallClockIn(member.timeZone, now).time);
    if (minutes > 0) {
      const dueAt = (Math.floor(now / MINUTE) + minutes) * MINUTE;
      for (const { lead } of nudges) held.push({ leadId: lead.id, dueAt });
      return;
    }
    const alerts = nudges.map(nudge => alertOf(nudge, whom, now));
    const kind = member.id === owner.id ? 'leadsWaiting' : 'teamLeadsWaiting';
    await sendGrouped(services, data, member, alerts, kind);
  }

  const nudges = await nudgesOf(data, waits, whom, now);
  const groups = groupedBy(nudges, ({ member, owner }) => `${member.id} ${member.id === owner.id}`);
  await pMap(groups.values(), sendOrHold, { concurrency: MEMBERS_AT_ONCE });
  return held;
}

const onTheMinute = (at: number) => Math.ceil(at / MINUTE) * MINUTE;

async function nudgesOf(data: WorkspaceData, waits: Wait[], whom: Whom, now: number) {
  const byOwner = groupedBy(waits, ({ lead }) => lead.ownerId);
  const nudges = await pMap(
    await readMembers(data, [...byOwner.keys()]),
    async (owner): Promise<Nudge[]> => {
      const member = await whoIsNudged(data, owner, whom, now);
      const theirs = byOwner.get(owner.id) ?? [];
      return member ? theirs.map(wait => ({ ...wait, owner, member })) : [];
    },
    { concurrency: MEMBERS_AT_ONCE },
  );
  return nudges.flat();
}

/** The first nudge too goes to the Manager of an owner who is away. */
async function whoIsNudged(data: WorkspaceData, owner: Member, whom: Whom, now: number) {
  const goesUp = isAway(owner, now) || (whom === 'manager' && owner.role === 'agent');
  const superior = goesUp ? await readSuperior(data, owner, now) : undefined;
  return whom === 'owner' ? (superior ?? owner) : superior;
}

function alertOf({ lead, since, owner, member }: Nudge, whom: Whom, now: number): Alert {
  const about = { id: `${whom}Nudge-${lead.id}-${since}`, leadId: lead.id };
  const params = { leadName: lead.name, minutes: Math.floor((now - since) / MINUTE) };
  const ofOwner = { ownerName: owner.displayName, isAway: isAway(owner, now) };
  return member.id === owner.id
    ? { ...about, kind: 'leadWaiting', params }
    : { ...about, kind: 'teamLeadWaiting', params: { ...params, ...ofOwner } };
}
