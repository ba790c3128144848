import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

// The vCard parsers on npm drop or refuse the quoted-printable lines in which Android writes Hindi.

export interface CardLine {
  /** In capitals, such as `TEL`. */
  name: string;
  /** In capitals, such as `;TYPE=CELL;PREF`. */
  parameters: string;
  /** The value's parts, which a name and an address have several of. */
  parts: string[];
  /** An iPhone ties a line to its label with a group, such as `item1`. */
  group: string;
}

const LINE = /^(?:([\w-]+)\.)?([\w-]+)((?:;(?:"[^"]*"|[^":;])*)*):(.*)$/s;
const QUOTED_PRINTABLE = /^[^:]*QUOTED-PRINTABLE/i;
const PART = /;((?:\\.?|[^\\;])*)/gs;
const ESCAPE = /\\([\\;,:nN])/g;

/** The lines of each card in a vCard 2.1, 3.0 or 4.0 file, whose lines end in `\n`. */
export function readCards(text: string): CardLine[][] {
  const cards: CardLine[][] = [];
  for (const line of unfold(text.trim())) {
    const [, group = '', name, parameters = '', value = ''] = LINE.exec(line) ?? [];
    if (name === undefined || /^(?:END|PHOTO|LOGO|SOUND)$/i.test(name)) continue;
    if (name.toUpperCase() === 'BEGIN') {
      cards.push([]);
      continue;
    }
    const decode = QUOTED_PRINTABLE.test(line) ? fromQuotedPrintable : String;
    cards.at(-1)?.push({
      group,
      name: name.toUpperCase(),
      parameters: parameters.toUpperCase(),
      parts: [...`;${value}`.matchAll(PART)].map(([, part = '']) => withoutEscapes(decode(part))),
    });
  }
  return cards;
}

/** A long line goes on after a leading space or, if it is quoted-printable, after a closing `=`. */
function unfold(text: string): string[] {
  const lines: string[][] = [];
  let isQuoted = false;
  let goesOn = false;
  for (const piece of text.split('\n')) {
    const isFolded = !goesOn && /^[ \t]/.test(piece);
    if (!goesOn && !isFolded) {
      // Some apps leave a note's own line breaks as they are.
      if (LINE.test(piece)) lines.push([]);
      else lines.at(-1)?.push('\n');
      isQuoted = QUOTED_PRINTABLE.test(piece);
    }
    goesOn = isQuoted && piece.trimEnd().endsWith('=');
    lines.at(-1)?.push(piece.slice(isFolded ? 1 : 0, goesOn ? piece.lastIndexOf('=') : undefined));
  }
  return lines.map(pieces => pieces.join('').trimEnd());
}

function fromQuotedPrintable(text: string): string {
  return text.replace(/(?:=[\da-f]{2})+/gi, run =>
    utf8toStringLoose(Uint8Array.from(run.slice(1).split('='), hex => parseInt(hex, 16))),
  );
}

function withoutEscapes(text: string): string {
  return text.replace(ESCAPE, (_, mark: string) => (/n/i.test(mark) ? '\n' : mark));
}
