import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export function findChromium() {
  const onPath = (process.env.PATH ?? '').split(delimiter).map(folder => join(folder, 'chromium'));
  const found = process.env.CHROMIUM ?? onPath.find(existsSync);
  if (!found)
    throw new Error(
      'Chromium is not installed. Put `chromium` on PATH, or set CHROMIUM to its path.',
    );
  return found;
}
