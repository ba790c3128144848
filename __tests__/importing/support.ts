import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { importLeads } from '../../domain/importing/calls';
import { readTextFile } from '../../domain/importing/readFile';
import { suggestChoices } from '../../domain/importing/suggestMapping';
import { STARTING_STAGES } from '../../domain/model/workspace';
import { readAll } from '../../functions/src/core/records';
import { readWorkspace } from '../../functions/src/core/workspaceData';
import { callAs } from '../support/server';

export const sampleFile = name => readFileSync(`__tests__/fixtures/lead-files/${name}`);
export const clientBook = name => readFileSync(`__tests__/fixtures/client-books/${name}`);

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
  const { table } = readTextFile(Buffer.from(csv));
  const destination = {
    workspace: await readWorkspace(data),
    stages: STARTING_STAGES,
    owners: await readAll(data.members),
  };
  return {
    importId: randomUUID(),
    fileName: 'leads.csv',
    table,
    ...suggestChoices(table, destination),
    ownerId: member.id,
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
