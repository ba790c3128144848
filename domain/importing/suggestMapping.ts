import { LANGUAGES } from '../model/member';
import { fieldsInUse } from '../model/workspace';
import { readStatus } from '../readers/standing';
import { sameText, tidyText } from '../readers/text';
import { FILE_FIELDS, FILE_LABELS, type Destination, type FileField, type Mapping } from './fields';
import { FreeColumns, type CellTest } from './FreeColumns';
import type { Meaning } from './headings';
import { findOwner, findStage } from './lookups';
import { holdsEmail, holdsPhone, type Table } from './table';

const LOOKS_LIKE_A_NAME = /^[^\d@]+$/;

/** Columns that are worth keeping as a note when no field can take them. */
const NOTED: Meaning[] = ['notes', 'otherPhone', 'otherEmail', 'stage'];

/** Which columns feed which fields, judged by their headings and then by what they hold. */
export function suggestMapping(table: Table, { workspace, stages, owners }: Destination): Mapping {
  const columns = new FreeColumns(table);
  const mapping: Mapping = {};

  // A custom field called "Budget" comes before our guess at that word, but not before an export's own columns.
  const ours = FILE_FIELDS.filter(field => field !== 'notes').map(field =>
    columnLabelled(field, table),
  );
  for (const { id, label } of fieldsInUse(workspace)) {
    const named = columns.headed(heading =>
      sameText(heading.replace(/_/g, ' '), tidyText(label).replace(/_/g, ' ')),
    );
    mapping[`custom.${id}`] = columns.take(
      named.filter(column => !ours.includes(column)).slice(0, 1),
    );
  }

  mapping.phone = columns.take(contactColumns(columns, 'phone', 'otherPhone', holdsPhone));
  mapping.email = columns.take(contactColumns(columns, 'email', 'otherEmail', holdsEmail));

  const mustHold: Partial<Record<FileField, CellTest>> = {
    status: readStatus,
    stage: text => findStage(text, stages),
    owner: text => findOwner(text, owners),
  };
  for (const field of FILE_FIELDS) {
    if (field in mapping || field === 'name' || field === 'notes') continue;
    const test = mustHold[field];
    const suited = columns
      .meaning(field)
      .filter(column => !test || columns.share(column, test) > 0);
    mapping[field] = columns.take(suited.slice(0, 1));
  }

  if (mapping.phone.length === 0) mapping.phone = columns.take(columns.mostlyHolding(holdsPhone));
  if (mapping.email.length === 0) mapping.email = columns.take(columns.mostlyHolding(holdsEmail));
  mapping.name = columns.take(nameColumns(columns));
  mapping.notes = NOTED.flatMap(meaning =>
    columns.take(columns.meaning(meaning).filter(columns.isFilled)),
  );
  return mapping;
}

function columnLabelled(field: FileField, { headings }: Table): number {
  return headings.findIndex(heading =>
    LANGUAGES.some(language => sameText(heading, FILE_LABELS[language][field])),
  );
}

/** The main columns, then any spare one that has a contact for a row where those have none. */
function contactColumns(
  columns: FreeColumns,
  main: Meaning,
  spare: Meaning,
  holds: CellTest,
): number[] {
  const suits = (column: number) => columns.share(column, holds) > 0;
  const named = columns.meaning(main);
  const chosen = named.some(suits)
    ? named.filter(column => suits(column) || !columns.isFilled(column))
    : named.slice(0, 1);
  const spares = columns.meaning(spare).filter(suits);
  return [...chosen, ...spares.filter(column => columns.fillsGapIn(chosen, column))];
}

function nameColumns(columns: FreeColumns): number[] {
  const best = (meaning: Meaning) => columns.meaning(meaning).filter(columns.isFilled).slice(0, 1);
  const [whole, first, last] = [best('name'), best('firstName'), best('lastName')];
  const choices = [
    // Beside a surname and no first name, "Name" is the first name.
    first.length === 0 ? [...whole, ...last] : whole,
    [...first, ...best('middleName'), ...last],
    best('person'),
    columns.meaning('name').slice(0, 1),
  ];
  return (
    choices.find(choice => choice.length > 0) ??
    columns.mostlyHolding(text => LOOKS_LIKE_A_NAME.test(text))
  );
}
