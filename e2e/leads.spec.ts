import { expect, test } from './support/fixtures';

async function leaveLead(phone) {
  await phone.control('Timeline', 'tab').waitFor();
  await phone.tap('Back');
}

test('an Agent adds a lead, finds it by phone, and is stopped from adding it twice', async ({
  phone,
  demo,
}) => {
  await phone.signIn(demo.agents[0]);
  await phone.openTab('Leads');
  await phone.tap('Add lead');
  await phone.type('Name', 'Devika Sathe');
  await phone.type('Phone', '9822012345');
  await phone.type('City', 'Pune');
  await phone.photograph('lead-form');
  await phone.type('Deal value', '450000');
  await phone.tap('Save');
  await leaveLead(phone);

  await phone.type('Search leads', '+91 98220 12345');
  await expect(phone.text('1 lead')).toBeVisible();
  await expect(phone.control(/Devika Sathe.*₹4.5L/)).toBeVisible();

  await phone.tap('Add lead');
  await phone.type('Name', 'D. Sathe');
  await phone.type('Phone', '098220 12345');
  await phone.type('Email', 'devika@example.com');
  await phone.tap('Save');
  await expect(phone.text('Possible duplicate')).toBeVisible();
  await phone.photograph('duplicate');
  await phone.tap('Merge');
  await leaveLead(phone);

  await phone.type('Search leads', 'devika@');
  await expect(phone.control(/^Devika Sathe/)).toBeVisible();
});

test('an Admin sees six leads at once, filters the hot ones and tags them all', async ({
  phone,
  demo,
}) => {
  const hotCount = demo.leads.filter(lead => lead.status === 'hot').length;
  await phone.signIn(demo.admin);
  await phone.openTab('Leads');
  await expect(phone.text('200 leads')).toBeVisible();
  await phone.page.setViewportSize({ width: 360, height: 780 });
  const rows = phone.page.getByRole('button').filter({ has: phone.page.getByTestId('lead-name') });
  await expect(rows.nth(5)).toBeInViewport({ ratio: 1 });
  await phone.photograph('leads');

  await phone.tap('Filter by Status');
  await phone.tap('Hot', 'checkbox');
  await phone.tap('Done');
  await phone.tap('More');
  await phone.tap(/^Select leads/);
  await phone.tap('Select all');
  await phone.photograph('leads-selected');
  await phone.tap('Choose action');
  await phone.tap('Add tags');
  await phone.type('Tags', 'Diwali offer');
  await phone.tap('Add');

  await expect(phone.text(`${hotCount} leads tagged`)).toBeVisible();
});
