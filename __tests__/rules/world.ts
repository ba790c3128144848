import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  setLogLevel,
  where,
  writeBatch,
} from 'firebase/firestore';
import { LOOPBACK, ports } from '../../dev/ports';
import { BLANK_FIELDS } from '../../domain/leadFields/schema';
import { newLead } from '../../domain/leads/lifecycle';
import { newMember } from '../../domain/model/member';
import { STARTING_STAGES } from '../../domain/model/workspace';
import { stored } from '../../src/api/records';

/** Each person's uid is their name here. `inactive` is a deactivated Admin, and `outsider` another workspace's. */
export const ACTIVE_MEMBERS = ['owner', 'otherAgent', 'manager', 'otherManager', 'admin'];
const EVERYONE = [...ACTIVE_MEMBERS, 'inactive', 'outsider', 'stranger'];

/** Those who see what `owner` owns. */
export const OVERSEERS = ['owner', 'manager', 'admin'];

const member = (id, role, values = {}) => ({
  ...newMember({
    id,
    role,
    displayName: id,
    email: `${id}@example.com`,
    managerId: null,
    timeZone: 'Asia/Kolkata',
    language: 'en',
    joinedAt: 1,
  }),
  ...values,
});

export const LEAD = newLead({
  id: 'lead',
  fields: { ...BLANK_FIELDS, name: 'Kiran Rao' },
  ownerId: 'owner',
  stage: STARTING_STAGES[0],
  origin: 'hand',
  at: 1,
});

const STANDING_DOCUMENTS = {
  'members/owner': member('owner', 'agent', { managerId: 'manager' }),
  'members/otherAgent': member('otherAgent', 'agent', { managerId: 'otherManager' }),
  'members/manager': member('manager', 'manager', { teamIds: ['owner'] }),
  'members/otherManager': member('otherManager', 'manager', { teamIds: ['otherAgent'] }),
  'members/admin': member('admin', 'admin'),
  'members/inactive': member('inactive', 'admin', { active: false }),
  'leads/lead': LEAD,
  ...Object.fromEntries(STARTING_STAGES.map(stage => [`stages/${stage.id}`, stage])),
};

export const changedMember = (id, values) => ({
  [`members/${id}`]: { ...STANDING_DOCUMENTS[`members/${id}`], ...values },
});

let environment;
let databases;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${process.env.JEST_WORKER_ID}`,
    firestore: {
      host: LOOPBACK,
      port: ports.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  const contextOf = uid =>
    uid === 'stranger'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(uid);
  databases = Object.fromEntries(EVERYONE.map(uid => [uid, contextOf(uid).firestore()]));
});

afterAll(() => environment.cleanup());

async function reset(documents) {
  await environment.clearFirestore();
  await environment.withSecurityRulesDisabled(async context => {
    const db = context.firestore();
    const batch = writeBatch(db);
    batch.set(doc(db, 'workspaces/ours'), { name: 'Ours' });
    batch.set(doc(db, 'users/owner'), { workspaceId: 'ours' });
    batch.set(doc(db, 'workspaces/theirs/members/outsider'), stored(member('outsider', 'admin')));
    for (const [path, record] of Object.entries({ ...STANDING_DOCUMENTS, ...documents }))
      batch.set(at(db, path), stored(record));
    await batch.commit();
  });
}

/** A document in the workspace or, if the path starts with a slash, anywhere. */
export const at = (db, path) => doc(db, path.startsWith('/') ? path : `workspaces/ours/${path}`);

/**
 * Has all eight people make the same attempt on the same data, and names those
 * who were allowed. The others must have been refused with permission-denied.
 */
export async function whoCan(attempt, documents = {}) {
  const allowed = [];
  await reset(documents);
  for (const uid of EVERYONE) {
    try {
      const wasRead = (await attempt(databases[uid], uid)) !== undefined;
      allowed.push(uid);
      if (!wasRead) await reset(documents);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }
  return allowed;
}

/** Whether `owner` may write these records. Quicker than asking all eight. */
export async function mayOwnerWrite(records) {
  await reset({});
  try {
    await write(databases.owner, records);
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

export const whoCanGet = (path, documents) => whoCan(db => getDoc(at(db, path)), documents);

export function whoCanList(path, equalities = {}, documents = {}) {
  const filters = Object.entries(equalities).map(([field, value]) => where(field, '==', value));
  return whoCan(
    db => getDocs(query(collection(db, `workspaces/ours/${path}`), ...filters)),
    documents,
  );
}

/** Writes records in one commit, by path. Null deletes. */
export function write(db, records) {
  const batch = writeBatch(db);
  for (const [path, record] of Object.entries(records)) {
    if (record === null) batch.delete(at(db, path));
    else batch.set(at(db, path), stored(record), { merge: true });
  }
  return batch.commit();
}

/** `records` may be a function of the writer's uid. */
export const whoCanWrite = (records, documents) =>
  whoCan((db, uid) => write(db, typeof records === 'function' ? records(uid) : records), documents);
