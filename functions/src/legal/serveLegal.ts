import type { Route } from '../core/feature';
import { html, sendPage, visitorLanguage } from '../core/page';
import { en } from './en';
import { hi } from './hi';
import { LEGAL_PAGES, type LegalPage } from './LegalWords';

const OTHER_LANGUAGE = {
  en: html`<a href="?lang=hi" lang="hi">हिन्दी में पढ़ें</a>`,
  hi: html`<a href="?lang=en" lang="en">Read in English</a>`,
};

/** The pages that the app stores and Google's verification link to. With no path, it serves the home page. */
export const serveLegal: Route = async (
  { settings: { operator, publicUrl } },
  request,
  response,
) => {
  const language = visitorLanguage(request);
  const { pages, contact, notFound } = { en, hi }[language](operator);
  const name = LEGAL_PAGES.find(each => each === (request.path.slice(1) || 'home'));
  if (!name) return sendPage(response, { language, status: 404, title: notFound, body: html`` });

  const { title, introduction, sections } = pages[name];
  const otherPages = LEGAL_PAGES.filter(other => other !== name).map(
    other => html`<a href="${publicUrl}/legal/${other}?lang=${language}">${pages[other].title}</a>`,
  );
  const body = html`
    <nav>${OTHER_LANGUAGE[language]} ${otherPages}</nav>
    <p>${introduction}</p>
    ${sections.map(section)}
    <h2>${contact}</h2>
    <p>${operator.name}<br /><a href="mailto:${operator.email}">${operator.email}</a></p>
  `;
  sendPage(response, { language, title, body });
};

function section({ heading, points, areSteps }: LegalPage['sections'][number]) {
  const items = points.map(point => html`<li>${point}</li>`);
  const list = areSteps
    ? html`<ol>
        ${items}
      </ol>`
    : html`<ul>
        ${items}
      </ul>`;
  return html`<h2>${heading}</h2>
    ${list}`;
}
