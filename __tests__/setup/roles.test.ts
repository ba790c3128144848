import * as calls from '../../domain/setup/calls';
import { setup } from '../../functions/src/setup';
import { callAs, createTeam, refusal } from '../support/server';

const INPUTS = {
  saveStage: { id: 'visit', name: 'Visit', kind: 'open' },
  moveStage: { id: 'demo', position: 0 },
  deleteStage: { id: 'demo', toStageId: 'contact' },
  addSource: { name: 'Expo' },
  renameSource: { from: 'Website', to: 'Site' },
  removeSource: { name: 'Website' },
  mergeSources: { from: 'Website', to: 'Referral' },
  saveCustomField: { id: 'budget', label: 'Budget', type: 'number', choices: [] },
  setCustomFieldRemoved: { id: 'budget', removed: true },
  restoreLead: { leadId: 'kiran' },
};

let team;
beforeAll(async () => {
  team = await createTeam();
});

test.each(setup.calls.map(handler => handler.name))(
  '%s is refused to all but an Admin',
  async name => {
    const sendAs = member => callAs(member, calls[name], INPUTS[name]);
    await expect(sendAs(team.manager)).rejects.toMatchObject(refusal('notAllowed'));
    await expect(sendAs(team.agent)).rejects.toMatchObject(refusal('notAllowed'));
    await expect(sendAs(null)).rejects.toMatchObject({ code: 'unauthenticated' });
  },
);
