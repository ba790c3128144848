import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { newMember, type Member } from '../../domain/model/member';
import { foundWorkspace } from '../../functions/src/account/foundWorkspace';
import { proofsIn } from '../../functions/src/account/proofs';
import { readOne } from '../../functions/src/core/records';
import { usersIn, workspaceData, type WorkspaceData } from '../../functions/src/core/workspaceData';
import type { Services } from '../../functions/src/services';

export const SAMPLE_PASSWORD = 'dealdori-demo1';

const HOME = { timeZone: 'Asia/Kolkata', language: 'en' } as const;

type Person = Pick<Member, 'displayName'> & Partial<Member>;

export function uniqueEmail(prefix = 'person'): string {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

/** An account with the sample password and a proved address. */
async function createUser({ auth, db }: Services, { displayName, email = uniqueEmail() }: Person) {
  const { uid } = await auth.createUser({
    email,
    displayName,
    password: SAMPLE_PASSWORD,
    emailVerified: true,
  });
  await proofsIn(db).doc(uid).set({ id: uid, email, minAuthTime: 0 });
  return { uid, email };
}

export async function createSampleWorkspace(services: Services, name: string, founder: Person) {
  const user = await createUser(services, founder);
  const input = {
    ...HOME,
    name,
    currency: 'INR',
    trade: 'none',
    displayName: founder.displayName,
  } as const;
  const { workspaceId } = await foundWorkspace(services, { ...user, auth_time: 0 }, input);
  const data = workspaceData(services.db, workspaceId);
  const admin = await readOne(data.members.doc(user.uid));
  if (!admin) throw new Error('The new workspace has no Admin');
  return { data, admin };
}

/** Puts a new person straight into a workspace, as an Agent unless told otherwise. */
export async function addSampleMember(
  services: Services,
  data: WorkspaceData,
  person: Person,
): Promise<Member> {
  const { uid: id, email } = await createUser(services, person);
  const joiner = {
    ...HOME,
    id,
    email,
    role: 'agent',
    managerId: null,
    joinedAt: services.clock(),
  } as const;
  const member = { ...newMember({ ...joiner, displayName: person.displayName }), ...person };

  const batch = services.db.batch();
  batch.set(data.members.doc(id), member);
  batch.set(usersIn(services.db).doc(id), { id, workspaceId: data.id });
  if (member.managerId)
    batch.update(data.members.doc(member.managerId), { teamIds: FieldValue.arrayUnion(id) });
  await batch.commit();
  return member;
}
