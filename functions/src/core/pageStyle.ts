/** The app's look for plain elements, and the classes `muted`, `notice`, `error` and `unseen`. */
export const PAGE_STYLE = `
:root {
  --page: #F4F0E8; --card: #FFFFFF; --inset: #F7F3EC; --text: #211B12; --muted: #62605C;
  --hairline: rgba(33,27,18,0.09); --fieldBorder: #8C8B86; --accent: #85552C; --danger: #A33D26;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #131009; --card: #1D1811; --inset: #241E15; --text: #F4EEE2; --muted: #9C988E;
    --hairline: rgba(255,255,255,0.09); --fieldBorder: #6F685E; --accent: #E0B057; --danger: #E27A65;
  }
}
* { box-sizing: border-box; }
body {
  display: flex; min-height: 100vh; margin: 0; padding: 16px;
  background: var(--page); color: var(--text);
  font: 1rem/1.55 system-ui, sans-serif; overflow-wrap: anywhere;
}
main {
  width: 100%; max-width: 34rem; margin: auto; padding: 26px 20px 20px; border-radius: 16px;
  border: 1px solid var(--hairline);
  background: linear-gradient(90deg, #8C5A2E, #D9A441) top / 100% 5px no-repeat var(--card);
}
h1 { margin: 0; font-size: 1.5rem; line-height: 1.4; font-weight: 800; }
h2 { margin: 24px 0 0; font-size: 1.125rem; }
p, ul, ol { margin: 8px 0 0; }
ul, ol { padding-left: 22px; }
li + li { margin-top: 6px; }
a { color: var(--accent); font-weight: 600; }
nav { display: flex; flex-wrap: wrap; column-gap: 20px; }
nav a { padding: 10px 0; }
label { display: block; margin: 16px 0 4px; font-size: 0.875rem; font-weight: 700; }
input, select, textarea, button {
  display: block; width: 100%; min-height: 46px; padding: 10px 14px; border-radius: 13px; font: inherit;
}
input, select, textarea { border: 1px solid var(--fieldBorder); background: var(--card); color: inherit; }
textarea { resize: vertical; }
[aria-invalid='true'] { border: 2px solid var(--danger); }
button {
  margin-top: 16px; border: 0; color: #FFFFFF; font-weight: 700; cursor: pointer;
  background: linear-gradient(135deg, #8C5A2E, #9E6C33);
}
button:active { opacity: 0.8; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
.muted { color: var(--muted); font-size: 0.875rem; font-weight: 400; }
.notice { margin-top: 16px; padding: 12px 14px; border-radius: 13px; background: var(--inset); font-size: 0.875rem; }
.error { color: var(--danger); font-size: 0.875rem; font-weight: 600; }
.unseen { position: absolute; left: -100vw; width: 1px; height: 1px; overflow: hidden; }
`;
