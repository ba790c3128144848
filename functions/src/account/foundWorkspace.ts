import type { z } from 'zod';
import type { createWorkspace } from '../../../domain/account/calls';
import { refuseAuth } from '../../../domain/account/credentials';
import { newMember } from '../../../domain/model/member';
import { WORKSPACE_DEFAULTS } from '../../../domain/model/workspace';
import { refuse } from '../../../domain/refusal';
import type { SignedInUser } from '../core/handlers';
import { knownTimeZone } from '../core/timeZones';
import { usersIn, workspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { readMembership } from './membership';
import { findProof } from './proofs';
import { startingSetup } from './trades/startingSetup';

export async function foundWorkspace(
  services: Services,
  user: SignedInUser,
  input: z.output<typeof createWorkspace.input>,
) {
  const { db, clock } = services;
  const { uid, email } = user;
  if (!email) throw refuse('notAllowed');
  const minAuthTime = (await findProof(services, user))?.minAuthTime ?? 0;
  if (user.auth_time < minAuthTime) throw refuseAuth('staleSignIn');
  const { name, currency, displayName, language } = input;
  const timeZone = knownTimeZone(input.timeZone);
  const { stages, ...lists } = startingSetup(input.trade, language);

  return db.runTransaction(async transaction => {
    const current = await readMembership(db, transaction, uid);
    if (current) return { workspaceId: current.data.id };

    const now = clock();
    const data = workspaceData(db, db.collection('workspaces').doc().id);
    transaction.set(usersIn(db).doc(uid), { id: uid, workspaceId: data.id });
    transaction.create(data.workspace, {
      ...WORKSPACE_DEFAULTS,
      id: data.id,
      name,
      currency,
      timeZone,
      ...lists,
      createdAt: now,
    });
    const founder = newMember({
      id: uid,
      displayName,
      email,
      role: 'admin',
      managerId: null,
      timeZone,
      language,
      joinedAt: now,
    });
    transaction.create(data.members.doc(uid), { ...founder, minAuthTime });
    for (const stage of stages) transaction.create(data.stages.doc(stage.id), stage);
    return { workspaceId: data.id };
  });
}
