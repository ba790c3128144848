import { MINUTE } from '../../domain/time';
import type { Background, Files, Links, Network, Sharing } from '../../src/services/Services';

export const network: Network = {
  watch(listener) {
    const report = () => listener(navigator.onLine);
    const watching = new AbortController();
    addEventListener('online', report, { signal: watching.signal });
    addEventListener('offline', report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
};

/** A tab that is out of sight stands for the phone in a pocket. */
export const background: Background = {
  isInFront: () => !document.hidden,
  runRegularly(task) {
    setInterval(() => task(AbortSignal.timeout(MINUTE / 2)), 15 * MINUTE);
  },
};

function pickFile(): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.oncancel = () => resolve(null);
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
}

const bytesOf = async (source: Blob | Response) => new Uint8Array(await source.arrayBuffer());

/** A file dropped on the page stands for one that another app opens with DealDori. */
export const files: Files = {
  async pick() {
    const file = await pickFile();
    return file && { name: file.name, size: file.size, read: () => bytesOf(file) };
  },
  onOpened(listener) {
    function onDrop(event: DragEvent) {
      event.preventDefault();
      const file = event.dataTransfer?.files[0];
      if (file) listener(`${URL.createObjectURL(file)}#${encodeURIComponent(file.name)}`);
    }
    const watching = new AbortController();
    addEventListener('dragover', event => event.preventDefault(), { signal: watching.signal });
    addEventListener('drop', onDrop, { signal: watching.signal });
    return () => watching.abort();
  },
  at: uri => ({
    name: decodeURIComponent(new URL(uri).hash.slice(1)),
    size: 0,
    read: () => fetch(uri).then(bytesOf),
  }),
};

function download(name: string, content: Blob) {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/** A file is downloaded, and text is copied. */
export const sharing: Sharing = {
  async shareFile({ name, mimeType, bytes }) {
    download(name, new Blob([bytes.slice()], { type: mimeType }));
  },
  shareText: text => navigator.clipboard.writeText(text),
  async sharePickedFile() {
    const file = await pickFile();
    if (!file) return null;
    download(file.name, file);
    return file.name;
  },
  // A download leaves no copy with the app.
  removeCopies: () => Promise.resolve(),
};

const CALL_LENGTH_MS = 600;

/** A web address opens in a new tab. The dialer, mail and WhatsApp are pretended: the member "comes back" at once. */
export const links: Links = {
  async open(url) {
    const isWebPage = url.startsWith('http') && !url.startsWith('https://wa.me/');
    if (isWebPage) open(url, '_blank', 'noopener');
    else setTimeout(() => dispatchEvent(new Event('focus')), CALL_LENGTH_MS);
    console.info(`Opened ${url}`);
    return true;
  },
  onReturn(listener) {
    addEventListener('focus', listener);
    return () => removeEventListener('focus', listener);
  },
};
