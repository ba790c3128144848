import type { Lead } from '../../domain/model/lead';
import { firstOpenStage } from '../../domain/model/workspace';
import { MINUTE } from '../../domain/time';
import { readAll } from '../../functions/src/core/records';
import {
  workspaceData,
  workspaceIdOf,
  type WorkspaceData,
} from '../../functions/src/core/workspaceData';
import type { Services } from '../../functions/src/services';
import { addDemoAutomation } from './demoAutomation';
import { demoWeek } from './demoWeek';
import { addSampleMember, createSampleWorkspace } from './people';
import { sampleLeads } from './sampleLeads';
import { writeRecords } from './writeRecords';

export const DEMO_PEOPLE = [
  { role: 'admin', displayName: 'Asha Deshpande', email: 'asha@example.com' },
  { role: 'manager', displayName: 'Manoj Verma', email: 'manoj@example.com' },
  { role: 'agent', displayName: 'Priya Nair', email: 'priya@example.com' },
  { role: 'agent', displayName: 'Rohan Shetty', email: 'rohan@example.com' },
  { role: 'agent', displayName: 'Sana Qureshi', email: 'sana@example.com' },
] as const;

/** The demo workspace, made on the first run. Null if its Admin has since left it. */
export async function ensureDemoWorkspace(services: Services): Promise<WorkspaceData | null> {
  const { users } = await services.auth.getUsers(DEMO_PEOPLE.map(({ email }) => ({ email })));
  if (users.length === 0) {
    const { data } = await createDemoWorkspace(services);
    await addDemoAutomation(services, data);
    return data;
  }
  const admin = users.find(user => user.email === DEMO_PEOPLE[0].email);
  const workspaceId = admin && (await workspaceIdOf(services.db, admin.uid));
  return workspaceId ? workspaceData(services.db, workspaceId) : null;
}

/** `emailOf` lets a test have a demo workspace of its own. */
export async function createDemoWorkspace(services: Services, emailOf = (email: string) => email) {
  const [founder, boss, ...staff] = DEMO_PEOPLE;
  const { data, admin } = await createSampleWorkspace(services, 'Sahyadri Realty', {
    ...founder,
    email: emailOf(founder.email),
  });
  const manager = await addSampleMember(services, data, { ...boss, email: emailOf(boss.email) });
  const agents = await Promise.all(
    staff.map((person, index) =>
      addSampleMember(services, data, {
        ...person,
        email: emailOf(person.email),
        managerId: index < 2 ? manager.id : null,
        target: { measure: 'value', amount: 1_000_000 },
      }),
    ),
  );

  const now = services.clock();
  const stages = await readAll(data.stages);
  const firstStageId = firstOpenStage(stages).id;
  const ownerIds = [admin, manager, ...agents, ...agents].map(member => member.id);
  const sampled = withFreshEnquiries(
    sampleLeads({ count: 200, seed: 7, now, ownerIds, stages }),
    firstStageId,
    now,
  );
  const { leads, stageChanges, activities, tasks } = demoWeek(sampled, stages, now);

  await Promise.all([
    writeRecords(data.leads, leads),
    writeRecords(data.stageChanges, stageChanges),
    writeRecords(data.activities, activities),
    writeRecords(data.tasks, tasks),
  ]);
  return { data, admin, manager, agents, leads };
}

/** Turns two leads into enquiries of the last hour that nobody has answered. */
function withFreshEnquiries(leads: Lead[], firstStageId: string, now: number): Lead[] {
  const fresh = leads
    .filter(lead => lead.stageId === firstStageId && lead.origin !== 'hand')
    .slice(0, 2);
  return leads.map(lead => {
    if (!fresh.includes(lead)) return lead;
    const createdAt = now - (6 + 30 * fresh.indexOf(lead)) * MINUTE;
    return {
      ...lead,
      status: 'new',
      createdAt,
      updatedAt: createdAt,
      enquiredAt: createdAt,
      firstContactAt: null,
      lastContactAt: null,
      nextFollowUpAt: null,
    };
  });
}
