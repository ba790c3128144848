import type { z } from 'zod';
import type { createWorkspace } from '../../../domain/account/calls';
import { FALLBACK_SOURCE } from '../../../domain/model/lead';
import { newMember } from '../../../domain/model/member';
import { STARTING_STAGES } from '../../../domain/model/workspace';
import { refuse } from '../../../domain/refusal';
import type { SignedInUser } from '../core/handlers';
import { knownTimeZone } from '../core/timeZones';
import { usersIn, workspaceData } from '../core/workspaceData';
import type { Services } from '../services';

const STARTING_SOURCES = [
  'Referral',
  'Website',
  'Facebook',
  'Instagram',
  'WhatsApp',
  'Walk-in',
  'Cold call',
  FALLBACK_SOURCE,
];

export async function foundWorkspace(
  { db, clock }: Services,
  { uid, email }: SignedInUser,
  input: z.output<typeof createWorkspace.input>,
) {
  if (!email) throw refuse('notAllowed');
  const { name, currency, displayName, language } = input;
  const timeZone = knownTimeZone(input.timeZone);
  const user = usersIn(db).doc(uid);

  return db.runTransaction(async transaction => {
    const currentId = (await transaction.get(user)).data()?.workspaceId;
    if (currentId) {
      const current = await transaction.get(workspaceData(db, currentId).members.doc(uid));
      if (current.data()?.active) return { workspaceId: currentId };
    }

    const now = clock();
    const data = workspaceData(db, db.collection('workspaces').doc().id);
    transaction.set(user, { id: uid, workspaceId: data.id });
    transaction.create(data.workspace, {
      id: data.id,
      name,
      currency,
      timeZone,
      sources: STARTING_SOURCES,
      customFields: [],
      quickMessages: [],
      createdAt: now,
    });
    transaction.create(
      data.members.doc(uid),
      newMember({
        id: uid,
        displayName,
        email,
        role: 'admin',
        managerId: null,
        timeZone,
        language,
        joinedAt: now,
      }),
    );
    for (const stage of STARTING_STAGES) transaction.create(data.stages.doc(stage.id), stage);
    return { workspaceId: data.id };
  });
}
