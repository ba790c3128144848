import { appendFile, CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { toBase64 } from '@exodus/bytes/base64.js';
import Share from 'react-native-share';
import type { Sharing } from '../Services';

const PIECE_BYTES = 512 * 1024;

export const sharing: Sharing = {
  async shareFile({ name, mimeType, bytes }) {
    // The share sheet can read only the cache folder.
    const path = `${CachesDirectoryPath}/${name}`;
    await writeInPieces(path, bytes);
    await Share.open({ url: encodeURI(`file://${path}`), type: mimeType, failOnCancel: false });
  },
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
};

/** fs takes bytes as base64 text, which for a whole large file would need several times its size in memory. */
async function writeInPieces(path: string, bytes: Uint8Array) {
  await writeFile(path, '');
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    await appendFile(path, toBase64(bytes.subarray(start, start + PIECE_BYTES)), 'base64');
  }
}
