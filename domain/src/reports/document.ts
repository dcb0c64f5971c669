import { Markup, markup, type MarkupValue } from './markup';
import { REPORT_STYLES } from './styles';
import type { ReportLanguage } from './words';

interface DocumentOptions {
  language: ReportLanguage;
  /** Also printed at the foot of each page. */
  title: string;
  body: MarkupValue;
  /** Trusted `@font-face` rules. */
  fontRules?: string;
}

/** Escapes every code point, so that `text` can end neither the string nor the style element. */
function formatCssString(text: string): string {
  return `'${Array.from(text, character => `\\${character.codePointAt(0)?.toString(16)}`).join('')}'`;
}

/** A complete HTML document, in which no script can run. */
export function renderDocument({
  language,
  title,
  body,
  fontRules = '',
}: DocumentOptions): string {
  const footerRule = `@page { @bottom-left { content: ${formatCssString(title)}; } }`;
  return markup`<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="Content-Security-Policy" content="script-src 'none'">
    <title>${title}</title>
    <style>${new Markup(fontRules + REPORT_STYLES + footerRule)}</style>
  </head>
  <body>${body}</body>
</html>`.source;
}

type Fact = [name: string, value: MarkupValue];

/** A fact without a value is omitted. */
export function renderFacts(facts: Fact[]): Markup {
  return markup`<dl>${facts.map(([name, value]) => value && markup`<div><dt>${name}</dt><dd>${value}</dd></div>`)}</dl>`;
}

export function renderHeader(
  label: string,
  title: string,
  facts: Fact[],
): Markup {
  return markup`
    <header>
      <p class="label">${label}</p>
      <h1><bdi>${title}</bdi></h1>
      ${renderFacts(facts)}
    </header>`;
}

/** Omitted without blocks. The heading shares a box with the first block, so that no page ends with it. */
export function renderSection(
  title: string,
  [firstBlock, ...otherBlocks]: Markup[],
): MarkupValue {
  return (
    firstBlock &&
    markup`
    <section>
      <div class="unbroken"><h2><bdi>${title}</bdi></h2>${firstBlock}</div>
      ${otherBlocks}
    </section>`
  );
}

/** A user's text, with its line breaks and in its own direction. */
export function renderText(text: string | null): MarkupValue {
  return text && markup`<p class="text" dir="auto">${text}</p>`;
}

/** Isolates each text, so that a right-to-left one does not reorder its neighbours. */
export function renderInlineList(texts: string[]): MarkupValue {
  return (
    texts.length > 0 &&
    texts.map((text, index) => markup`${index > 0 && ' · '}<bdi>${text}</bdi>`)
  );
}
