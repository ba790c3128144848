import { hintsOf } from '../importing/columnHints';
import type { Mapping } from '../importing/fields';
import { FreeColumns } from '../importing/FreeColumns';
import { createLinesReader } from '../importing/rowNote';
import { createTextsReader } from '../importing/rowTexts';
import { nameColumns, takeContactColumns, takeCustomColumns } from '../importing/suggestMapping';
import type { FieldLine } from '../leadFields/describe';
import { readLeadFields } from '../leadFields/read';
import { fieldsThatAre } from '../leadFields/uses';
import type { Workspace } from '../model/workspace';

/** Not `utm_source` or `channel`, which would pull a lead from under the rules for its source. */
const SOURCE_HEADING = /^(?:lead[_ -]?)?source$/i;

export interface AnswerOptions {
  /** What this sender may set beside an enquiry's usual fields. Nobody may set an owner, stage, status or score. */
  alsoRead: readonly ('source' | 'tags')[];
  fallbackSource: string;
  now: number;
}

/** Reads named answers as an import reads a row. What no field takes whole comes back in `answers`. */
export function readAnswers(
  lines: readonly FieldLine[],
  workspace: Workspace,
  { alsoRead, fallbackSource, now }: AnswerOptions,
) {
  const filled = lines.filter(({ value }) => value.trim() !== '');
  const cells = filled.map(({ value }) => value);
  const table = { headings: filled.map(({ label }) => label), rows: [{ number: 1, cells }] };

  const columns = new FreeColumns(table);
  const mapping: Mapping = {
    ...takeCustomColumns(columns, table, workspace),
    ...takeContactColumns(columns),
    name: columns.take(nameColumns(columns)),
  };
  for (const field of [...fieldsThatAre('enquired'), 'countryCode', ...alsoRead] as const) {
    const named =
      field === 'source'
        ? columns.headed(text => SOURCE_HEADING.test(text))
        : columns.meaning(field);
    mapping[field] ??= columns.take(named.slice(0, 1));
  }
  mapping.notes = columns.meaning('notes');

  const texts = createTextsReader({ ...mapping, notes: [] })(cells);
  const hints = hintsOf(table, { mapping, dateOrders: {} }, workspace, now);
  const { fields, problems, overfull } = readLeadFields(texts, workspace, {
    fallbackSource,
    hints,
  });
  const unused = [...overfull, ...problems.map(({ field }) => field)];
  const linesOf = createLinesReader(table.headings, mapping);
  return {
    fields,
    problems,
    answers: linesOf(cells, unused),
    /** Everything again, as a form would post it: by field, or else under its own name. */
    input: {
      ...Object.fromEntries(linesOf(cells, []).map(line => [line.label, line.value])),
      ...texts,
    },
  };
}
