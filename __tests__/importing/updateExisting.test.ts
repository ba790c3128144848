import { createTeam } from '../support/server';
import { importCsv } from './support';

const STORED = {
  name: 'Asha',
  phone: '+919876500101',
  email: 'asha@example.in',
  source: 'Referral',
  city: 'Pune',
  status: 'hot',
  score: 70,
  dealValue: 5000,
  tags: ['Loan'],
};

let team, lead;
beforeEach(async () => {
  team = await createTeam();
  lead = await team.addLead({ ...STORED, ownerId: team.agent.id });
});

/** Imports a row for Asha with these further columns. */
const update = (headings, cells, member = team.manager) =>
  importCsv(team, member, `Name,Phone,${headings}\nAsha,9876500101,${cells}`, {
    onMatch: 'update',
  });

test('a matching lead takes the row’s values', async () => {
  const { counts } = await update('City,Budget', 'Nashik,2 L');

  expect(counts).toEqual({ created: 0, updated: 1, skipped: 0, invalid: 0 });
  expect(await team.readLead(lead.id)).toMatchObject({
    city: 'Nashik',
    dealValue: 200_000,
    revision: 2,
  });
});

test('empty and unreadable cells blank nothing', async () => {
  await update('Email,Source,City,Status,Score,Budget,Tags', ',,-,,high,40-50 L,');

  expect(await team.readLead(lead.id)).toMatchObject(STORED);
});

test('a row that changes nothing is not counted as updated', async () => {
  expect(await update('City', 'Pune')).toMatchObject({
    counts: { updated: 0, skipped: 1 },
    rejections: [{ cause: 'unchanged' }],
  });
});

test('an owner and a stage that it cannot take go into its note', async () => {
  await update('Owner,Stage', 'Manoj Verma,Won');

  expect((await team.readLead(lead.id)).lastRemark).toBe('Stage: Won Owner: Manoj Verma');
});

test('a status of Lost ends its follow-up, and remembers the status before', async () => {
  await update('Follow up', '1/1/2099');
  await update('Status', 'Lost');

  expect(await team.readLead(lead.id)).toMatchObject({
    status: 'lost',
    statusBeforeLost: 'hot',
    nextFollowUpAt: null,
  });
});

test('tags are added to those it has', async () => {
  await update('Tags', 'Expo');

  expect((await team.readLead(lead.id)).tags).toEqual(['Loan', 'Expo']);
});

test('its owner and stage stay', async () => {
  await update('Owner,Stage', 'Manoj Verma,Won');

  expect(await team.readLead(lead.id)).toMatchObject({
    ownerId: team.agent.id,
    stageId: 'contact',
  });
});

test('it does not take the email of another lead', async () => {
  await team.addLead({ email: 'kiran@example.in' });

  await update('Email', 'kiran@example.in');

  expect((await team.readLead(lead.id)).email).toBe(STORED.email);
});

test('the same note, imported twice, is written once', async () => {
  await update('Notes', 'Ring on Sunday');
  await update('Notes', 'Ring on Sunday');

  expect(await team.activitiesOf(lead.id)).toHaveLength(1);
});

test('a lead that the member may not change is left alone', async () => {
  await update('City,Notes', 'Nashik,Mine now', team.otherAgent);

  expect(await team.readLead(lead.id)).toMatchObject({ ...STORED, revision: 1 });
});

test('the summary tells nothing of a lead that the member may not see', async () => {
  const { request, importId, ...summary } = await update('City', 'Nashik', team.otherAgent);

  expect(summary).toEqual({
    counts: { created: 0, updated: 0, skipped: 1, invalid: 0 },
    rejections: [{ row: 2, cause: 'duplicate' }],
    kept: [],
  });
});
