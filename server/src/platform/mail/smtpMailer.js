import nodemailer from 'nodemailer';

// Below the clients' 15 s timeout, so that a sign-in request can report the failure.
const SMTP_TIMEOUT_MS = 10000;

// A failure is logged, and an SMTP server's refusal quotes the address.
function redactRecipient({message, code}, recipient) {
  return Object.assign(new Error(message.replaceAll(recipient, '[recipient]')), {code});
}

/** A message is nodemailer's `{to, subject, text, html, attachments}`. */
export function createSmtpMailer({smtpUrl, mailFrom}) {
  const createTransport = options => {
    const url = new URL(smtpUrl);
    const defaults = {connectionTimeout: SMTP_TIMEOUT_MS, greetingTimeout: SMTP_TIMEOUT_MS};
    for (const [name, value] of Object.entries({...defaults, ...options})) {
      if (!url.searchParams.has(name)) url.searchParams.set(name, value);
    }
    return nodemailer.createTransport(url.href, {from: mailFrom});
  };
  const pooledTransport = createTransport({pool: true});
  const directTransport = createTransport({});

  /** An urgent message opens its own connection, so that it does not queue behind an import. */
  async function sendMail(message, {isUrgent = false} = {}) {
    try {
      await (isUrgent ? directTransport : pooledTransport).sendMail(message);
    } catch (error) {
      throw redactRecipient(error, message.to);
    }
  }

  return {sendMail, close: () => pooledTransport.close()};
}
