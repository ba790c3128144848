import type { DocumentReference, Precondition } from 'firebase-admin/firestore';
import { createAssigner } from '../../../domain/leads/assignment';
import type { Member } from '../../../domain/model/member';
import type { AssignmentRule } from '../../../domain/model/workspace';
import type { WorkspaceData } from '../core/workspaceData';

interface Writer {
  update(
    rule: DocumentReference<AssignmentRule>,
    fields: { roundRobinIndex: number },
    precondition: Precondition,
  ): unknown;
}

/** The workspace's assignment rules, ready to deal out leads. */
export async function loadRotation(data: WorkspaceData, members: readonly Member[]) {
  const rules = (await data.rules.get()).docs;
  const { nextOwner, turns } = createAssigner(
    rules.map(rule => rule.data()),
    members,
  );
  return {
    nextOwner,
    /** Adds the turns taken to a commit, which then fails if someone else took one first. */
    saveTurns(writer: Writer) {
      for (const rule of rules) {
        const roundRobinIndex = turns.get(rule.id);
        if (roundRobinIndex === undefined) continue;
        writer.update(rule.ref, { roundRobinIndex }, { lastUpdateTime: rule.updateTime });
      }
    },
  };
}
