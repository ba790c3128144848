import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { toBase64 } from '@exodus/bytes/base64.js';
import Share from 'react-native-share';
import type { Sharing } from '../Services';

export const sharing: Sharing = {
  async shareFile({ name, mimeType, bytes }) {
    // The share sheet can read only the cache folder.
    const path = `${CachesDirectoryPath}/${name}`;
    await writeFile(path, toBase64(bytes), 'base64');
    await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
  },
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
};
