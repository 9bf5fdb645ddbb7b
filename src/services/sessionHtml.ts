import type { Locale } from '../engine/settings';
import type { Narration } from '../i18n/narration/told';

/** In points. */
export const PAGE_MARGIN = 48;

export interface SessionPage {
  readonly locale: Locale;
  readonly title: string;
  readonly subtitle: string;
  readonly steps: readonly Narration[];
}

const STYLE = `
@page { margin: ${PAGE_MARGIN}pt }
@media screen { body { max-width: 44em; margin: 2em auto !important; padding: 0 1em } }
body { margin: 0; color: #17191c; font: 11pt/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  font-variant-ligatures: none; overflow-wrap: anywhere }
header { padding-bottom: 8pt; border-bottom: 4pt solid #ffc91f }
h1 { margin: 0; font-size: 20pt }
p, ol { margin: 0; padding: 0; list-style: none }
li { padding: 6pt 0 6pt 40pt; border-bottom: 0.5pt solid #dad7cf; break-inside: avoid }
.number { display: inline-block; width: 40pt; margin-left: -40pt; white-space: nowrap }
.number, .aside, th { color: #5b6068 }
.aside { font-size: 10pt }
.failed { color: #b51f16 }
table { margin: 3pt 0; border-collapse: collapse }
th { padding: 0 14pt 0 0; font-weight: normal; text-align: left; vertical-align: top; white-space: nowrap }
td { padding: 0; font-weight: bold }`;

const escaped = (text: string): string => text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

const aside = (text: string): string => `<p class="aside">${escaped(text)}</p>`;

function stepHtml({ sentence, results, notes, failed }: Narration, index: number): string {
  const rows = results.map(({ label, text }) => `<tr><th>${escaped(label)}</th><td>${escaped(text)}</td></tr>`);
  return [
    `<li><p class="${failed ? 'failed' : ''}"><span class="number">${index + 1}.</span>${escaped(sentence)}</p>`,
    rows.length > 0 ? `<table>${rows.join('')}</table>` : '',
    ...notes.map(aside),
    '</li>',
  ].join('');
}

/** The page that becomes a session's PDF. It loads nothing, and all that a person typed stays text. */
export function sessionHtml({ locale, title, subtitle, steps }: SessionPage): string {
  return `<!doctype html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escaped(title)}</title>
<style>${STYLE}</style>
</head>
<body>
<header><h1>${escaped(title)}</h1>${aside(subtitle)}</header>
<ol>
${steps.map(stepHtml).join('\n')}
</ol>
</body>
</html>`;
}
