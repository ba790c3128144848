import { uniqueEmail, SAMPLE_PASSWORD } from '../../dev/sample/people';
import { mailTo } from '../../dev/standIns/client';
import { joinWorkspace, redeemCode, requestCode } from '../../domain/account/calls';
import { sendInvites } from '../../domain/members/calls';
import { readOne } from '../../functions/src/core/records';
import { eventually } from '../support/eventually';
import { callAs, services } from '../support/server';

/** Replaces the server's clock, for `callAs`. */
export const later = milliseconds => ({ clock: () => Date.now() + milliseconds });

/** The newest code that was mailed to an address. */
export function codeMailedTo(email) {
  return eventually(async () => {
    const codes = (await mailTo(email)).flatMap(mail => mail.subject.match(/^\d{6}/) ?? []);
    if (codes.length === 0) throw new Error(`No code was mailed to ${email}`);
    return codes.at(-1);
  });
}

export async function askForCode(email, overrides) {
  await callAs(null, requestCode, { email, language: 'en' }, overrides);
  return codeMailedTo(email);
}

export const otherThan = code => (code === '000000' ? '000001' : '000000');

/** Someone who signed in by code, and so has proved their address. */
export async function provedUser(email = uniqueEmail()) {
  const code = await askForCode(email);
  await callAs(null, redeemCode, { email, code, newPassword: SAMPLE_PASSWORD });
  return { id: (await services.auth.getUserByEmail(email)).uid, email };
}

/** Someone who only signed up with a password. */
export async function unprovedUser() {
  const email = uniqueEmail();
  return { id: (await services.auth.createUser({ email, password: SAMPLE_PASSWORD })).uid, email };
}

export const NEWCOMER = { displayName: 'Neha Joshi', timeZone: 'Asia/Kolkata', language: 'en' };

export function invite(admin, emails, position = {}, overrides = {}) {
  return callAs(
    admin,
    sendInvites,
    { emails, role: 'agent', managerId: null, ...position },
    overrides,
  );
}

export function join(user, { data }, overrides) {
  return callAs(user, joinWorkspace, { ...NEWCOMER, workspaceId: data.id }, overrides);
}

export const memberIn = ({ data }, { id }) => readOne(data.members.doc(id));
