import { screen } from '@testing-library/react-native';
import { tap } from '../support/app';
import { eventually } from '../support/eventually';
import { dragCard, openBoard } from '../support/leadScreens';
import { createWorkspace } from '../support/server';

let workspace, lead;

beforeEach(async () => {
  workspace = await createWorkspace();
  lead = await workspace.addLead({ dealValue: 50_000 });
  await openBoard(workspace.admin);
  await screen.findByLabelText('Contact: 1 lead, ₹50,000');
  await dragCard(lead, 'demo');
});

test('dragging a lead from Contact to Demo updates both columns', async () => {
  expect(await screen.findByLabelText('Demo: 1 lead, ₹50,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Contact: 0 leads, ₹0')).toBeOnTheScreen();
});

test('the drag reaches the server, and the timeline shows the stage change', async () => {
  await eventually(async () => expect((await workspace.readLead(lead.id)).stageId).toBe('demo'));
  await tap(/^Kiran Rao/);

  expect(await screen.findByText('Moved from Contact to Demo')).toBeOnTheScreen();
});
