import { setTimeout as sleep } from 'node:timers/promises';
import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { Refusal } from '../http/refusal.ts';
import { isLoopback } from '../settings/loopback.ts';
import { SETTINGS, type Settings } from '../settings/settings.ts';

const SHUTDOWN_WAIT_MS = 30_000;
/** Enough to hear a mail server refuse. It leaves most of the app's 10 s to a weak signal. */
const MAIL_WAIT_MS = 4000;

export interface Mail {
  subject: string;
  text: string;
}

/** Waits a little for a mail to go. If it fails in that time, runs `undo` and refuses the request. */
export async function waitForRefusal(
  sending: Promise<void>,
  undo: () => Promise<void>,
): Promise<void> {
  try {
    await Promise.race([sending, sleep(MAIL_WAIT_MS, undefined, { ref: false })]);
  } catch (cause) {
    await undo();
    throw new Refusal('unavailable', 'The e-mail could not be sent.', { cause });
  }
}

@Injectable()
export class Mailer implements OnApplicationShutdown {
  private readonly transport: Transporter;
  private readonly onTheirWay = new Set<Promise<unknown>>();

  constructor(@Inject(SETTINGS) settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>) {
    const server = new URL(settings.SMTP_URL);
    this.transport = createTransport(
      {
        url: settings.SMTP_URL,
        // A password never crosses a network in the clear.
        requireTLS: server.password !== '' && !isLoopback(server),
      },
      { from: settings.MAIL_FROM },
    );
  }

  /** Can take minutes: a server that is slow to say so may well have delivered the mail. */
  async send(address: string, mail: Mail): Promise<void> {
    const sending = this.transport.sendMail({ to: { name: '', address }, ...mail });
    this.onTheirWay.add(sending);
    await sending.finally(() => this.onTheirWay.delete(sending));
  }

  async onApplicationShutdown(): Promise<void> {
    await Promise.race([
      Promise.allSettled(this.onTheirWay),
      sleep(SHUTDOWN_WAIT_MS, undefined, { ref: false }),
    ]);
  }
}
