import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { signOut } from 'firebase/auth';
import { changePosition } from '../../domain/members/calls';
import { deleteStage, saveStage } from '../../domain/setup/calls';
import { DAY, MINUTE } from '../../domain/time';
import { readAll, readOne } from '../../functions/src/core/records';
import { callAs } from '../support/server';
import { pick } from './changes';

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
  hang: phone => phone.line.hang(),
  restart: phone => crash(phone, 0),
  /** The server answers what was sent, but the phone dies before it can note that. */
  loseReplies: (phone, number) => crash(phone, 50 + (number % 200)),
  expireSession: phone => signOut(phone.firebase.auth),
  fillStorage(phone) {
    phone.storage.failsToWrite = true;
  },
  setClock(phone, number) {
    phone.clockError = pick([0, 365 * DAY, -365 * DAY, 10 * MINUTE, -10 * MINUTE], number);
  },
  /** The phone tries more often than it would before setting a crashing op aside. */
  async outage(phone, _, { phones }) {
    for (const { line } of phones) line.failServer('outage');
    for (let tries = 0; tries < 4; tries++) {
      phone.session.syncNow();
      await sleep(60);
    }
    for (const { line, isOnline } of phones) if (isOnline) line.mend();
  },
  async replaceStage(_, number, { data, admin }) {
    const open = await readAll(data.stages.where('kind', '==', 'open'));
    const id = randomUUID();
    await callAs(admin, saveStage, { id, name: id, kind: 'open' });
    await callAs(admin, deleteStage, {
      id: pick(open, number).id,
      toStageId: pick(open, number + 1).id,
    });
  },
  /** Demotes the Manager, or gives him back his role and his Agent. */
  async changeRole(_, __, { data, admin, manager, agent }) {
    const place = ({ id }, role, managerId = null) =>
      callAs(admin, changePosition, { memberId: id, role, managerId });
    const { role } = await readOne(data.members.doc(manager.id));
    await place(manager, role === 'manager' ? 'agent' : 'manager');
    if (role === 'agent') await place(agent, 'agent', manager.id);
  },
  async recover(phone) {
    phone.storage.failsToWrite = false;
    if (phone.line.fault) phone.line.cut();
    phone.goOnline();
    await phone.firebase.auth.authStateReady();
    if (!phone.firebase.auth.currentUser) await phone.signIn(phone.member);
    phone.session.syncNow();
  },
  /** Without these, the steps would outrun the emulators, and every phone would only ever be behind. */
  async catchUp(phone) {
    await FAULTS.recover(phone);
    await phone.synced(300_000);
  },
};

const WEIGHTS = {
  createLead: 14,
  editLead: 34,
  moveLead: 30,
  undoMove: 10,
  correctWonDate: 6,
  markOccasion: 2,
  logActivity: 28,
  editActivity: 6,
  removeActivity: 8,
  reassignLead: 12,
  deleteLead: 4,
  createTask: 8,
  editTask: 4,
  reassignTask: 3,
  deleteTask: 2,
  goOffline: 4,
  dropSignal: 3,
  hang: 1,
  restart: 2,
  loseReplies: 5,
  expireSession: 2,
  fillStorage: 2,
  setClock: 5,
  outage: 2,
  replaceStage: 3,
  changeRole: 3,
  recover: 14,
  catchUp: 5,
};

export const anyStep = fc.record({
  name: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  phoneNumber: fc.nat(3),
  leadNumber: fc.nat(1000),
  number: fc.nat(100_000),
});
