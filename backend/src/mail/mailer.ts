import { Inject, Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { Refusal } from '../http/refusal.ts';
import { isLoopback } from '../settings/loopback.ts';
import { SETTINGS, type Settings } from '../settings/settings.ts';

/** Under the 10 s that the app waits, so that it hears why. */
const TIMEOUT_MS = 8000;

export interface Mail {
  subject: string;
  text: string;
}

@Injectable()
export class Mailer {
  private readonly transport: Transporter;

  constructor(@Inject(SETTINGS) settings: Settings) {
    const server = new URL(settings.SMTP_URL);
    this.transport = createTransport(
      {
        url: settings.SMTP_URL,
        // A password never crosses a network in the clear.
        requireTLS: server.password !== '' && !isLoopback(server),
        dnsTimeout: TIMEOUT_MS,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      },
      { from: settings.MAIL_FROM },
    );
  }

  async send(address: string, mail: Mail): Promise<void> {
    try {
      await this.transport.sendMail({ to: { name: '', address }, ...mail });
    } catch (cause) {
      throw new Refusal('unavailable', 'The e-mail could not be sent.', { cause });
    }
  }
}
