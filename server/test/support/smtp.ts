import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export async function startSmtp() {
  const inbox = { mails: [], refusing: false };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => done(inbox.refusing ? new Error(`No mail for ${address}`) : undefined),
    async onData(stream, { envelope }, done) {
      const { subject, text, from } = await simpleParser(stream);
      const to = envelope.rcptTo.map(({ address }) => address).join();
      inbox.mails.unshift({ to, from: from.value[0], subject, text, code: /\b\d{6}\b/.exec(text)?.[0] });
      done();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return Object.assign(inbox, {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    stop: () => new Promise((resolve) => server.close(resolve)),
  });
}
