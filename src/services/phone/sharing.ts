import {
  appendFile,
  CachesDirectoryPath,
  mkdir,
  moveFile,
  readDir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { toBase64 } from '@exodus/bytes/base64.js';
import Share from 'react-native-share';
import { newId } from '../../utils/newId';
import type { Sharing } from '../Services';
import { copyToCache, pickAnyFile } from './picker';

/** The share sheet can read only the cache. The chosen app reads later, so a copy cannot go at once. */
const COPIES = 'shared';
/** Release 1.0 wrote its exports beside that folder. */
const EARLIER_EXPORT = /\.(csv|xlsx)$/;
const PIECE_BYTES = 512 * 1024;

export const sharing: Sharing = {
  async shareFile({ name, mimeType, bytes }) {
    await shareCopy(name, mimeType, path => writeInPieces(path, bytes));
  },

  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },

  async sharePickedFile() {
    const picked = await pickAnyFile();
    if (!picked) return null;
    const name = picked.name ?? 'file';
    const copy = await copyToCache(picked.uri);
    const isSent = await shareCopy(name, picked.type ?? undefined, path => moveFile(copy, path));
    return isSent ? name : null;
  },

  async removeCopies() {
    for (const { name, path } of await readDir(CachesDirectoryPath)) {
      if (name === COPIES || EARLIER_EXPORT.test(name)) await unlink(path);
    }
  },
};

/** Resolves with whether the member chose an app. */
async function shareCopy(
  name: string,
  type: string | undefined,
  writeTo: (path: string) => Promise<void>,
): Promise<boolean> {
  const folder = `${CachesDirectoryPath}/${COPIES}/${newId()}`;
  const fileName = name.replaceAll('/', '-');
  await mkdir(folder);
  await writeTo(`${folder}/${fileName}`);
  const url = `file://${encodeURI(folder)}/${encodeURIComponent(fileName)}`;
  return (await Share.open({ url, type, failOnCancel: false })).success;
}

/** fs takes bytes as base64 text, which for a whole large file would need several times its size in memory. */
async function writeInPieces(path: string, bytes: Uint8Array) {
  await writeFile(path, '');
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    await appendFile(path, toBase64(bytes.subarray(start, start + PIECE_BYTES)), 'base64');
  }
}
