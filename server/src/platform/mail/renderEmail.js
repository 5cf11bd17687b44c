import {readFileSync} from 'node:fs';
import escapeHtml from 'escape-html';

const MARK_ATTACHMENT = {
  filename: 'portico.png',
  cid: 'mark',
  content: readFileSync(new URL('mark.png', import.meta.url)),
};
const HEADING_FONT = "font-family:Poppins,'Segoe UI',Helvetica,Arial,sans-serif;font-weight:600";
const FOOTERS = {
  en: 'Portico · attendance and visitor entry',
  es: 'Portico · asistencia y acceso de visitantes',
};

function renderCode(code) {
  return `<p style="${HEADING_FONT};margin:0 0 16px;padding:16px;border-radius:12px;background:#E8F2FB;color:#006EC2;font-size:32px;letter-spacing:8px;text-align:center">${escapeHtml(code)}</p>`;
}

function renderImage({cid, alt}) {
  return `<p style="margin:0 0 16px;text-align:center"><img src="cid:${cid}" alt="${escapeHtml(alt)}" width="240" height="240"></p>`;
}

function renderAction({label, url}) {
  return `<a href="${escapeHtml(url)}" style="${HEADING_FONT};display:inline-block;padding:14px 24px;border-radius:12px;background:#006EC2;color:#FFFFFF;text-decoration:none">${escapeHtml(label)}</a>`;
}

function renderHtml({language, title, paragraphs, code, image, action}) {
  const blocks = [
    code && renderCode(code),
    ...paragraphs.map(paragraph => `<p style="margin:0 0 16px">${escapeHtml(paragraph)}</p>`),
    image && renderImage(image),
    action && renderAction(action),
  ];
  return `<!doctype html>
<html lang="${language}">
<body style="margin:0;padding:24px 16px;background:#F1F3F6;color:rgb(22,32,43);font:16px/24px Nunito,'Segoe UI',Helvetica,Arial,sans-serif">
<div style="max-width:520px;margin:0 auto">
<p style="${HEADING_FONT};margin:0 0 16px;font-size:20px"><img src="cid:${MARK_ATTACHMENT.cid}" alt="" width="36" height="36" style="margin-right:10px;vertical-align:middle">Portico</p>
<div style="padding:28px;border:1px solid #E3E3ED;border-radius:16px;background:#FFFFFF">
<h1 style="${HEADING_FONT};margin:0 0 16px;font-size:20px;line-height:28px">${escapeHtml(title)}</h1>
${blocks.filter(Boolean).join('\n')}
</div>
<p style="color:rgb(86,96,112);font-size:13px;text-align:center">${FOOTERS[language]}</p>
</div>
</body>
</html>`;
}

/**
 * Builds a message for `mailer.sendMail` from plain text. Optional parts: `code`,
 * `action: {label, url}`, `attachments`, and `image: {cid, alt}`, which shows an attachment inline.
 */
export function renderEmail({to, attachments = [], ...content}) {
  const {title, code, paragraphs, action} = content;
  const textBlocks = [title, code, ...paragraphs, action && `${action.label}: ${action.url}`];
  return {
    to,
    subject: title,
    text: textBlocks.filter(Boolean).join('\n\n'),
    html: renderHtml(content),
    attachments: [...attachments, MARK_ATTACHMENT],
  };
}
