import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { signOut } from 'firebase/auth';
import { BLANK_FIELDS } from '../../domain/leadFields/schema';
import { STARTING_STAGES } from '../../domain/model/workspace';

const pick = (items, number) => items[number % items.length];

/** What a member may do to a lead. `number` is random, and settles the details. */
const CHANGES = {
  createLead: (lead, number) => ({
    leadId: randomUUID(),
    fields: { ...BLANK_FIELDS, name: `Lead ${number}` },
    stageId: 'contact',
    ownerId: lead.ownerId,
  }),
  editLead(lead, number) {
    const [field, value] = pick(
      [
        ['score', number % 101],
        ['city', `City ${number}`],
        ['dealValue', number],
      ],
      number,
    );
    return { leadId: lead.id, before: { [field]: lead[field] }, after: { [field]: value } };
  },
  moveLead: (lead, number) => ({
    leadId: lead.id,
    fromStageId: lead.stageId,
    toStageId: pick(STARTING_STAGES, number).id,
  }),
  logActivity: (lead, number) => ({
    leadId: lead.id,
    type: pick(['call', 'meeting', 'note'], number),
  }),
  // To anyone at all, so the server refuses some.
  reassignLead: (lead, number, members) => ({
    leadId: lead.id,
    fromOwnerId: lead.ownerId,
    toOwnerId: pick(members, number).id,
  }),
  deleteLead: lead => ({ leadId: lead.id }),
};

/** The op and payload of a step, on one of the leads that the phone shows. */
export function changeFor(phone, { name, number, leadNumber }, members) {
  const lead = pick(phone.leads().slice(0, 12), leadNumber);
  const op = lead ? name : 'createLead';
  return [op, CHANGES[op](lead ?? { ownerId: phone.member.id }, number, members)];
}

/** Kills the app, so that it keeps only what was in storage `lag` milliseconds before. */
async function crash(phone, lag) {
  const stored = new Map(phone.storage.values);
  await sleep(lag);
  phone.storage.failsToWrite = false;
  await phone.quit();
  phone.storage.values = stored;
  await phone.start();
}

export const FAULTS = {
  goOffline: phone => phone.goOffline(),
  /** The signal goes in the middle of a request, and the phone is not told. */
  async dropSignal(phone, number) {
    await sleep(number % 40);
    phone.line.cut();
  },
  restart: phone => crash(phone, 0),
  /** The server answers what was sent, but the phone dies before it can note that. */
  loseReplies: (phone, number) => crash(phone, 50 + (number % 200)),
  expireSession: phone => signOut(phone.firebase.auth),
  fillStorage(phone) {
    phone.storage.failsToWrite = true;
  },
  async recover(phone) {
    phone.storage.failsToWrite = false;
    phone.goOnline();
    await phone.firebase.auth.authStateReady();
    if (!phone.firebase.auth.currentUser) await phone.signIn(phone.member);
    phone.session.syncNow();
  },
};

const WEIGHTS = {
  createLead: 8,
  editLead: 22,
  moveLead: 18,
  logActivity: 20,
  reassignLead: 10,
  deleteLead: 2,
  goOffline: 2,
  dropSignal: 2,
  restart: 1,
  loseReplies: 3,
  expireSession: 1,
  fillStorage: 1,
  recover: 10,
};

export const anyStep = fc.record({
  name: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  phoneNumber: fc.nat(2),
  leadNumber: fc.nat(1000),
  number: fc.nat(100_000),
});
