import { FALLBACK_SOURCE } from '../leadFields/schema';
import { LANGUAGES } from '../model/member';
import { fieldsInUse, type Workspace } from '../model/workspace';
import { readEmails } from '../readers/email';
import { readPhones } from '../readers/phone';
import { readStatus } from '../readers/standing';
import { looseKey, sameText } from '../readers/text';
import type { ImportChoices } from './choices';
import {
  EXPORTED_FIELDS,
  FILE_FIELDS,
  FILE_LABELS,
  type Destination,
  type FileField,
  type Mapping,
} from './fields';
import { FreeColumns, type CellTest } from './FreeColumns';
import { isOurRejectedRows, type Meaning } from './headings';
import { findOwner } from './suggestMeaning';
import { holdsEmail, holdsPhone, type Table } from './table';

const LOOKS_LIKE_A_NAME = /^(?!(?:true|false|yes|no)$)[^\d@]+$/i;
const LOOKS_LIKE_A_COUNTRY_CODE = /^\s*\+[1-9]\d{0,2}\s*$/;

const hasPhone = (text: string) => readPhones(text).values.length > 0;
const hasEmail = (text: string) => readEmails(text).values.length > 0;

/** The choices of a member who changes nothing. */
export function suggestChoices(table: Table, destination: Destination): ImportChoices {
  return {
    mapping: suggestMapping(table, destination),
    words: [],
    dateOrders: {},
    fallbackSource: FALLBACK_SOURCE,
    ownerId: null,
    areClients: false,
    onMatch: 'skip',
  };
}

/** The columns that we added to a file of rejected rows, which say nothing of its leads. */
export function suggestLeftOut({ headings }: Table): number[] {
  return isOurRejectedRows(headings) ? [0, 1] : [];
}

/** Which columns feed which fields, judged by their headings and then by what they hold. */
function suggestMapping(table: Table, { workspace, owners }: Destination): Mapping {
  const columns = new FreeColumns(table);
  columns.take(suggestLeftOut(table));
  const mapping: Mapping = {
    ...takeCustomColumns(columns, table, workspace),
    ...takeContactColumns(columns),
  };

  const mustHold: Partial<Record<FileField, CellTest>> = {
    status: readStatus,
    owner: text => owners.length > 1 || findOwner(text, owners),
  };
  for (const field of FILE_FIELDS) {
    if (field in mapping || field === 'name' || field === 'notes') continue;
    const test = mustHold[field];
    const named = columns.meaning(field).filter(column => !test || columns.share(column, test) > 0);
    mapping[field] = columns.take(named.slice(0, 1));
  }

  function otherwise(field: FileField, find: () => number[]) {
    if (!mapping[field]?.length) mapping[field] = columns.take(find());
  }
  otherwise('status', () => columns.meaning('stage').slice(0, 1));
  otherwise('phone', () => columns.mostlyHolding(holdsPhone));
  otherwise('email', () => columns.mostlyHolding(holdsEmail));
  otherwise('countryCode', () =>
    columns.mostlyHolding(text => LOOKS_LIKE_A_COUNTRY_CODE.test(text)),
  );
  otherwise('name', () => nameColumns(columns));
  otherwise('notes', () => columns.meaning('notes').filter(columns.isFilled));
  otherwise('name', () => mapping.company ?? []);
  otherwise('name', () => columns.mostlyHolding(text => LOOKS_LIKE_A_NAME.test(text)));
  return mapping;
}

/** A custom field called "Budget" comes before our guess at that word, but not before an export's own columns. */
export function takeCustomColumns(columns: FreeColumns, table: Table, workspace: Workspace) {
  const mapping: Mapping = {};
  const ours = EXPORTED_FIELDS.map(field => columnLabelled(field, table));
  for (const { id, label } of fieldsInUse(workspace)) {
    const named = [
      ...columns.headed(heading => heading === label || heading === `custom.${id}`),
      ...columns.headed(heading => looseKey(heading) === looseKey(label)),
    ];
    mapping[`custom.${id}`] = columns.take(
      named.filter(column => !ours.includes(column)).slice(0, 1),
    );
  }
  return mapping;
}

export function takeContactColumns(columns: FreeColumns): Mapping {
  const holding = (meaning: Meaning, test: CellTest) =>
    columns.meaning(meaning).filter(column => columns.share(column, test) > 0);

  function main(meaning: Meaning, test: CellTest) {
    const [named, suited] = [columns.meaning(meaning), holding(meaning, test)];
    if (suited.length === 0) return named.slice(0, 1);
    return named.filter(column => suited.includes(column) || !columns.isFilled(column));
  }

  const phone = columns.take([...main('phone', hasPhone), ...holding('person', holdsPhone)]);
  const secondPhone = columns.take(holding('secondPhone', text => /\d{4}/.test(text)));
  return {
    ...(phone.length > 0 ? { phone, secondPhone } : { phone: secondPhone, secondPhone: [] }),
    email: columns.take([...main('email', hasEmail), ...holding('otherEmail', hasEmail)]),
  };
}

export function nameColumns(columns: FreeColumns): number[] {
  const best = (meaning: Meaning) => columns.meaning(meaning).filter(columns.isFilled).slice(0, 1);
  const [whole, first, last] = [best('name'), best('firstName'), best('lastName')];
  const choices = [
    // Beside a surname and no first name, "Name" is the first name.
    first.length === 0 ? [...whole, ...last] : whole,
    [...first, ...best('middleName'), ...last],
    best('person'),
    columns.meaning('name').slice(0, 1),
  ];
  return choices.find(choice => choice.length > 0) ?? [];
}

function columnLabelled(field: FileField, { headings }: Table): number {
  return headings.findIndex(heading =>
    LANGUAGES.some(language => sameText(heading, FILE_LABELS[language][field])),
  );
}
