import type { DocumentReference, Precondition } from 'firebase-admin/firestore';
import { longestServingAdmin } from '../../../domain/leads/assignment';
import { byId } from '../../../domain/lists';
import type { Member } from '../../../domain/model/member';
import type { AssignmentRule } from '../../../domain/model/workspace';
import { createAssigner } from '../../../domain/routing/assigner';
import type { RoutedFields } from '../../../domain/routing/conditions';
import { isAtWork } from '../../../domain/team/away';
import type { WorkspaceData } from '../core/workspaceData';
import { readLongestServingAdmin, readMembers } from '../team/members';

interface Writer {
  update(
    rule: DocumentReference<AssignmentRule>,
    fields: { roundRobinIndex: number },
    precondition: Precondition,
  ): unknown;
}

/** The workspace's assignment rules, ready to deal out these leads, or any of them, once each. */
export async function rotationFor(
  data: WorkspaceData,
  leads: readonly RoutedFields[],
  now: number,
) {
  const snapshots = leads.length > 0 ? (await data.rules.get()).docs : [];
  const rules = snapshots.map(rule => rule.data());
  const members = await readNextOwners(data, rules, leads, now);
  const atWork = byId(members.filter(member => isAtWork(member, now)));
  const { assign, turns } = createAssigner(rules, id => atWork.has(id));

  return {
    nextOwner(lead: RoutedFields): Member {
      const assignment = assign(lead);
      return (assignment && atWork.get(assignment.ownerId)) ?? longestServingAdmin(members);
    },
    /** Adds the turns taken to a commit, which then fails if someone else took one first. */
    saveTurns(writer: Writer) {
      for (const rule of snapshots) {
        const roundRobinIndex = turns.get(rule.id);
        if (roundRobinIndex === undefined) continue;
        writer.update(rule.ref, { roundRobinIndex }, { lastUpdateTime: rule.updateTime });
      }
    },
  };
}

/** Reads only the members whose turn it is, and then whoever is next after any who are away. */
async function readNextOwners(
  data: WorkspaceData,
  rules: AssignmentRule[],
  leads: readonly RoutedFields[],
  now: number,
): Promise<Member[]> {
  const owners = new Map<string, Member>();
  const readIds = new Set<string>();
  for (;;) {
    const trial = createAssigner(rules, id => owners.has(id) || !readIds.has(id));
    const ownerIds = new Set(leads.map(lead => trial.assign(lead)?.ownerId));
    const unreadIds = [...ownerIds].filter(id => id !== undefined).filter(id => !readIds.has(id));
    if (unreadIds.length === 0) {
      const admins = ownerIds.has(undefined) ? [await readLongestServingAdmin(data)] : [];
      return [...owners.values(), ...admins];
    }
    for (const member of await readMembers(data, unreadIds)) {
      if (isAtWork(member, now)) owners.set(member.id, member);
    }
    for (const id of unreadIds) readIds.add(id);
  }
}
