import { FieldPath, Timestamp, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { oversees } from '../../../domain/access';
import { EVERYONE } from '../../../domain/leads/carrying';
import type { Lead } from '../../../domain/model/lead';
import type { LeadPage, readLeads } from '../../../domain/ops/calls';
import { refuse } from '../../../domain/refusal';
import type { Caller } from '../core/handlers';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';

type PageRequest = z.output<typeof readLeads.input>;

/** Serves exactly the queries that firestore.rules would let this member's phone run. */
export async function serveLeadPage(
  _: Services,
  { data, member }: Caller,
  request: PageRequest,
): Promise<LeadPage> {
  const { workspaceId, owner, size } = request;
  if (workspaceId !== data.id) throw refuse('notMember');
  const isAllowed = owner === EVERYONE ? member.role === 'admin' : oversees(member, owner);
  if (!isAllowed) throw refuse('notAllowed');

  // As a stream, since a page of snapshots takes many times the memory of its leads.
  const snapshots = queryFor(data, request).stream() as AsyncIterable<unknown>;
  const leads: Lead[] = [];
  let last: QueryDocumentSnapshot<Lead> | undefined;
  for await (last of snapshots as AsyncIterable<QueryDocumentSnapshot<Lead>>)
    leads.push(last.data());

  const json = JSON.stringify(leads);
  if (!last || leads.length < size) return { json, next: null };
  const { seconds, nanoseconds }: Timestamp = last.get('updatedAt');
  return { json, next: { seconds, nanoseconds, leadId: last.id } };
}

function queryFor(data: WorkspaceData, { owner, span, after, size }: PageRequest) {
  let page = data.leads.orderBy('updatedAt', 'desc').orderBy(FieldPath.documentId(), 'desc');
  if (owner !== EVERYONE) page = page.where('ownerId', '==', owner);
  if (span) {
    page = page
      .where('updatedAt', '>=', new Date(span.from))
      .where('updatedAt', '<', new Date(span.until));
  }
  if (after) page = page.startAfter(new Timestamp(after.seconds, after.nanoseconds), after.leadId);
  return page.limit(size);
}
