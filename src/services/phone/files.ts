import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { Linking, Platform } from 'react-native';
import { checkFileSize } from '../../../domain/importing/limits';
import { reportError } from '../../utils/reportError';
import { Relay } from '../Relay';
import type { Files } from '../Services';
import { copyToCache, pickAnyFile } from './picker';

/** On Android, a `file:` address from another app could name one of this app's own files. */
const FILE_SCHEME = Platform.OS === 'android' ? 'content:' : 'file:';

const opened = new Relay<string>();
const reportedUrls = new Set<string>();

function reportIfFile(url: string) {
  if (!url.startsWith(FILE_SCHEME)) return;
  reportedUrls.add(url);
  opened.report(url);
}

Linking.addEventListener('url', ({ url }) => reportIfFile(url));

export const files: Files = {
  async pick() {
    const picked = await pickAnyFile();
    if (!picked) return null;
    return { name: picked.name ?? '', size: picked.size ?? 0, read: () => read(picked.uri) };
  },

  onOpened(listener) {
    // React Native gives the address that started the app each time it is asked.
    Linking.getInitialURL().then(url => {
      if (url && !reportedUrls.has(url)) reportIfFile(url);
    }, reportError);
    return opened.listen(listener);
  },

  at(address) {
    // Android's addresses do not end in the file's name, so MainActivity adds a fragment that does.
    const name = decodeURIComponent(address.slice(address.lastIndexOf('/') + 1));
    return { name, size: 0, read: () => read(address.replace(/#.*/, '')) };
  },
};

async function read(uri: string): Promise<Uint8Array> {
  const path = await copyToCache(uri);
  try {
    // Some apps do not tell a file's size.
    checkFileSize((await stat(path)).size);
    return fromBase64(await readFile(path, 'base64'));
  } finally {
    await unlink(path);
  }
}
