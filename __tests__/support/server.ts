import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { lock } from 'proper-lockfile';
import { createDevServices } from '../../dev/functions/devServices';
import { PORT_OFFSET } from '../../dev/ports';
import { addSampleMember, createSampleWorkspace } from '../../dev/sample/people';
import { writeRecords } from '../../dev/sample/writeRecords';
import { BLANK_FIELDS } from '../../domain/leadFields/schema';
import { newLead } from '../../domain/leads/lifecycle';
import { STARTING_STAGES } from '../../domain/model/workspace';
import { submitOp } from '../../domain/ops/calls';
import { readAll, readOne } from '../../functions/src/core/records';
import { FEATURES } from '../../functions/src/features';
import { withValues } from './samples';

/** The server's services, in the test's own process. */
export const services = createDevServices();
afterAll(() => services.close());

/** A workspace of the test's own, with one Admin, Asha. */
export async function createWorkspace() {
  const { data, admin } = await createSampleWorkspace(services, 'Sahyadri Realty', {
    displayName: 'Asha Deshpande',
  });

  /** Each entry gives a lead's own values. It is the Admin's, in Contact, unless told otherwise. */
  async function addLeads(entries) {
    const leads = entries.map(values => {
      const stage = STARTING_STAGES.find(each => each.id === values.stageId) ?? STARTING_STAGES[0];
      const fields = { ...BLANK_FIELDS, name: 'Kiran Rao' };
      const draft = { id: randomUUID(), fields, ownerId: admin.id, stage, origin: 'hand' };
      return withValues(newLead({ ...draft, at: Date.now() }), values);
    });
    await writeRecords(data.leads, leads);
    return leads;
  }

  return {
    data,
    admin,
    addMember: (displayName, values = {}) =>
      addSampleMember(services, data, { displayName, ...values }),
    addLeads,
    addLead: async (values = {}) => (await addLeads([values]))[0],
    readLead: id => readOne(data.leads.doc(id)),
    activitiesOf: leadId => readAll(data.activities.where('leadId', '==', leadId)),
    /** Makes a change as that member would from another phone. */
    change: (member, op, payload) =>
      callAs(member, submitOp, {
        id: randomUUID(),
        workspaceId: data.id,
        createdAt: Date.now(),
        op,
        payload,
      }),
  };
}

/** The same, with a Manager, Manoj, his Agent, Priya, and an Agent with no manager, Rohan. */
export async function createTeam() {
  const workspace = await createWorkspace();
  const manager = await workspace.addMember('Manoj Verma', { role: 'manager' });
  const agent = await workspace.addMember('Priya Nair', { managerId: manager.id });
  const otherAgent = await workspace.addMember('Rohan Shetty');
  return { ...workspace, manager: { ...manager, teamIds: [agent.id] }, agent, otherAgent };
}

/** Runs a call's handler in this process, as a member or, with null, as a stranger. `overrides` replaces services. */
export function callAs(member, call, input, overrides = {}) {
  const handler = FEATURES.flatMap(feature => feature.calls ?? []).find(
    each => each.group === call.group && each.name === call.name,
  );
  const token = member && {
    uid: member.id,
    email: member.email,
    auth_time: Math.ceil(Date.now() / 1000),
  };
  return handler.run({ ...services, ...overrides }, { token }, input);
}

/** For `rejects.toMatchObject`. */
export const refusal = code => ({ reason: { code } });

/** A job acts on every workspace, so test files that run the same job take turns. Call it at the top of the file. */
export function takeTurnsOn(jobName) {
  let release;
  beforeAll(async () => {
    mkdirSync('build', { recursive: true });
    const retries = { forever: true, minTimeout: 200, maxTimeout: 200 };
    release = await lock(`build/${jobName}-${PORT_OFFSET}`, {
      realpath: false,
      stale: 60_000,
      retries,
    });
  }, 900_000);
  afterAll(() => release());
}
