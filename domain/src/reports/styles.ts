/** The app's light theme. A test keeps the two equal. */
export const REPORT_PALETTE = {
  colors: {
    page: '#FFF9EE',
    subtle: '#F4F6F9',
    hairline: '#E3E8EF',
    heading: '#09101D',
    body: '#2B3A4B',
    secondary: '#5A6B80',
  },
  tones: {
    primary: { fill: '#0B5FFF', tint: '#E7EFFF', text: '#0044FF' },
    success: { fill: '#22DB8D', tint: '#E9FBF3', text: '#087443' },
    neutral: { fill: '#5A6B80', tint: '#EEF1F6', text: '#4A5A6E' },
  },
};

export const REPORT_FONT_FAMILIES = {
  body: 'Plus Jakarta Sans',
  display: 'Space Grotesk',
  label: 'Space Mono',
};

export const REPORT_MARGIN_POINTS = 44;

const { colors, tones } = REPORT_PALETTE;
const bodyFont = `'${REPORT_FONT_FAMILIES.body}', system-ui, sans-serif`;
const displayFont = `'${REPORT_FONT_FAMILIES.display}', ${bodyFont}`;
const labelFont = `'${REPORT_FONT_FAMILIES.label}', monospace`;

const toneRules = Object.entries(tones).map(
  ([name, { fill, tint, text }]) =>
    `.${name} { --fill: ${fill}; --tint: ${tint}; --text: ${text}; }`,
);

export const REPORT_STYLES = `
@page { margin: ${REPORT_MARGIN_POINTS}pt; font: 8pt ${bodyFont}; color: ${colors.secondary}; }
@page { @bottom-right { content: counter(page) ' / ' counter(pages); white-space: nowrap; } }
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { font: 10pt/1.5 ${bodyFont}; color: ${colors.body}; overflow-wrap: anywhere; text-rendering: geometricPrecision; }
@media screen { body { max-width: 56em; margin: auto; padding: 1em; font-size: 12pt; } }
h1, h2, h3, .score { font-family: ${displayFont}; font-weight: 700; line-height: 1.3; color: ${colors.heading}; }
h1 { font-size: 2.5em; margin: 0.15em 0 0.3em; }
h2 { font-size: 1.7em; padding: 1.1em 0 0.5em; }
h3, .score { font-size: 1.2em; }
h4, strong, dd { font-size: 1em; font-weight: 600; color: ${colors.heading}; }
a { color: ${tones.primary.text}; }
ul { columns: 14em; padding: 0; list-style: none; line-height: 2; }
header { padding: 1.8em 2em; border-radius: 16px; background: ${colors.page}; }
dl { display: flex; flex-wrap: wrap; gap: 0.7em 2.6em; }
dt, .label { font: 0.8em/1.8 ${labelFont}; letter-spacing: 0.06em; text-transform: uppercase; color: ${colors.secondary}; }
header > .label { font-size: 0.95em; color: ${tones.primary.text}; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 0.92em; }
th, td { padding: 0.2em 0.8em 0.2em 0; font-weight: 400; text-align: start; vertical-align: top; }
li, tr, article, .unbroken, .pair { break-inside: avoid; page-break-inside: avoid; }
article > * + * { margin-top: 0.5em; }
svg, audio { display: block; width: 100%; }
${toneRules.join('\n')}
.text { white-space: pre-line; unicode-bidi: plaintext; }
.secondary { font-size: 0.92em; color: ${colors.secondary}; }
.card { margin-bottom: 0.9em; padding: 1.1em 1.3em; border: 1px solid ${colors.hairline}; border-radius: 16px; }
.row { display: flex; align-items: baseline; gap: 1em; }
.row > :first-child { flex: 1; }
.badge { padding: 0.2em 0.9em; border-radius: 1em; font-size: 0.9em; font-weight: 600; white-space: nowrap; color: var(--text); background: var(--tint); }
.progress, .progress > div { height: 7px; border-radius: 4px; background: var(--tint); }
.progress > div { background: var(--fill); }
.trials { padding-top: 0.6em; }
.trials:empty { display: none; }
.key { margin-bottom: 0.9em; }
.class-heading { padding: 0.4em 0 0.7em; }
.mark { padding: 0.8em 0; border-top: 1px solid ${colors.hairline}; }
.score { min-width: 4.2em; text-align: end; white-space: nowrap; }
.rating th { width: 30%; }
.descriptor { margin-left: 0.6em; color: ${colors.secondary}; }
.pair .rating th { width: 45%; }
.pair .descriptor { display: none; }
.steps { margin-right: 0.5em; white-space: nowrap; }
.steps > span { display: inline-block; width: 8px; height: 8px; margin-right: 3px; border: 1px solid ${tones.primary.fill}; border-radius: 50%; }
.steps > .reached { background: ${tones.primary.fill}; }
blockquote { padding: 0.6em 1em; border-radius: 12px; background: ${colors.page}; }
.pair { display: flex; justify-content: space-between; }
.pair > .card { width: 49.1%; }
@media screen and (max-width: 600px) { .pair { display: block; } .pair > .card { width: auto; } }
.picture { display: block; width: 100%; height: 16.6em; border-radius: 12px; object-fit: contain; background: ${colors.subtle}; }
`;
