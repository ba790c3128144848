import { randomInt, randomUUID } from 'node:crypto';
import { uniqueEmail } from '../../dev/sample/people';
import { mailTo } from '../../dev/standIns/client';
import { redeemCode, requestCode } from '../../domain/account/calls';
import { MINUTE } from '../../domain/time';
import { CODE_LIMITS, mailCode } from '../../functions/src/account/codes';
import { keyedHash } from '../../functions/src/core/ids';
import { FLOOD_WINDOW } from '../../functions/src/intake/floodLimit';
import { callAs, createWorkspace, refusal, services } from '../support/server';
import { askForCode, later, otherThan, provedUser } from './support';

let email;
beforeEach(() => {
  email = uniqueEmail();
});

const redeem = (code, overrides) => callAs(null, redeemCode, { email, code }, overrides);
const request = (to, language = 'en') => callAs(null, requestCode, { email: to, language });

/** Makes the tries at once, and returns the code of each refusal. */
async function tryWrongly(code, times, overrides) {
  const tries = Array.from({ length: times }, () => redeem(otherThan(code), overrides));
  return (await Promise.allSettled(tries)).map(result => result.reason.reason.code);
}

test('a code makes an account for a new address', async () => {
  await redeem(await askForCode(email));

  expect(await services.auth.getUserByEmail(email)).toMatchObject({ emailVerified: true });
});

test('a known and an unknown address get the same reply', async () => {
  const known = await provedUser();

  expect(await request(known.email)).toEqual(await request(email));
});

test('an address is the same however it is typed', async () => {
  await request(` ${email.toUpperCase()} `);

  expect(await mailTo(email)).toHaveLength(1);
});

test('the mail is in the language of the phone that asked', async () => {
  await request(email, 'hi');

  expect(await mailTo(email)).toMatchObject([{ subject: expect.stringContaining('आपका') }]);
});

test('neither the code nor the address is stored, only keyed hashes', async () => {
  const code = await askForCode(email);

  const { signingKey } = services.settings;
  const id = keyedHash(signingKey, 'signInAddress', email);
  const record = (await services.db.doc(`signInCodes/${id}`).get()).data();
  const texts = Object.values(record).filter(value => typeof value === 'string');
  expect(texts).toEqual([keyedHash(signingKey, 'signInCode', email, code)]);
});

test('a code works once, also when it is sent twice at once', async () => {
  const code = await askForCode(email);

  const results = await Promise.allSettled([redeem(code), redeem(code)]);

  expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a code stops working after ten minutes', async () => {
  const code = await askForCode(email);

  await expect(redeem(code, later(10 * MINUTE))).rejects.toMatchObject(refusal('codeExpired'));
});

test('a code does not open another address', async () => {
  const code = await askForCode(uniqueEmail());

  await expect(redeem(code)).rejects.toMatchObject(refusal('codeExpired'));
});

test('the right code still works after four wrong ones', async () => {
  const code = await askForCode(email);
  await tryWrongly(code, 4);

  expect(await redeem(code)).toHaveProperty('token');
});

test('five wrong codes lock the address, even against the right one', async () => {
  const code = await askForCode(email);
  await tryWrongly(code, 5);

  await expect(redeem(code)).rejects.toMatchObject(refusal('locked'));
});

test('of twenty wrong codes tried at once, the fifth locks out the rest', async () => {
  const refusals = await tryWrongly(await askForCode(email), 20);

  expect(refusals.sort()).toEqual([...Array(16).fill('locked'), ...Array(4).fill('wrongCode')]);
});

test('asking for a new code does not give back the wrong tries', async () => {
  await tryWrongly(await askForCode(email), 4);
  const code = await askForCode(email, later(MINUTE));

  expect(await tryWrongly(code, 1, later(MINUTE))).toEqual(['locked']);
});

