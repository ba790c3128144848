import { oversees } from '../../../domain/access';
import type { Contact } from '../../../domain/leadFields/addresses';
import type { Lead } from '../../../domain/model/lead';
import type { DuplicateMatch } from '../../../domain/ops/calls';
import type { Caller } from '../core/handlers';
import { readOne } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import { findMatches } from '../intake/findMatches';
import type { Services } from '../services';

const MOST_LISTED = 20;

export async function listDuplicates(
  _: Services,
  { data, member }: Caller,
  input: Contact & { leadId: string },
): Promise<DuplicateMatch[]> {
  const matches = (await findMatches(data, [input])).filter(lead => lead.id !== input.leadId);
  return Promise.all(
    matches.slice(0, MOST_LISTED).map(async lead => ({
      ownerName: await ownerNameOf(data, lead),
      lead: oversees(member, lead.ownerId) ? lead : null,
    })),
  );
}

export async function ownerNameOf(data: WorkspaceData, lead: Lead): Promise<string> {
  return (await readOne(data.members.doc(lead.ownerId)))?.displayName ?? '';
}
