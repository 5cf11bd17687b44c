import {once} from 'node:events';
import {SMTPServer} from 'smtp-server';
import {expect, onTestFinished, test} from 'vitest';
import {createSmtpMailer} from './smtpMailer.js';

/** Returns the URL of a loopback SMTP server that refuses every recipient by name. */
async function startRefusingServer() {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({address}, _session, done) => done(new Error(`no mailbox for ${address}`)),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());
  return `smtp://127.0.0.1:${listener.address().port}`;
}

test("rejects with the SMTP server's reason but without the recipient's address", async () => {
  const mailer = createSmtpMailer({
    smtpUrl: await startRefusingServer(),
    mailFrom: 'portico@example.test',
  });

  const error = await mailer
    .sendMail({to: 'daniel@example.test', text: 'Hello'})
    .catch(failure => failure);

  expect(error.message).toContain('no mailbox for [recipient]');
  expect(error.stack).not.toContain('daniel@example.test');
});