test('the lock lasts fifteen minutes', async () => {
  await tryWrongly(await askForCode(email), 5);
  await expect(askForCode(email, later(14 * MINUTE))).rejects.toMatchObject(refusal('locked'));

  const code = await askForCode(email, later(15 * MINUTE));

  expect(await redeem(code, later(15 * MINUTE))).toHaveProperty('token');
});

test('asking again at once mails no second code', async () => {
  const now = Date.now();

  await askForCode(email, { clock: () => now });
  await askForCode(email, { clock: () => now });

  expect(await mailTo(email)).toHaveLength(1);
});

test('an address gets at most five codes an hour', async () => {
  for (const minutes of [0, 1, 2, 3, 4]) await askForCode(email, later(minutes * MINUTE));

  await expect(askForCode(email, later(5 * MINUTE))).rejects.toMatchObject(refusal('tooManyCodes'));
});

describe('a sender who has asked for codes to many addresses', () => {
  const flooder = randomUUID();
  const now = Date.now();
  const stopped = { ...services, clock: () => now, mailer: { send: async () => {} } };
  const askFrom = ip => mailCode(stopped, { ip }, { email: uniqueEmail(), language: 'en' });

  beforeAll(() => Promise.all(Array.from({ length: CODE_LIMITS.sender }, () => askFrom(flooder))));

  test('is refused one more', async () => {
    await expect(askFrom(flooder)).rejects.toMatchObject(refusal('tooManyCodes'));
  });

  test('does not shut out a member on the same network', async () => {
    const { admin } = await createWorkspace();
    const input = { email: admin.email, language: 'en' };

    await expect(mailCode(stopped, { ip: flooder }, input)).resolves.toBeUndefined();
  });

  test('does not shut out another sender', async () => {
    await expect(askFrom(randomUUID())).resolves.toBeUndefined();
  });
});

test('a code that could not be mailed says so, and can be asked for again at once', async () => {
  const mailer = { send: () => Promise.reject(new Error('The mail server is down')) };
  await expect(askForCode(email, { mailer })).rejects.toMatchObject(refusal('mailFailed'));

  expect(await redeem(await askForCode(email))).toHaveProperty('token');
});

describe('once strangers have used up the deployment’s codes', () => {
  // A window of its own, so that no other test is shut out.
  const now = Date.UTC(2040, 0) + randomInt(100_000) * FLOOD_WINDOW;
  const stopped = { ...services, clock: () => now, mailer: { send: async () => {} } };
  const askFor = to => mailCode(stopped, { ip: randomUUID() }, { email: to, language: 'en' });

  beforeAll(() => {
    const posts = services.db.collection('workspaces/signed-out/recentPosts');
    const post = { sender: 'forged', expiresAt: new Date(now + FLOOD_WINDOW) };
    const batch = services.db.batch();
    for (let count = 0; count < CODE_LIMITS.workspace; count++) batch.set(posts.doc(), post);
    return batch.commit();
  });

  test('a stranger gets none', async () => {
    await expect(askFor(email)).rejects.toMatchObject(refusal('tooManyCodes'));
  });

  test('a member still gets one', async () => {
    await expect(askFor((await createWorkspace()).admin.email)).resolves.toBeUndefined();
  });

  test('so does a member who never proved their address', async () => {
    const { admin } = await createWorkspace();
    await services.db.doc(`proofs/${admin.id}`).delete();

    await expect(askFor(admin.email)).resolves.toBeUndefined();
  });
});

test('codes that could not be mailed do not count against the hourly limit', async () => {
  const mailer = { send: () => Promise.reject(new Error('The mail server is down')) };
  for (let tries = 0; tries < 5; tries++)
    await expect(askForCode(email, { mailer })).rejects.toMatchObject(refusal('mailFailed'));

  expect(await askForCode(email)).toMatch(/^\d{6}$/);
});

test('text that is not an address is refused', async () => {
  await expect(request('asha@')).rejects.toMatchObject(refusal('badInput'));
});
