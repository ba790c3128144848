import { setAway, setTarget } from '../../domain/team/calls';
import { DAY } from '../../domain/time';
import { readOne } from '../../functions/src/core/records';
import { callAs, createTeam, refusal } from '../support/server';
import { inboxOf } from './inboxOf';

const target = { measure: 'deals', amount: 5 };
const backAt = Date.now() + 3 * DAY;

let team;
beforeEach(async () => {
  team = await createTeam();
});

const stored = role => readOne(team.data.members.doc(team[role].id));
const send = (caller, call, whose, values) =>
  callAs(team[caller], call, { memberId: team[whose].id, ...values });

describe('targets', () => {
  test.each([
    ['manager', 'agent'],
    ['admin', 'manager'],
    ['admin', 'admin'],
  ])('the %s sets the %s’s', async (caller, whose) => {
    await send(caller, setTarget, whose, { target });
    expect((await stored(whose)).target).toEqual(target);
  });

  test.each([
    ['agent', 'agent'],
    ['manager', 'manager'],
    ['manager', 'otherAgent'],
  ])('the %s is refused the %s’s', async (caller, whose) => {
    await expect(send(caller, setTarget, whose, { target })).rejects.toMatchObject(
      refusal('notAllowed'),
    );
  });

  test.each([0, 2.5])('%d deals is no target', async amount => {
    await expect(
      send('admin', setTarget, 'agent', { target: { ...target, amount } }),
    ).rejects.toMatchObject(refusal('badInput'));
  });
});

describe('leave', () => {
  test.each(['agent', 'manager', 'admin'])('the %s sets the Agent’s', async caller => {
    await send(caller, setAway, 'agent', { backAt });
    expect((await stored('agent')).backAt).toBe(backAt);
  });

  test.each(['agent', 'manager'])('the %s is refused an outsider’s', async caller => {
    await expect(send(caller, setAway, 'otherAgent', { backAt })).rejects.toMatchObject(
      refusal('notAllowed'),
    );
  });

  test.each([
    [-1, 'returnHasPassed'],
    [400, 'leaveTooLong'],
  ])('leave that ends in %d days is refused', async (days, code) => {
    await expect(
      send('agent', setAway, 'agent', { backAt: Date.now() + days * DAY }),
    ).rejects.toMatchObject(refusal(code));
  });

  test('the Manager is told once of the enquiries that are left waiting', async () => {
    await team.addLeads(
      [{ origin: 'form' }, { origin: 'ad' }, {}].map(values => ({
        ...values,
        ownerId: team.agent.id,
      })),
    );
    await send('agent', setAway, 'agent', { backAt });
    await send('agent', setAway, 'agent', { backAt });
    expect(await inboxOf(team, team.manager)).toMatchObject([
      { title: 'Priya Nair is away, with 2 enquiries waiting' },
    ]);
  });

  test('an Admin is told in place of a Manager who is away too', async () => {
    await team.addLead({ origin: 'form', ownerId: team.agent.id });
    await send('manager', setAway, 'manager', { backAt });
    await send('agent', setAway, 'agent', { backAt });
    expect(await inboxOf(team, team.admin)).toMatchObject([{ kind: 'awayWithEnquiries' }]);
  });
});
