const HALF_AN_EMOJI = /[\ud800-\udbff]$/;

/** A text in parts of at most `maxLength`, each cut after a line or a word where one is near. */
export function partsOf(text: string, maxLength: number): string[] {
  const parts: string[] = [];
  let start = 0;
  while (text.length - start > maxLength) {
    const most = text.slice(start, start + maxLength).replace(HALF_AN_EMOJI, '');
    const gap = ['\n', ' '].map(mark => most.lastIndexOf(mark)).find(at => at > maxLength / 2);
    parts.push(most.slice(0, gap));
    start += gap === undefined ? most.length : gap + 1;
  }
  return start < text.length ? [...parts, text.slice(start)] : parts;
}
