import { exportHistories } from '../../domain/exporting/calls';
import { newActivity } from '../../domain/model/timeline';
import { callAs, createTeam, refusal } from '../support/server';

let team, leadIds;
beforeEach(async () => {
  team = await createTeam();
  const { id } = await team.addLead({ ownerId: team.agent.id });
  await team.data.activities.doc(id).set(newActivity({ id, leadId: id, type: 'note', at: 1 }));
  leadIds = [id];
});

test.each([
  ['agent', 1],
  ['manager', 1],
  ['otherAgent', 0],
])('the %s is given %i entries of an Agent’s lead', async (who, count) => {
  expect((await callAs(team[who], exportHistories, { leadIds })).activities).toHaveLength(count);
});

test('an Agent is given none once an Admin has switched export off', async () => {
  await team.data.workspace.update({ agentsMayExport: false });

  await expect(callAs(team.agent, exportHistories, { leadIds })).rejects.toMatchObject(
    refusal('notAllowed'),
  );
});
