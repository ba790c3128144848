import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';

/** Any type is offered, because chat and mail apps label files unreliably. Null if the member picks none. */
export async function pickAnyFile() {
  try {
    const [picked] = await pick();
    return picked;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

/** Copies another app's file into the cache, and gives the copy's path. The caller removes it. */
export async function copyToCache(uri: string): Promise<string> {
  // The copy gets a plain name because fs does not decode percent signs in a path.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  return copy.localUri.replace('file://', '');
}
