import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listen, LOOPBACK } from '../stack/ports.ts';
import { Mailbox, type Message } from './mailbox.ts';
import { createWebServer } from './web.ts';

const MAX_MESSAGE_BYTES = 1_000_000;

export interface Inbox {
  /** Serves the page, and `GET /messages?to=ADDRESS`. */
  url: string;
  smtpUrl: string;
  /** Newest first. */
  messages(to?: string): Message[];
  stop(): Promise<void>;
}

/** A mail server that keeps what it receives in memory and delivers nothing. */
export async function startInbox(webPort = 0): Promise<Inbox> {
  const mailbox = new Mailbox();
  const web = createWebServer(mailbox);
  const smtp = createSmtpServer(mailbox);
  return {
    url: `http://${LOOPBACK}:${await listen(web, webPort)}`,
    smtpUrl: `smtp://${LOOPBACK}:${await listen(smtp.server, 0)}`,
    messages: to => mailbox.newestFirst(to),
    async stop() {
      web.close().closeAllConnections();
      await Promise.all([once(web, 'close'), new Promise<void>(done => smtp.close(done))]);
    },
  };
}

function createSmtpServer(mailbox: Mailbox): SMTPServer {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    size: MAX_MESSAGE_BYTES,
    closeTimeout: 1,
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        if (stream.sizeExceeded) {
          return done(Object.assign(new Error('Message too large'), { responseCode: 552 }));
        }
        for (const { address } of session.envelope.rcptTo) {
          mailbox.add({ to: address, subject, text, receivedAt: new Date().toISOString() });
        }
        done();
      }, done);
    },
  });
  // A sender that dies mid-message is an error event, which would end the process unheard.
  return server.on('error', () => undefined);
}
