import { screen } from '@testing-library/react-native';
import { uniqueEmail } from '../../dev/sample/people';
import { DAY } from '../../domain/time';
import { proofsIn } from '../../functions/src/account/proofs';
import { choose, expectGone, openApp, openTab, tap, type } from '../support/app';
import { createTeam, services } from '../support/server';
import { codeMailedTo, invite, later, memberIn } from './support';

let team;
beforeEach(async () => {
  team = await createTeam();
  await openApp(team.admin);
  await openTab('Settings');
  await tap('Members');
});

async function sendInvitesTo(text) {
  await tap('Invite people');
  await type('Email addresses', text);
  await tap('Send invites');
}

test('a member is listed with their address', async () => {
  expect(await screen.findByText(team.agent.email, { exact: false })).toBeOnTheScreen();
});

test('several people are invited at once, and listed', async () => {
  const [first, second] = [uniqueEmail(), uniqueEmail()];

  await sendInvitesTo(`${first}, ${second}`);

  expect(await screen.findByText(first)).toBeOnTheScreen();
  expect(await screen.findByText(second)).toBeOnTheScreen();
});

test('an entry that is not an address is named at the field', async () => {
  await sendInvitesTo(`${uniqueEmail()} neha@`);

  expect(await screen.findByText('“neha@” is not an email address.')).toBeOnTheScreen();
});

test('an address that was not invited stays in the field, with the reason', async () => {
  await sendInvitesTo(`${uniqueEmail()} ${team.agent.email}`);

  expect(await screen.findByText(`${team.agent.email} is already a member.`)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email addresses')).toHaveDisplayValue(team.agent.email);
});

test('an Admin with an unproved address is led to prove it, and can then invite', async () => {
  await proofsIn(services.db).doc(team.admin.id).delete();
  await tap('Invite people');
  await type('Email addresses', uniqueEmail());

  await tap(/Prove your own address/);
  await tap('Email me a code');
  await screen.findByText(/We sent a code/);
  await type('Six-digit code', await codeMailedTo(team.admin.email));
  await tap('Prove my address');
  await tap('Send invites');

  expect(await screen.findByText('Invite sent')).toBeOnTheScreen();
});

test('an expired invite is marked until it is sent again', async () => {
  await invite(team.admin, [uniqueEmail()], {}, later(-8 * DAY));

  await tap(/Expired/);
  await tap('Send again');

  expect(await screen.findByText(/^Until/)).toBeOnTheScreen();
});

test('a revoked invite leaves the list', async () => {
  await invite(team.admin, [uniqueEmail()]);

  await tap(/Until/);
  await tap('Revoke');

  expect(await screen.findByText('Nobody is waiting to join.')).toBeOnTheScreen();
});

test('an Agent is given a manager', async () => {
  await tap(/Rohan Shetty/);

  await choose('Reports to', 'Manoj Verma');
  await tap('Save');
  await screen.findByText('Saved');

  expect(await memberIn(team, team.otherAgent)).toMatchObject({ managerId: team.manager.id });
});

test('a handover that was cut off is flagged, and finished from the list', async () => {
  const lead = await team.addLead({ ownerId: team.otherAgent.id });
  const cutOff = { active: false, heirIds: [team.agent.id] };
  await team.data.members.doc(team.otherAgent.id).update(cutOff);

  await tap('The handover from Rohan Shetty is not finished.');
  await screen.findByText('1 lead');
  await tap('Finish the handover');
  await screen.findByText('Former members');

  await expectGone(/is not finished/);
  expect(await team.readLead(lead.id)).toMatchObject({ ownerId: team.agent.id });
});
