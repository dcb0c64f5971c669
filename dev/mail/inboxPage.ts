import escapeHtml from 'lodash/escape.js';
import type { CaughtMessage } from './message';

const URL_PATTERN = /(https?:\/\/[^\s<>"]+)/;

const STYLES = `
  body { max-width: 44rem; margin: 2rem auto; padding: 0 1rem; font: 16px/1.5 system-ui; background: #fff9ee; color: #2b3a4b; }
  article { margin: 1rem 0; padding: 1rem 1.25rem; border: 1px solid #e3e8ef; border-radius: 16px; background: #fff; }
  h1, h2 { margin: 0; color: #09101d; }
  h2 { font-size: 1.125rem; }
  small { color: #5a6b80; }
  pre { margin-bottom: 0; font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }
  a { color: #0044ff; }
`;

/** Escapes `text` and links its URLs, which `split` leaves at the odd indexes. */
function renderText(text: string): string {
  return text
    .split(URL_PATTERN)
    .map(part => escapeHtml(part))
    .map((part, index) =>
      index % 2 === 1 ? `<a href="${part}">${part}</a>` : part,
    )
    .join('');
}

function renderMessage(message: CaughtMessage): string {
  const time = new Date(message.receivedAt).toLocaleTimeString();
  const details = `From ${message.from} to ${message.to.join(', ')} at ${time}`;
  return `<article>
    <h2>${escapeHtml(message.subject)}</h2>
    <small>${escapeHtml(details)}</small>
    <pre>${renderText(message.text)}</pre>
  </article>`;
}

/** Renders the text part of each message. HTML parts are never rendered. */
export function renderInboxPage(messages: CaughtMessage[]): string {
  const content =
    messages.length > 0
      ? messages.map(renderMessage).join('')
      : '<p>No mail yet. Ask for a sign-in link in the app, then refresh.</p>';
  return `<!doctype html>
<html lang="en">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Noticebook mail</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <main>
      <h1>Noticebook mail</h1>
      <p><a href="/">Refresh</a> · <a href="/messages">JSON</a></p>
      ${content}
    </main>
  </body>
</html>`;
}
