import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

const CLOSE_TIMEOUT_MS = 100;

/** An SMTP server on loopback that keeps every message in memory and delivers none. */
export async function startMailbox({port = 0, onMessage} = {}) {
  const messages = [];

  async function storeMessage(stream, session) {
    const {subject, text, html, date, attachments} = await simpleParser(stream);
    const message = {
      to: session.envelope.rcptTo[0].address,
      subject,
      text,
      html,
      date,
      attachments,
    };
    messages.push(message);
    onMessage?.(message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData: (stream, session, done) => storeMessage(stream, session).then(() => done(), done),
  });
  // A sender that is killed mid-message resets its connection.
  smtpServer.on('error', error => console.warn(`mailbox: ${error.message}`));
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
  const listeningPort = smtpServer.server.address().port;

  return {
    port: listeningPort,
    smtpUrl: `smtp://127.0.0.1:${listeningPort}`,
    messages,
    listMessagesTo: email => messages.filter(message => message.to === email),
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

/** The sign-in code of the last message that holds one. */
export function extractSignInCode(messages) {
  return messages.map(message => message.text.match(/^\d{6}$/m)?.[0]).findLast(Boolean);
}
