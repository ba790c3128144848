import { urls } from '../../dev/ports';
import { PROJECT_ID } from '../../dev/project';
import { SAMPLE_PASSWORD, uniqueEmail } from '../../dev/sample/people';
import {
  createWorkspace as foundWorkspace,
  deleteAccount,
  joinWorkspace,
  proveAddress,
  redeemCode,
} from '../../domain/account/calls';
import { confirmWithCode, signInWithPassword } from '../../src/api/auth';
import { Phone } from '../support/Phone';
import { callAs, createWorkspace, refusal, services } from '../support/server';
import { askForCode, invite, join, NEWCOMER, otherThan, provedUser, unprovedUser } from './support';

let workspace;
let user;
let phone;
/** The ID token of the sign-in that was made before the address was proved. */
let earlierToken;

beforeEach(async () => {
  workspace = await createWorkspace();
  user = await unprovedUser();
  phone = await new Phone().setUp(user);
  earlierToken = await phone.firebase.auth.currentUser.getIdToken();
  await invite(workspace.admin, [user.email]);
});

const signIn = password => signInWithPassword(phone.firebase, user.email, password);
const redeem = async input =>
  callAs(null, redeemCode, { email: user.email, code: await askForCode(user.email), ...input });
const found = () => callAs(user, foundWorkspace, { ...NEWCOMER, name: 'Own', currency: 'INR' });

async function statusOfEarlierRead(workspaceId) {
  const documents = `${urls.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  const headers = { authorization: `Bearer ${earlierToken}` };
  return (await fetch(`${documents}/workspaces/${workspaceId}`, { headers })).status;
}

async function refusalOfEarlierCall({ group, name }, input) {
  const response = await fetch(`${urls.functions}/${group}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${earlierToken}`, 'content-type': 'application/json' },
    body: JSON.stringify({ data: { name, input } }),
  });
  return (await response.json()).error?.details.refusal.code;
}

test('a password alone does not join', async () => {
  await expect(join(user, workspace)).rejects.toMatchObject(refusal('proveFirst'));
});

test('a click on Firebase’s own verification link does not let the password join', async () => {
  await services.auth.updateUser(user.id, { emailVerified: true });

  await expect(join(user, workspace)).rejects.toMatchObject(refusal('proveFirst'));
});

test('a proof does not follow an account to another address', async () => {
  const renamed = { ...(await provedUser()), email: uniqueEmail() };
  await services.auth.updateUser(renamed.id, { email: renamed.email });
  await invite(workspace.admin, [renamed.email]);

  await expect(join(renamed, workspace)).rejects.toMatchObject(refusal('proveFirst'));
});

test('a code alone reports the unproved account instead of opening it', async () => {
  await found();

  expect(await redeem({})).toEqual({ unproved: { workspaceName: 'Own' } });
});

test('a password reset reports it too, so that nobody lands unawares in a stranger’s workspace', async () => {
  await found();

  expect(await redeem({ newPassword: 'owners-own-1' })).toHaveProperty('unproved');
});

test('an unproved account cannot be kept without a new password', async () => {
  await expect(redeem({ ifUnproved: 'keep' })).rejects.toMatchObject(refusal('badInput'));
});

describe('once the address’s owner has signed in by code with a new password', () => {
  beforeEach(() => redeem({ newPassword: 'owners-own-1', ifUnproved: 'keep' }));

  test('the earlier password no longer signs in', async () => {
    await expect(signIn(SAMPLE_PASSWORD)).rejects.toMatchObject(refusal('wrongCredentials'));
  });

  test('the earlier token cannot read the workspace that they join', async () => {
    await join(user, workspace);

    expect(await statusOfEarlierRead(workspace.data.id)).toBe(403);
  });

  test('the earlier token cannot read a workspace that they create', async () => {
    const { workspaceId } = await found();

    expect(await statusOfEarlierRead(workspaceId)).toBe(403);
  });

  test('the earlier token cannot take up the invite', async () => {
    const input = { ...NEWCOMER, workspaceId: workspace.data.id };

    expect(await refusalOfEarlierCall(joinWorkspace, input)).toBe('proveFirst');
  });

  test('the earlier token cannot create a workspace for them', async () => {
    const input = { ...NEWCOMER, name: 'Planted', currency: 'INR' };

    expect(await refusalOfEarlierCall(foundWorkspace, input)).toBe('staleSignIn');
  });

  test('the earlier token cannot delete the account', async () => {
    expect(await refusalOfEarlierCall(deleteAccount, {})).toBe('staleSignIn');
  });
});

test('a password reset shuts earlier tokens out of the present workspace at once', async () => {
  const { workspaceId } = await found();

  await redeem({ newPassword: 'owners-own-1', ifUnproved: 'keep' });

  expect(await statusOfEarlierRead(workspaceId)).toBe(403);
});

test('disowning an unproved account gives the address a new one', async () => {
  await found();

  await redeem({ ifUnproved: 'disown' });

  expect((await services.auth.getUserByEmail(user.email)).uid).not.toBe(user.id);
});

test('a wrong code proves nothing', async () => {
  const code = otherThan(await askForCode(user.email));

  await expect(callAs(user, proveAddress, { code })).rejects.toMatchObject(refusal('wrongCode'));
});

describe('once the signed-in user has proved their own address', () => {
  beforeEach(async () => {
    await confirmWithCode(phone.firebase, await askForCode(user.email));
  });

  test('their password still signs in', async () => {
    await expect(signIn(SAMPLE_PASSWORD)).resolves.toBeUndefined();
  });

  test('the sign-in that they already had opens the workspace that they join', async () => {
    await join(user, workspace);

    expect(await statusOfEarlierRead(workspace.data.id)).toBe(200);
  });

  test('a code signs them in without asking for a password', async () => {
    expect(await redeem({})).toHaveProperty('token');
  });

  test('the account cannot be disowned', async () => {
    await redeem({ ifUnproved: 'disown' });

    expect((await services.auth.getUserByEmail(user.email)).uid).toBe(user.id);
  });
});
