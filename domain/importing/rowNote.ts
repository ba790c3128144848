import type { FieldLine } from '../leadFields/describe';
import { filledText, tidyText } from '../readers/text';
import { unmappedColumns, type ImportField, type Mapping } from './fields';

const SERIAL_LINE =
  /^(?:s[rl]?\.? ?no\.?|s[rln]\.?|serial(?: no\.?)?|no\.?|#|क्रम(?:ांक)?|क्र\.?): \d+$\n?/gim;

/**
 * Gives what a row says outside its fields, each cell under its heading: its remarks,
 * then the columns of the `unused` fields, then those that feed no field.
 */
export function createLinesReader(headings: readonly string[], mapping: Mapping) {
  const remarks = mapping.notes ?? [];
  const spare = unmappedColumns(headings, mapping);
  const usual = [...remarks, ...spare];

  return (cells: readonly string[], unused: readonly ImportField[]): FieldLine[] => {
    const columns =
      unused.length === 0
        ? usual
        : [...new Set([...remarks, ...unused.flatMap(field => mapping[field] ?? []), ...spare])];
    return columns
      .filter(column => cells[column] && filledText(cells[column]))
      .map(column => ({ label: headings[column] ?? '', value: tidyLines(cells[column] ?? '') }));
  };
}

export function noteOf(lines: readonly FieldLine[]): string {
  return lines.map(({ label, value }) => (label ? `${label}: ${value}` : value)).join('\n');
}

/** A note without its row's serial number, which differs even where a row was typed twice. */
export function gistOf(note: string): string {
  return note.replace(SERIAL_LINE, '').trim();
}

function tidyLines(text: string): string {
  return text.split('\n').map(tidyText).join('\n').trim();
}
