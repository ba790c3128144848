import { randomInt } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';
import type { requestCode } from '../../../domain/account/calls';
import {
  CODE_LENGTH,
  CODE_MINUTES,
  refuseAuth,
  RESEND_SECONDS,
} from '../../../domain/account/credentials';
import { DAY, HOUR, MINUTE, SECOND } from '../../../domain/time';
import type { Visitor } from '../core/handlers';
import { isSameSecret, keyedHash } from '../core/ids';
import { recordsIn, stored } from '../core/records';
import { retryIfContended } from '../core/retry';
import { workspaceData } from '../core/workspaceData';
import { admitPost, FLOOD_WINDOW } from '../intake/floodLimit';
import type { Services } from '../services';
import { CODE_MAIL } from './codeMail';
import { findMembership } from './membership';
import { findProof } from './proofs';

const MAX_WRONG_TRIES = 5;
const LOCK_TIME = 15 * MINUTE;
const MAX_CODES_AN_HOUR = 5;

/**
 * Codes in one flood window. A whole team may join from one office's network.
 * A sender can forge their IP address, so all senders together have a limit too.
 */
export const CODE_LIMITS = { sender: 50, workspace: 500 };

/** Whoever asks for a code is signed out, so they are counted under these ids, which no workspace has. */
const ANYONE = 'signed-out';
const UNPROVED_MEMBERS = 'signed-out-members';

/** All that is kept about one address. Neither it nor its code can be read from this. */
interface CodeRecord {
  id: string;
  /** Null once the code is spent. */
  codeHash: string | null;
  sentAt: number;
  /** Asking for a new code does not reset these. */
  wrongTries: number;
  lockEndsAt: number;
  sentThisHour: number;
  hourEndsAt: number;
  expiresAt: number;
}

const UNUSED: Omit<CodeRecord, 'id'> = {
  codeHash: null,
  sentAt: 0,
  wrongTries: 0,
  lockEndsAt: 0,
  sentThisHour: 0,
  hourEndsAt: 0,
  expiresAt: 0,
};

export async function mailCode(
  services: Services,
  { ip }: Visitor,
  { email, language }: z.output<typeof requestCode.input>,
): Promise<void> {
  if (ip && !(await isAdmitted(services, ip, email)))
    throw refuseAuth('tooManyCodes', { minutes: inMinutes(FLOOD_WINDOW) });

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const codeHash = hashOf(services, email, code);

  const record = await changeRecord(services, email, (before, now) => {
    const isOnItsWay = before.codeHash !== null && now < before.sentAt + RESEND_SECONDS * SECOND;
    return isOnItsWay ? {} : { codeHash, sentAt: now, ...withOneMoreSent(before, now) };
  });
  if (record.codeHash !== codeHash) return;

  try {
    await services.mailer.send({ to: email, ...CODE_MAIL[language](code) });
  } catch (error) {
    logger.warn('A sign-in code was not mailed', error);
    await changeRecord(services, email, ({ sentThisHour }) => ({
      codeHash: null,
      sentThisHour: sentThisHour - 1,
    }));
    throw refuseAuth('mailFailed');
  }
}

/**
 * Strangers can use up the shared limit, and must not shut members out by it. A proved
 * address has only its own limit. Anyone can become an unproved member, so those share a second one.
 */
async function isAdmitted(services: Services, ip: string, email: string): Promise<boolean> {
  const admitAmong = (id: string) =>
    admitPost(services, workspaceData(services.db, id), ip, CODE_LIMITS);
  if (await admitAmong(ANYONE)) return true;

  const [user] = (await services.auth.getUsers([{ email }])).users;
  if (!user) return false;
  if (await findProof(services, user)) return true;
  const isMember = (await findMembership(services.db, user.uid)) !== undefined;
  return isMember && admitAmong(UNPROVED_MEMBERS);
}

function withOneMoreSent({ sentThisHour, hourEndsAt }: CodeRecord, now: number) {
  if (now >= hourEndsAt) return { sentThisHour: 1, hourEndsAt: now + HOUR };
  if (sentThisHour < MAX_CODES_AN_HOUR) return { sentThisHour: sentThisHour + 1 };
  throw refuseAuth('tooManyCodes', { minutes: inMinutes(hourEndsAt - now) });
}

/** Refuses any code but the address's live one, and counts the wrong try. */
export async function checkCode(
  services: Services,
  email: string,
  code: string,
  { spends }: { spends: boolean },
): Promise<void> {
  const record = await changeRecord(services, email, ({ codeHash, sentAt, wrongTries }, now) => {
    if (codeHash === null || now >= sentAt + CODE_MINUTES * MINUTE) throw refuseAuth('codeExpired');
    if (isSameSecret(codeHash, hashOf(services, email, code)))
      return { wrongTries: 0, codeHash: spends ? null : codeHash };
    return wrongTries + 1 < MAX_WRONG_TRIES
      ? { wrongTries: wrongTries + 1 }
      : { wrongTries: 0, codeHash: null, lockEndsAt: now + LOCK_TIME };
  });
  refuseIfLocked(record, services.clock());
  if (record.wrongTries > 0) throw refuseAuth('wrongCode');
}

/** Commits only over the record that it read, so tries made at once are judged one after another. */
function changeRecord(
  { db, clock, settings }: Services,
  email: string,
  change: (before: CodeRecord, now: number) => Partial<CodeRecord>,
): Promise<CodeRecord> {
  const id = keyedHash(settings.signingKey, 'signInAddress', email);
  const reference = recordsIn<CodeRecord>(db, 'signInCodes').doc(id);

  return retryIfContended(async () => {
    const snapshot = await reference.get();
    const before = snapshot.data() ?? { ...UNUSED, id };
    const now = clock();
    refuseIfLocked(before, now);

    const after = { ...before, ...change(before, now), expiresAt: now + DAY };
    if (snapshot.exists)
      await reference.update(stored(after), { lastUpdateTime: snapshot.updateTime });
    else await reference.create(after);
    return after;
  });
}

function refuseIfLocked({ lockEndsAt }: CodeRecord, now: number) {
  if (now < lockEndsAt) throw refuseAuth('locked', { minutes: inMinutes(lockEndsAt - now) });
}

function hashOf({ settings }: Services, email: string, code: string) {
  return keyedHash(settings.signingKey, 'signInCode', email, code);
}

function inMinutes(milliseconds: number) {
  return Math.ceil(milliseconds / MINUTE);
}
