import { screen } from '@testing-library/react-native';
import { mergeLeads } from '../../domain/people/calls';
import { expectListed, expectOnServer, expectOpen, openLeads } from '../leads/steps';
import { tap, type } from '../support/app';
import { callAs, createTeam } from '../support/server';

const phone = '+919876543210';

/** Opens the Agent Priya's lead, Kiran Rao. The other leads are hers too unless they say otherwise. */
async function openKiran(values = {}, othersOf = () => []) {
  const team = await createTeam();
  const ownerId = team.agent.id;
  const kiran = await team.addLead({ phone, ownerId, ...values });
  const others = await team.addLeads(othersOf(kiran, team).map(other => ({ ownerId, ...other })));
  const handset = await openLeads(team.agent);
  await tap(/^Kiran Rao/);
  await expectOpen('Kiran Rao');
  return { ...team, kiran, others, handset };
}

test('a lead shows the deals that the member may see, and what those have won', async () => {
  await openKiran({ stageId: 'won', dealValue: 20_000 }, ({ id: personId }, { otherAgent }) => {
    const won = { name: 'K. Rao', personId, stageId: 'won' };
    return [
      { ...won, dealName: 'Term plan', dealValue: 30_000 },
      { ...won, dealName: 'Motor', dealValue: 9000, ownerId: otherAgent.id },
    ];
  });

  expect(await screen.findByText('Term plan')).toBeOnTheScreen();
  expect(screen.getByText('2 won in all · ₹50,000')).toBeOnTheScreen();
  expect(screen.queryByText('Motor')).not.toBeOnTheScreen();
});

describe('a changed phone', () => {
  const changed = '+919988776655';
  async function changePhone() {
    const team = await openKiran({}, kiran => [{ name: 'K. Rao', phone, personId: kiran.id }]);
    await tap('Edit');
    await type('Phone', changed);
    await tap('Save');
    return team;
  }

  test('can go to the person’s other deals', async () => {
    const team = await changePhone();
    await tap('Change all');
    await expectOnServer(
      team,
      { name: 'Kiran Rao', phone: changed },
      { name: 'K. Rao', phone: changed },
    );
  });

  test('can stay on this deal alone', async () => {
    const team = await changePhone();
    await tap('Only this deal');
    await expectOnServer(team, { name: 'Kiran Rao', phone: changed }, { name: 'K. Rao', phone });
  });
});

test('an offered email is accepted in one tap, and the one that it replaces is noted', async () => {
  const team = await openKiran({ email: 'old@example.com', offeredAddresses: ['new@example.com'] });
  await tap('Replace');

  await expectOnServer(team, {
    email: 'new@example.com',
    offeredAddresses: [],
    lastRemark: 'Email was old@example.com',
  });
});

test('a lead that needs no answer can leave the waiting list', async () => {
  const team = await openKiran({ enquiredAt: Date.now() });
  await tap('Mark answered');
  await expectOnServer(team, { enquiredAt: null });
});

test('merging a lead into another leads on to the kept one', async () => {
  const team = await openKiran({ city: 'Pune' }, () => [{ name: 'K. Rao', phone }]);
  await tap('More');
  await tap('Merge with another lead');
  await screen.findByLabelText('Find the other lead');
  await tap(/K\. Rao/);
  await tap(/^K\. Rao/, 'radio');
  await tap('Merge into one lead');

  await expectOpen('K. Rao');
  await expectOnServer(team, { name: 'K. Rao', city: 'Pune' });
});

async function addNote(text) {
  await tap('Add note');
  await type('Note', text);
  await tap('Save note');
}

test('a note written offline on a lead that is then merged away reaches the kept lead', async () => {
  const team = await openKiran({}, (_, { otherAgent }) => [
    { name: 'K. Rao', ownerId: otherAgent.id },
  ]);
  team.handset.goOffline();
  await addNote('Wants a sea view');
  await callAs(team.admin, mergeLeads, { keptId: team.others[0].id, otherId: team.kiran.id });
  team.handset.goOnline();

  await expectOnServer(team, { name: 'K. Rao', lastRemark: 'Wants a sea view' });
});

test('search finds an earlier note, offline too, and shows its line', async () => {
  const { handset } = await openKiran({}, () => [{ name: 'Meera Shah' }]);
  handset.goOffline();
  await addNote('Asked about a child plan');
  await screen.findByText('Asked about a child plan');
  await addNote('Call after Diwali');
  await screen.findByText('Call after Diwali');
  await tap('Back');
  await type('Search leads', 'child plan');

  await expectListed('Kiran Rao');
  expect(await screen.findByText('Note: Asked about a child plan')).toBeOnTheScreen();
});
