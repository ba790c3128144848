import { editBetween } from '../../domain/ops/leadEdit';
import { deleteStage } from '../../domain/setup/calls';
import { DAY } from '../../domain/time';
import { readAll } from '../../functions/src/core/records';
import { eventually } from '../support/eventually';
import { callAs, createTeam } from '../support/server';
import { arriveInOrder, make, notesOn, twoOfflinePhones } from './twoPhones';

let team, leadId, phone, tablet;

beforeEach(async () => {
  team = await createTeam();
  leadId = (await team.addLead({ ownerId: team.agent.id })).id;
  [phone, tablet] = await twoOfflinePhones(team.agent);
});

const moveOn = (device, toStageId) => ({
  leadId,
  fromStageId: device.lead(leadId).stageId,
  toStageId,
});
const move = (device, toStageId) =>
  make(device, { op: 'moveLead', payload: moveOn(device, toStageId) });
const readStage = async () => (await team.readLead(leadId)).stageId;
const shows = (device, stageId) =>
  eventually(() => expect(device.lead(leadId).stageId).toBe(stageId));

test('an older move that arrives second loses, with a note', async () => {
  await move(tablet, 'negotiation');
  await move(phone, 'demo');

  await arriveInOrder(phone, tablet);

  expect(await readStage()).toBe('demo');
  expect(notesOn(tablet)).toEqual([{ field: 'stageId', mine: 'negotiation', theirs: 'demo' }]);
});

test('a later move that arrives second wins, with a note', async () => {
  await move(tablet, 'negotiation');
  await move(phone, 'demo');

  await arriveInOrder(tablet, phone);

  expect(await readStage()).toBe('demo');
  expect(notesOn(phone)).toEqual([
    { field: 'stageId', mine: 'negotiation', theirs: 'demo', isOverOtherPhone: true },
  ]);
});

test('the timeline names the stage that the later move really left', async () => {
  await move(tablet, 'negotiation');
  await move(phone, 'demo');

  await arriveInOrder(tablet, phone);

  expect(await readAll(team.data.stageChanges.where('toStageId', '==', 'demo'))).toMatchObject([
    { fromStageId: 'negotiation', fromStageName: 'Negotiation' },
  ]);
});

test('an older move loses though the lead is back where that move began', async () => {
  await move(tablet, 'demo');
  await move(tablet, 'lost');
  await move(phone, 'negotiation');
  await move(phone, 'contact');

  await arriveInOrder(phone, tablet);

  expect(await readStage()).toBe('contact');
});

test('older moves lose though they pass through the stage of the later one', async () => {
  await move(tablet, 'demo');
  await move(tablet, 'lost');
  await move(phone, 'demo');

  await arriveInOrder(phone, tablet);

  expect(await readStage()).toBe('demo');
});

test('a move that found the lead there already still beats an older one', async () => {
  await move(tablet, 'demo');
  await arriveInOrder(tablet);
  tablet.goOffline();
  await move(tablet, 'lost');
  await move(phone, 'demo');

  await arriveInOrder(phone, tablet);

  expect(await readStage()).toBe('demo');
});

test('a later move wins though the other phone’s stage was deleted', async () => {
  await move(tablet, 'demo');
  await arriveInOrder(tablet);
  await callAs(team.admin, deleteStage, { id: 'demo', toStageId: 'negotiation' });
  await move(phone, 'won');

  await arriveInOrder(phone);

  expect(await readStage()).toBe('won');
});

test('a phone that never showed a win does not take it away', async () => {
  await move(tablet, 'won');
  await move(phone, 'demo');

  await arriveInOrder(tablet, phone);

  expect(await readStage()).toBe('won');
  expect(notesOn(phone)).toEqual([{ field: 'stageId', mine: 'demo', theirs: 'won' }]);
});

