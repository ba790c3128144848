import { tidyText } from '../../../domain/readers/text';

const LONGEST_SHOWN = 48;

/** A cell's text, short enough to show on a line or two. */
export function excerpt(text: string): string {
  const characters = [...tidyText(text)];
  return (
    characters.slice(0, LONGEST_SHOWN).join('') + (characters.length > LONGEST_SHOWN ? '…' : '')
  );
}
