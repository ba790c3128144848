import { readFileSync } from 'node:fs';
import { urls } from '../ports';
import { PROJECT_ID } from '../project';

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: { fieldPath: string; order?: string; arrayConfig?: string }[];
}

interface DeclaredIndexes {
  indexes: Index[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: { queryScope: string; order?: string; arrayConfig?: string }[];
  }[];
}

/** The emulator runs any query. This says whether production could have run those that it was sent. */
export async function checkIndexes(): Promise<boolean> {
  const declared = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
  const missing = missingIndexes(await readNeededIndexes(), declared);
  for (const index of missing)
    console.error(
      `firestore.indexes.json lacks an index that a query needs: ${JSON.stringify(index)}`,
    );
  return missing.length === 0;
}

async function readNeededIndexes(): Promise<Index[]> {
  const database = `projects/${PROJECT_ID}/databases/(default)`;
  const response = await fetch(
    `${urls.firestore}/emulator/v1/projects/${PROJECT_ID}:indexUsage?database=${database}`,
  );
  if (!response.ok)
    throw new Error(`The emulator did not report its index usage (${response.status})`);
  const { reports = [] }: { reports?: { index: Index & { name: string } }[] } =
    await response.json();
  return reports.map(({ index }) => ({
    collectionGroup: index.name.replace(/.*collectionGroups\/(\w+).*/, '$1'),
    queryScope: index.queryScope,
    fields: index.fields.filter(field => field.fieldPath !== '__name__'),
  }));
}

/** An index on one field, across workspaces, is declared as a field override. */
export function missingIndexes(
  needed: Index[],
  { indexes, fieldOverrides }: DeclaredIndexes,
): Index[] {
  const onOneField = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: modes }) =>
    modes.map(({ queryScope, ...mode }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...mode }],
    })),
  );
  const declared = new Set([...indexes, ...onOneField].map(signatureOf));
  return needed.filter(index => !declared.has(signatureOf(index)));
}

function signatureOf({ collectionGroup, queryScope, fields }: Index): string {
  return [
    collectionGroup,
    queryScope,
    ...fields.map(field => `${field.fieldPath} ${field.order ?? field.arrayConfig}`),
  ].join();
}
