import type { DecodedIdToken } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';
import type { z } from 'zod';
import type { Call } from '../../../domain/call';
import type { Member, Role } from '../../../domain/model/member';
import { refuse } from '../../../domain/refusal';
import { wellFormed } from '../../../domain/wellFormed';
import type { Services } from '../services';
import { readOne } from './records';
import { workspaceData, workspaceIdOf, type WorkspaceData } from './workspaceData';

export type SignedInUser = Pick<DecodedIdToken, 'uid' | 'email' | 'auth_time'>;

export interface Visitor {
  token?: SignedInUser;
  ip?: string;
}

/** An active member, and their workspace. */
export interface Caller {
  member: Member;
  user: SignedInUser;
  data: WorkspaceData;
}

export interface Handler {
  group: string;
  name: string;
  run(services: Services, visitor: Visitor, input: unknown): Promise<unknown>;
}

type Work<Who, Schema extends z.ZodType, Result> = (
  services: Services,
  who: Who,
  input: z.output<Schema>,
) => Promise<[Result] extends [null] ? void : NoInfer<Result>>;

export function forAnyone<Schema extends z.ZodType, Result>(
  call: Call<Schema, Result>,
  work: Work<Visitor, Schema, Result>,
): Handler {
  return {
    group: call.group,
    name: call.name,
    run: async (services, visitor, input) => work(services, visitor, checked(call.input, input)),
  };
}

/** Input as its schema reads it. Throws a Refusal that names the first bad field. */
export function checked<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const parsed = schema.safeParse(wellFormed(input));
  if (parsed.success) return parsed.data;
  throw refuse('badInput', { field: parsed.error.issues[0]?.path.join('.') ?? '' });
}

export function forUser<Schema extends z.ZodType, Result>(
  call: Call<Schema, Result>,
  work: Work<SignedInUser, Schema, Result>,
): Handler {
  return forAnyone(call, (services, { token }, input) => {
    if (!token) throw signInAgain();
    return work(services, token, input);
  });
}

export function forMember<Schema extends z.ZodType, Result>(
  call: Call<Schema, Result>,
  roles: readonly Role[],
  work: Work<Caller, Schema, Result>,
): Handler {
  return forUser(call, async (services, user, input) => {
    const caller = await findCaller(services, user);
    if (!roles.includes(caller.member.role)) throw refuse('notAllowed');
    return work(services, caller, input);
  });
}

async function findCaller({ db }: Services, user: SignedInUser): Promise<Caller> {
  const workspaceId = await workspaceIdOf(db, user.uid);
  if (!workspaceId) throw refuse('notMember');
  const data = workspaceData(db, workspaceId);
  return { member: admitted(user, await readOne(data.members.doc(user.uid))), user, data };
}

/** A user's member record, provided that it lets this sign-in into the workspace. */
export function admitted(user: SignedInUser, member: Member | undefined): Member {
  if (!member?.active) throw refuse('notMember');
  if (user.auth_time < member.minAuthTime) throw signInAgain({ minAuthTime: member.minAuthTime });
  return member;
}

function signInAgain(details?: Pick<Member, 'minAuthTime'>) {
  return new HttpsError('unauthenticated', 'Sign in again', details);
}
