import { randomUUID } from 'node:crypto';
import { BLANK_FIELDS } from '../domain/leadFields/schema';
import { DAY } from '../domain/time';
import { readAll } from '../functions/src/core/records';
import { receiveOp } from '../functions/src/sync/receiveOp';
import { writeAuditLog } from '../functions/src/team/auditLog';
import { expect, test } from './support/fixtures';

test('a Manager sets an Agent’s target and leave, and opens the team’s day', async ({
  phone,
  demo,
}) => {
  await phone.signIn(demo.manager);
  await phone.control(/^Calls, Priya Nair/).scrollIntoViewIfNeeded();
  await phone.tap(/^Priya Nair/);
  await phone.tap('Change the target');
  await phone.type('Value to win each month', '2 Cr');
  await phone.photograph('team-target-sheet');
  await phone.tap('Save');
  await phone.tap(/^Away until:/);
  await phone.pickDate(new Date(Date.now() + 4 * DAY).toISOString().slice(0, 10));
  await expect(phone.control('End the leave now')).toBeEnabled();
  await phone.photograph('team-member');

  await phone.tap(/^Reports/);
  await phone.choose('Date range', 'Last 30 days');
  await phone.photograph('team-member-reports');
  await phone.tap(/^All contacts:/);
  await expect(phone.text(/ · Interested/).first()).toBeVisible();
  await phone.photograph('team-entries');
  await phone.tap('Back');
  await phone.control(/^Lost: /).scrollIntoViewIfNeeded();
  await phone.photograph('team-funnel');
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.text(/^Last counted/).scrollIntoViewIfNeeded();
  await phone.photograph('team-home');
  await phone.tap(/Your team’s month/);
  await expect(phone.text(/^Away until /)).toBeVisible();
  await expect(phone.text(/ won of ₹2Cr$/)).toBeVisible();
  await phone.photograph('team-today');

  await phone.tap('Back');
  await phone.openTab('Tasks');
  await phone.openTab('Team');
  await phone.photograph('team-tasks');
  await phone.switchToHindi();
  await phone.tap('टीम, लक्ष्य और छुट्टी');
  await phone.photograph('team-today-hindi');
});

test('an Admin merges a clash, reads the log and tries a rule', async ({
  phone,
  demo,
  services,
}) => {
  const { data, agents } = demo;
  const [owner, saver] = agents;
  const { name, phone: number } = (await readAll(data.leads.where('ownerId', '==', owner.id))).find(
    lead => lead.phone && lead.stageId === 'contact',
  );
  const actor = { data, member: saver, user: { uid: saver.id, auth_time: 0 } };
  await receiveOp(services, actor, {
    id: randomUUID(),
    workspaceId: data.id,
    createdAt: Date.now(),
    op: 'createLead',
    payload: {
      leadId: randomUUID(),
      fields: { ...BLANK_FIELDS, name, phone: number },
      stageId: 'contact',
      ownerId: saver.id,
      recheck: { seenLeadIds: [] },
    },
  });
  await writeAuditLog(actor, {
    kind: 'export',
    format: 'xlsx',
    count: 91,
    key: 'one',
    at: Date.now(),
  });

  await phone.signIn(demo.admin);
  await phone.openTab('Settings');
  await phone.photograph('team-settings');
  await phone.tap('Clashes');
  await expect(phone.text(name)).toBeVisible();
  await phone.photograph('team-clashes');
  await phone.tap('Merge');
  await phone.photograph('team-clash-merge');
  await phone.tap('Merge into one lead');
  await expect(phone.text('No clashes')).toBeVisible();
  await phone.tap('Back');

  await phone.tap('Exports and log');
  await expect(phone.text(/exported 91 leads to Excel$/)).toBeVisible();
  await phone.photograph('team-log');
  await phone.tap('Back');

  await phone.tap('Assignment rules');
  await phone.photograph('team-rules-empty');
  await phone.tap('Add rule');
  await phone.type('City', 'Pune');
  await phone.tap('Add another name or spelling');
  await phone.type('City 2', 'PCMC');
  await phone.tap(/^Give them to/);
  await phone.tap(/Priya Nair/, 'checkbox');
  await phone.tap('Done');
  await phone.photograph('team-rule-form');
  await phone.tap('Save');
  await expect(phone.text('Try a sample lead')).toBeVisible();
  await phone.type('City', 'पुणे');
  await expect(phone.text('Priya Nair would get this lead')).toBeVisible();
  await phone.photograph('team-rules');
});
