import escapeHtml from 'escape-html';
import express from 'express';

const STYLES = `
  body {display: flex; height: 100vh; margin: 0; font: 15px/22px system-ui, sans-serif}
  nav {width: 340px; overflow: auto; border-right: 1px solid #e3e3ed}
  nav > * {display: block; margin: 0; padding: 12px 16px; border-bottom: 1px solid #e3e3ed}
  a {color: inherit; text-decoration: none}
  a:hover, a:focus {background: #e8f2fb}
  iframe {flex: 1; border: 0}`;

function renderLink({to, subject, date}, index) {
  const summary = `${escapeHtml(to)} · ${date.toLocaleTimeString()}`;
  return `<a href="/${index}" target="message"><b>${escapeHtml(subject)}</b><br>${summary}</a>`;
}

/** A page that lists the mailbox's messages, newest first. */
export function createMailboxPage({messages}) {
  const app = express();
  app.get('/', (_request, response) => {
    response.send(`<!doctype html><title>Portico mailbox</title><style>${STYLES}</style>
      <nav><h2>Mailbox</h2>${messages.map(renderLink).reverse().join('')}</nav>
      <iframe name="message" title="Message" src="/${messages.length - 1}"></iframe>`);
  });
  app.get('/:index', (request, response) => {
    response.send(messages[Number(request.params.index)]?.html ?? 'No messages yet.');
  });
  return app;
}
