import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** An SMTP server on loopback that records its emails. `url` is the value for `SMTP_URL`. */
export async function startSmtpReceiver() {
  const emails = [];
  const connectionIds = new Set();
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      connectionIds.add(session.id);
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      // It rejects if the sender is killed in the middle of a message.
      readText(stream).then((source) => {
        emails.push({ recipients, source });
        callback();
      }, callback);
    },
  });
  // A sender that is killed resets its connections.
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  return { url: `smtp://127.0.0.1:${listener.address().port}`, emails, connectionIds };
}
