import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { importLeads } from '../../domain/importing/calls';
import { readCsv } from '../../domain/importing/readCsv';
import { suggestMapping } from '../../domain/importing/suggestMapping';
import { STARTING_STAGES } from '../../domain/model/workspace';
import { readAll } from '../../functions/src/core/records';
import { readWorkspace } from '../../functions/src/core/workspaceData';
import { callAs } from '../support/server';

export const sampleFile = name => readFileSync(`__tests__/fixtures/lead-files/${name}`);

/** A file of so many different people from Pune. */
export function peopleCsv(count, first = 0) {
  const lines = Array.from(
    { length: count },
    (_, at) => `Lead ${first + at},${9876500000 + first + at},Pune`,
  );
  return ['Name,Phone,City', ...lines].join('\n');
}

/** What a phone sends for this file if its member keeps the suggested mapping. */
export async function requestFor({ data }, member, csv, choices = {}) {
  const table = readCsv(Buffer.from(csv));
  const destination = {
    workspace: await readWorkspace(data),
    stages: STARTING_STAGES,
    owners: await readAll(data.members),
  };
  return {
    importId: randomUUID(),
    fileName: 'leads.csv',
    table,
    mapping: suggestMapping(table, destination),
    fallbackSource: 'Other',
    ownerId: member.id,
    updatesExisting: false,
    ...choices,
  };
}

export async function importCsv(workspace, member, csv, choices) {
  const request = await requestFor(workspace, member, csv, choices);
  return { ...(await callAs(member, importLeads, request)), request, importId: request.importId };
}

/** The workspace's live leads, by name. */
export async function leadsIn({ data }) {
  const leads = await readAll(data.leads);
  return leads.filter(lead => lead.deletedAt === null).sort((a, b) => a.name.localeCompare(b.name));
}
