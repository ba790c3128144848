import { randomUUID } from 'node:crypto';
import { submitOp } from '../../domain/ops/calls';
import { readAll } from '../../functions/src/core/records';
import { receiptEraser, receiptsOf } from '../../functions/src/sync/receipts';
import { callAs, createTeam } from '../support/server';

let team, lead;

beforeEach(async () => {
  team = await createTeam();
  lead = await team.addLead({ ownerId: team.agent.id });
});

const editPhone = ({ id: leadId }, phoneBefore) =>
  callAs(team.agent, submitOp, {
    id: randomUUID(),
    workspaceId: team.data.id,
    createdAt: Date.now(),
    phoneId: 'phone',
    op: 'editLead',
    payload: { leadId, before: { phone: phoneBefore }, after: { phone: '+919000000002' } },
  });
const conflictOn = target => editPhone(target, '+919000000001');
const conflicts = [{ field: 'phone', mine: '+919000000002', theirs: null }];

describe('erasing a lead', () => {
  const erase = () => receiptEraser()(team.data, { ...lead, updatedAt: Date.now() });
  const readReceipts = () => readAll(receiptsOf(team.data, team.agent.id));

  test('leaves a receipt that names neither it nor its phone', async () => {
    await conflictOn(lead);

    await erase();

    expect(await readReceipts()).toMatchObject([{ conflicts: [], leadId: null }]);
  });

  test('takes out the values that an edit set', async () => {
    await editPhone(lead, null);
    expect(JSON.stringify(await readReceipts())).toContain('+919000000002');

    await erase();

    expect(JSON.stringify(await readReceipts())).not.toMatch(new RegExp(`${lead.id}|9000000002`));
  });

  test('leaves whole the receipt of another workspace’s lead with the same id', async () => {
    await conflictOn(lead);

    await receiptEraser()((await createTeam()).data, lead);

    expect(await readReceipts()).toMatchObject([{ conflicts }]);
  });

  test('also empties a receipt of format 1, which does not say whose it is', async () => {
    await receiptsOf(team.data, team.agent.id).doc('old').set({ conflicts, updatedAt: 1 });

    await erase();

    expect(await readReceipts()).toMatchObject([{ conflicts: [] }]);
  });

  test('leaves another lead’s receipt whole', async () => {
    await conflictOn(await team.addLead({ ownerId: team.agent.id }));

    await erase();

    expect(await readReceipts()).toMatchObject([{ conflicts }]);
  });
});
