import { html, type Html } from '../../../functions/src/core/page';

export function plainPage(title: string, body: Html): string {
  return html`<!doctype html>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <title>${title}</title>
    <style>
      body {
        font-family: system-ui;
        max-width: 44rem;
        margin: 2rem auto;
        padding: 0 1rem;
        overflow-wrap: anywhere;
      }
      form,
      label {
        display: block;
        margin: 0.75rem 0;
      }
      pre {
        white-space: pre-wrap;
      }
      td {
        padding-right: 1rem;
        white-space: nowrap;
      }
    </style>
    <h1>${title}</h1>
    ${body}`.markup;
}
