import { randomInt } from 'node:crypto';
import { Injectable, Logger } from '@nestjs/common';
import { CODE_DIGITS, LONG_CODE_DIGITS, type Session } from '@sulear/core/contract';
import { UsersRepository } from '../account/users.repository.ts';
import { networkOf } from '../http/rate-limit.ts';
import { Refusal } from '../http/refusal.ts';
import { Mailer, waitForRefusal } from '../mail/mailer.ts';
import type { Wording } from './auth.wording.ts';
import {
  CODE_MINUTES,
  CodesRepository,
  LONG_CODE_HOURS,
  type Visitor,
} from './codes.repository.ts';
import { digest } from './digest.ts';
import { MailedCodesRepository } from './mailed-codes.repository.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInLimits } from './sign-in.limits.ts';

interface Call {
  email: string;
  ip: string;
  askerId?: string;
  wording: Wording;
}

function randomCode(digits: number): string {
  return Array.from({ length: digits }, () => randomInt(10)).join('');
}

@Injectable()
export class SignInService {
  private readonly logger = new Logger(SignInService.name);

  constructor(
    private readonly codes: CodesRepository,
    private readonly mailed: MailedCodesRepository,
    private readonly users: UsersRepository,
    private readonly sessions: SessionsService,
    private readonly limits: SignInLimits,
    private readonly mailer: Mailer,
  ) {}

  /** Its answer does not tell who has an account. */
  async sendCode(call: Call): Promise<void> {
    const visitor = await this.admit(call);
    const id = await this.countCode(call, visitor);
    const code = randomCode(CODE_DIGITS);
    const sending = this.mailer.send(call.email, call.wording.codeMail(code, CODE_MINUTES));
    // A mail that fails is not counted, or an outage would lock out those who kept trying. Its code
    // must then have taken no guess, so it is stored only after the wait.
    await waitForRefusal(sending, () => this.mailed.remove(id));
    await this.codes.add(id, visitor, digest(call.email + code));
    this.undoIfUnsent(
      sending,
      async () => (await this.codes.withdraw(id)) && this.mailed.remove(id),
    );
  }

  async redeemCode(call: Call, code: string): Promise<Session> {
    const { email, wording } = call;
    const visitor = await this.admit(call);
    const codeHash = digest(email + code);
    const isRight = await (code.length === LONG_CODE_DIGITS
      ? this.codes.takeLong(codeHash)
      : this.codes.redeem(visitor, codeHash));
    if (!isRight) {
      throw new Refusal('wrong_code', 'The code is wrong, used or expired.');
    }
    await Promise.all([this.codes.removeAll(visitor), this.mailed.removeAll(visitor)]);
    const displayName = `${wording.traveller} ${randomInt(1000, 10_000)}`;
    const user = await this.users.findOrCreate(visitor.subject, email, displayName);
    return { token: await this.sessions.start(user.id), user };
  }

  private async admit({ email, ip, askerId }: Call): Promise<Visitor> {
    await this.limits.countCall(ip);
    return {
      subject: digest(email),
      mailbox: digest(await this.users.mailboxOf(email)),
      network: digest(networkOf(ip)),
      askerId: askerId && digest(askerId),
    };
  }

  private async countCode(call: Call, visitor: Visitor): Promise<string> {
    try {
      return await this.mailed.add(visitor, earlier =>
        this.limits.checkCode(visitor.network, earlier),
      );
    } catch (error) {
      if (error instanceof Refusal && error.code === 'rate_limited') {
        await this.sendLongCode(call, visitor);
      }
      throw error;
    }
  }

  /** Whoever used up a mailbox's codes, its owner then has one that nobody can guess or void. */
  private async sendLongCode({ email, wording }: Call, visitor: Visitor): Promise<void> {
    const code = randomCode(LONG_CODE_DIGITS);
    const codeHash = digest(email + code);
    if (await this.codes.addLong(visitor, codeHash)) {
      const mail = wording.longCodeMail(code.match(/\d{4}/g)!.join(' '), LONG_CODE_HOURS);
      // Waiting for the mail would tell, by the time taken, which aliases have accounts.
      this.undoIfUnsent(this.mailer.send(email, mail), () => this.codes.takeLong(codeHash));
    }
  }

  /** For a mail that is still on its way when its request is answered. */
  private undoIfUnsent(sending: Promise<void>, undo: () => Promise<unknown>): void {
    const log = (err: unknown): void => this.logger.error({ err });
    sending.catch(error =>
      undo()
        .catch(log)
        .then(() => log(error)),
    );
  }
}
