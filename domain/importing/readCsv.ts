import Papa from 'papaparse';
import { isKnownHeading } from './headings';
import { IMPORT_LIMITS } from './limits';
import { refuseImport } from './refusals';
import { findTable, TOP_ROWS, type Table } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
/** Excel obeys this line and does not show it, so it has no row number. */
const SEP_LINE = /^"?sep=(.)"?[,;\t ]*\n/i;
/** The apostrophe that an export, ours included, puts before text that could run as a formula. */
const FORMULA_GUARD = /^'(?='*[=+@-])/;

/** The table in a CSV file's text, whose lines end in `\n`. */
export function readCsv(whole: string): Table {
  const text = whole.replace(SEP_LINE, '');
  const delimiter = SEP_LINE.exec(whole)?.[1] ?? likeliestDelimiter(text);

  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const table = findTable(data.map(cells => cells.map(cell => cell.replace(FORMULA_GUARD, ''))));
  // A stray quote swallows the rows after it, so reading on would lose leads unseen.
  if (errors[0]) throw refuseImport('brokenQuotes', { row: (errors[0].row ?? 0) + 1 });
  return table;
}

/** The one that shows the most known headings. Papa's own guess is misled by titles and by commas in cells. */
function likeliestDelimiter(text: string): string {
  const trials = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: TOP_ROWS });
    const split = data.filter(cells => cells.length > 1);
    const known = split.map(
      cells => cells.slice(0, IMPORT_LIMITS.columns).filter(isKnownHeading).length,
    );
    return { delimiter, headings: Math.max(1, ...known), rows: split.length };
  });
  return trials.reduce((best, trial) =>
    (trial.headings - best.headings || trial.rows - best.rows) > 0 ? trial : best,
  ).delimiter;
}
