import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { Linking } from 'react-native';
import { checkFileSize } from '../../../domain/importing/limits';
import { reportError } from '../../utils/reportError';
import { Relay } from '../Relay';
import type { Files } from '../Services';
import { copyToCache, pickAnyFile } from './picker';

const FILE_ADDRESS = /^(content|file):/;

const opened = new Relay<string>();
/** React Native gives the address that started the app each time it is asked. */
let launchUrl: string | null | undefined;

function reportIfFile(url?: string | null) {
  if (url && FILE_ADDRESS.test(url)) opened.report(url);
}

Linking.addEventListener('url', ({ url }) => reportIfFile(url));

export const files: Files = {
  async pick() {
    const picked = await pickAnyFile();
    if (!picked) return null;
    return { name: picked.name ?? '', size: picked.size ?? 0, read: () => read(picked.uri) };
  },

  onOpened(listener) {
    Linking.getInitialURL().then(url => {
      if (url !== launchUrl) reportIfFile(url);
      launchUrl = url;
    }, reportError);
    return opened.listen(listener);
  },

  at(address) {
    // Android's addresses do not hold the file's name, so MainActivity adds it as the fragment.
    const [uri = '', name = uri.slice(uri.lastIndexOf('/') + 1)] = address.split('#');
    return { name: decodeURIComponent(name), size: 0, read: () => read(uri) };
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
