import { checkTableSize, type Table } from './table';
import { readCards, type CardLine } from './vcard';

const HEADINGS = [
  'Name',
  'Phone',
  'Email',
  'Company',
  'Address',
  'City',
  'Birthday',
  'Tags',
  'Notes',
  'Job title',
  'Other details',
] as const;

/** Lines that serve the phone's own address book, and say nothing more of the person. */
const HOUSEKEEPING =
  /^(?:N|VERSION|PRODID|REV|UID|KIND|X-AB(?:LABEL|ADR|UID|SHOWAS)|X-IMAGE\w+|X-SHARED-PHOTO.*|X-ADDRESSING-GRAMMAR|VND-.*)$/;

const DETAIL_LABELS: Partial<Record<string, string>> = { ADR: 'Address', URL: 'Website' };

/** A .vcf file's contacts as a table, a row to a contact. */
export function readPhonebook(text: string): Table {
  const rows = readCards(text).map((card, at) => {
    const cells = cellsOf(card);
    return { number: at + 1, cells: HEADINGS.map(heading => cells[heading]) };
  });
  const table = { headings: [...HEADINGS], rows };
  checkTableSize(table);
  return table;
}

function cellsOf(card: CardLine[]): Record<(typeof HEADINGS)[number], string> {
  const left = new Set(card.filter(line => !HOUSEKEEPING.test(line.name)));

  function take(name: string, most = Infinity): string[][] {
    const lines = card.filter(line => line.name === name).sort((a, b) => rankOf(b) - rankOf(a));
    return lines.slice(0, most).map(line => {
      if (!hasTypedLabel(line, card)) left.delete(line);
      return line.parts;
    });
  }
  const textOf = (name: string, most?: number) =>
    take(name, most)
      .map(parts => parts.join(';'))
      .join('\n');

  const [[family, given, middle] = []] = take('N', 1);
  const [[box, flat, street, city = '', ...region] = []] = take('ADR', 1);
  const company = joined(take('ORG', 1).flat());
  return {
    Name: textOf('FN', 1).trim() || joined([given, middle, family], ' ') || company,
    Phone: textOf('TEL'),
    Email: textOf('EMAIL'),
    Company: company,
    Address: joined([box, flat, street, ...region]).replace(/\s*\n\s*/g, ', '),
    City: city,
    Birthday: textOf('BDAY', 1).replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'),
    Tags: textOf('CATEGORIES', 1).replace(/\b(?:myContacts|starred)\b/g, ''),
    Notes: textOf('NOTE'),
    'Job title': textOf('TITLE'),
    'Other details': [...left].flatMap(line => detailOf(line, card)).join('\n'),
  };
}

/** The preferred one comes first, and then a mobile. */
function rankOf({ parameters }: CardLine): number {
  return (parameters.includes('PREF') ? 2 : 0) + (/CELL|IPHONE/.test(parameters) ? 1 : 0);
}

function labelOf(group: string, card: CardLine[]): string | undefined {
  return card.find(line => group && line.group === group && line.name === 'X-ABLABEL')?.parts[0];
}

/** Such as "Husband" on a number. An iPhone writes its own labels as `_$!<Other>!$_`. */
function hasTypedLabel({ group }: CardLine, card: CardLine[]): boolean {
  const label = labelOf(group, card) ?? '';
  return label !== '' && !label.startsWith('_$!<');
}

function detailOf({ name, group, parts }: CardLine, card: CardLine[]): string[] {
  const label =
    labelOf(group, card)?.replace(/^_\$!<|>!\$_$/g, '') ??
    DETAIL_LABELS[name] ??
    name.replace(/^X-/, '').toLowerCase();
  return joined(parts) ? [`${label}: ${joined(parts)}`] : [];
}

function joined(parts: (string | undefined)[], separator = ', '): string {
  return parts.filter(part => part?.trim()).join(separator);
}
