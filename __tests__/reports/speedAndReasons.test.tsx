import { screen } from '@testing-library/react-native';
import { DAY, MINUTE } from '../../domain/time';
import { choose, openApp, tap } from '../support/app';
import { createTeam } from '../support/server';

async function openLastWeek(member) {
  await openApp(member);
  await tap('Reports');
  await choose('Date range', 'Last 7 days');
}

test('Reports show each Agent’s median time to first contact', async () => {
  const { admin, agent, otherAgent, addLeads } = await createTeam();
  const createdAt = Date.now() - DAY;
  const answered = (owner, minutes) => ({
    ownerId: owner.id,
    origin: 'form',
    createdAt,
    firstContactAt: createdAt + minutes * MINUTE,
  });
  await addLeads([
    answered(agent, 4),
    answered(agent, 12),
    answered(agent, 600),
    answered(otherAgent, 95),
  ]);
  await openLastWeek(admin);

  expect(
    await screen.findByLabelText('Priya Nair: 12 min, 3 contacted · 0 waiting'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Rohan Shetty: 1 h 35 min/)).toBeOnTheScreen();
});

test('Reports count the reasons for the deals lost in the range', async () => {
  const { admin, addLeads } = await createTeam();
  const lost = (lostReason, daysAgo = 1) => ({
    stageId: 'lost',
    lostReason,
    lostAt: Date.now() - daysAgo * DAY,
  });
  await addLeads([
    lost('price'),
    lost('price'),
    lost('price', 20),
    lost('Moved abroad'),
    lost(null),
  ]);
  await openLastWeek(admin);

  expect(await screen.findByLabelText(/^Price.*: 2$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Moved abroad: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('No reason given: 1')).toBeOnTheScreen();
});
