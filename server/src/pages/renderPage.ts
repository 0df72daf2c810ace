import {LANGUAGES, type Language} from '@gate-finder/common/api';
import escapeHtml from 'escape-html';
import {PAGE_TEXTS, type PageName, type PageText} from './pageText';

const LANGUAGE_NAMES: Record<Language, string> = {
  ar: 'العربية',
  en: 'English',
  ur: 'اردو',
  id: 'Bahasa Indonesia',
  tr: 'Türkçe',
};

const STYLE_SHEET = `
  :root { color-scheme: dark; }
  body { margin: 0; background: #03130D; color: #FFF; font: 1.125rem/1.7 system-ui, sans-serif; overflow-wrap: anywhere; }
  body:lang(ur) { line-height: 2.2; }
  header, main { padding: 24px max(16px, 50% - 21rem); }
  header { background: #064E3B; }
  header p, h2 { color: #A7F3D0; }
  h1, h2, p { margin: 0; }
  h1 { font-size: 2rem; }
  h2 { font-size: 1.25rem; }
  nav { display: flex; flex-wrap: wrap; column-gap: 24px; }
  a { display: inline-block; padding-block: 9px; color: #FCD34D; }
  a[aria-current="true"] { color: #FFF; text-decoration: none; }
  section { margin-bottom: 16px; padding: 16px; background: #0A261C; border: 1px solid #1F5C44; border-radius: 16px; }
`;

function renderLanguageLink(language: Language, isCurrent: boolean): string {
  return `<a href="?language=${language}" lang="${language}" aria-current="${isCurrent}">${LANGUAGE_NAMES[language]}</a>`;
}

function renderSection(heading: string, paragraphHtml: string): string {
  return `<section><h2>${escapeHtml(heading)}</h2><p>${paragraphHtml}</p></section>`;
}

function renderContact(text: PageText, contactEmail?: string): string {
  if (!contactEmail) {
    return escapeHtml(text.contactFallback);
  }
  const address = escapeHtml(contactEmail);
  return `<a href="mailto:${address}" dir="ltr">${address}</a>`;
}

export function renderPage(
  pageName: PageName,
  language: Language,
  contactEmail?: string,
): string {
  const text = PAGE_TEXTS[language];
  const page = text.pages[pageName];
  const title = escapeHtml(page.title);
  const appName = escapeHtml(text.appName);
  const links = LANGUAGES.map(code =>
    renderLanguageLink(code, code === language),
  );
  const sections = page.sections.map(([heading, paragraph]) =>
    renderSection(heading, escapeHtml(paragraph)),
  );

  return `<!doctype html>
<html lang="${language}" dir="${text.direction}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · ${appName}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<header><p>${appName}</p><h1>${title}</h1><nav>${links.join('')}</nav></header>
<main>
${sections.join('\n')}
${renderSection(text.contactHeading, renderContact(text, contactEmail))}
</main>
</body>
</html>`;
}
