import escapeHtml from 'escape-html';

const MOST_SHOWN = 50;

/** A page of what the server sent, newest first. */
export function outboxPage(sections: Record<string, { heading: string; text: string }[]>): string {
  const body = Object.entries(sections).map(([title, items]) => {
    const shown = items.slice(-MOST_SHOWN).reverse();
    const entries = shown.map(
      ({ heading, text }) => `<h3>${escapeHtml(heading)}</h3><pre>${escapeHtml(text)}</pre>`,
    );
    return `<h2>${title}</h2>${entries.join('') || '<p>None yet.</p>'}`;
  });
  return `<!doctype html><meta charset="utf-8"><title>DealDori outbox</title>
<style>body{font-family:system-ui;max-width:44rem;margin:2rem auto;padding:0 1rem}pre{white-space:pre-wrap}</style>
<h1>What the server sent</h1>${body.join('')}`;
}
