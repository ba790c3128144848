import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { checkFileSize } from '../../../domain/importing/limits';
import type { Files } from '../Services';

export const files: Files = {
  async pick() {
    try {
      // Any type is offered, because chat and mail apps label spreadsheets unreliably.
      const [picked] = await pick();
      return {
        name: picked.name ?? '',
        size: picked.size ?? 0,
        read: () => readPicked(picked.uri),
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};

async function readPicked(uri: string): Promise<Uint8Array> {
  // The copy gets a plain name because fs does not decode percent signs in a path.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  try {
    // Some apps do not tell the picker a file's size.
    checkFileSize((await stat(copy.localUri)).size);
    return fromBase64(await readFile(copy.localUri, 'base64'));
  } finally {
    await unlink(copy.localUri);
  }
}
