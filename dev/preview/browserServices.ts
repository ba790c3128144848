import type { Files, Links, Network, Sharing } from '../../src/services/Services';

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

export const files: Files = {
  pick: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                size: file.size,
                read: async () => new Uint8Array(await file.arrayBuffer()),
              }
            : null,
        );
      };
      input.click();
    }),
};

/** A file is downloaded, and text is copied. */
export const sharing: Sharing = {
  async shareFile({ name, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  shareText: text => navigator.clipboard.writeText(text),
};

const CALL_LENGTH_MS = 600;

/** A web address opens in a new tab. The dialer, mail and WhatsApp are pretended: the member "comes back" at once. */
export const links: Links = {
  async open(url) {
    const isWebPage = url.startsWith('http') && !url.startsWith('https://wa.me/');
    if (isWebPage) open(url, '_blank', 'noopener');
    else setTimeout(() => dispatchEvent(new Event('focus')), CALL_LENGTH_MS);
    console.info(`Opened ${url}`);
  },
  onReturn(listener) {
    addEventListener('focus', listener);
    return () => removeEventListener('focus', listener);
  },
};
