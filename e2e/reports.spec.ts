import { expect, test } from './support/fixtures';

test('tapping a slice of the source pie opens its leads', async ({ phone, demo }) => {
  await phone.signIn(demo.admin);
  await phone.tap('Reports');
  await phone.choose('Date range', 'Last 30 days');
  await phone.photograph('reports');
  const largest = await phone
    .control(/: \d+ leads, /)
    .first()
    .getAttribute('aria-label');

  // The largest slice starts at the top and runs clockwise.
  await phone.control(/^Pie chart/, 'img').tap({ position: { x: 120, y: 25 } });

  await expect(phone.text(largest.match(/\d+ leads/)[0])).toBeVisible();
});

test('a Manager’s leaderboard ranks their own team', async ({ phone, demo }) => {
  await phone.signIn(demo.manager);
  await phone.tap('Reports');
  await phone.choose('Date range', 'Last 12 months');

  await expect(phone.text(/^\d\. /)).toHaveCount(3);
  await expect(phone.text(/Sana Qureshi/)).toBeHidden();
  await phone.text('Leaderboard').scrollIntoViewIfNeeded();
  await phone.photograph('leaderboard');
});