test.each([
  ['first', () => [phone, tablet]],
  ['second', () => [tablet, phone]],
])('a follow-up that was set after the close stands, if it arrives %s', async (_, order) => {
  const [ended, wanted] = [Date.now() + DAY, Date.now() + 2 * DAY];
  const setFollowUp = nextFollowUpAt =>
    make(phone, {
      op: 'editLead',
      payload: { leadId, ...editBetween(phone.lead(leadId), { nextFollowUpAt }) },
    });
  await setFollowUp(ended);
  await arriveInOrder(phone);
  phone.goOffline();
  await move(tablet, 'won');
  await setFollowUp(wanted);

  await arriveInOrder(...order());

  expect(await team.readLead(leadId)).toMatchObject({ stageId: 'won', nextFollowUpAt: wanted });
});

describe('a colleague', () => {
  const moveAsManager = (fromStageId, toStageId) =>
    team.change(team.manager, 'moveLead', { leadId, fromStageId, toStageId });

  test('who moved the lead after the other phone is not overruled', async () => {
    await move(tablet, 'demo');
    await arriveInOrder(tablet);
    await moveAsManager('demo', 'negotiation');
    await move(phone, 'lost');

    await arriveInOrder(phone);

    expect(await readStage()).toBe('negotiation');
  });

  test('who moved the lead back to a stage of the member’s is not overruled', async () => {
    await move(tablet, 'demo');
    await move(tablet, 'negotiation');
    await arriveInOrder(tablet);
    await moveAsManager('negotiation', 'demo');
    await move(phone, 'lost');

    await arriveInOrder(phone);

    expect(await readStage()).toBe('demo');
  });

  test('who made the same first move does not stop an offline win', async () => {
    await move(phone, 'demo');
    await move(phone, 'won');
    await moveAsManager('contact', 'demo');

    await arriveInOrder(phone);

    expect(await readStage()).toBe('won');
    expect(notesOn(phone)).toEqual([]);
  });
});

describe('Undo', () => {
  test.each([
    ['first', () => [tablet, phone]],
    ['second', () => [phone, tablet]],
  ])('leaves the other phone’s move, which arrives %s', async (_, order) => {
    await move(tablet, 'negotiation');
    const undo = await move(phone, 'lost');
    await undo();

    await arriveInOrder(...order());

    expect(await readStage()).toBe('negotiation');
  });

  test('does not stop a move that the other phone made on top of the undone one', async () => {
    await arriveInOrder(phone, tablet);
    const undo = await move(tablet, 'demo');
    await shows(phone, 'demo');
    phone.goOffline();
    await undo();
    await move(phone, 'won');

    await arriveInOrder(tablet, phone);

    expect(await readStage()).toBe('won');
  });

  test('does not take back a move that the other phone made again afterwards', async () => {
    const undo = await move(tablet, 'demo');
    await arriveInOrder(tablet);
    tablet.goOffline();
    await undo();
    await move(phone, 'demo');

    await arriveInOrder(phone, tablet);

    expect(await readStage()).toBe('demo');
  });
});

describe.each([365 * DAY, -365 * DAY])('with a clock that was just put out by %d ms', error => {
  async function moveWithWrongClock(device, toStageId) {
    device.clockError = error;
    await device.save('moveLead', moveOn(device, toStageId));
    device.clockError = 0;
  }

  test('one phone’s moves keep their order', async () => {
    await move(phone, 'demo');
    await moveWithWrongClock(phone, 'negotiation');
    await move(phone, 'won');

    await arriveInOrder(phone);

    expect(await readStage()).toBe('won');
  });

  test('a move made after seeing the other phone’s applies, with no note', async () => {
    await move(tablet, 'demo');
    await arriveInOrder(phone, tablet);
    await shows(phone, 'demo');

    await moveWithWrongClock(phone, 'won');
    await phone.synced();

    expect(await readStage()).toBe('won');
    expect(notesOn(phone)).toEqual([]);
  });

  test('an older move that arrives second still loses', async () => {
    await moveWithWrongClock(tablet, 'lost');
    await move(phone, 'demo');

    await arriveInOrder(phone, tablet);

    expect(await readStage()).toBe('demo');
  });

  test('a move made after the misdated one arrived wins', async () => {
    await moveWithWrongClock(tablet, 'lost');
    await arriveInOrder(tablet);
    await move(phone, 'demo');

    await arriveInOrder(phone);

    expect(await readStage()).toBe('demo');
  });
});
