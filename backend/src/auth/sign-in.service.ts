import { randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Session } from '@sulear/core/contract';
import { UsersRepository } from '../account/users.repository.ts';
import { Refusal } from '../http/refusal.ts';
import { Mailer } from '../mail/mailer.ts';
import type { Wording } from './auth.wording.ts';
import { CODE_MINUTES, CodesRepository } from './codes.repository.ts';
import { digest } from './digest.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInLimits } from './sign-in.limits.ts';

interface Visitor {
  email: string;
  ip: string;
  wording: Wording;
}

@Injectable()
export class SignInService {
  constructor(
    private readonly codes: CodesRepository,
    private readonly users: UsersRepository,
    private readonly sessions: SessionsService,
    private readonly limits: SignInLimits,
    private readonly mailer: Mailer,
  ) {}

  /** Never looks at the accounts, so neither its answer nor its time tells who has one. */
  async sendCode({ email, ip, wording }: Visitor): Promise<void> {
    const subject = digest(email);
    await this.limits.countCall(ip);
    await this.limits.countCode(subject);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    try {
      await this.mailer.send(email, wording.codeMail(code, CODE_MINUTES));
    } catch (error) {
      await this.limits.refundCode(subject);
      throw error;
    }
    // Stored only once sent, or each refund would buy more guesses.
    await this.codes.put(subject, digest(email + code));
  }

  async redeemCode({ email, ip, wording }: Visitor, code: string): Promise<Session> {
    const subject = digest(email);
    await this.limits.countCall(ip);
    if (!(await this.codes.redeem(subject, digest(email + code)))) {
      throw new Refusal('wrong_code', 'The code is wrong, used or expired.');
    }
    await Promise.all([this.codes.remove(subject), this.limits.forgetCodes(subject)]);
    const displayName = `${wording.traveller} ${randomInt(1000, 10_000)}`;
    const user = await this.users.findOrCreate(subject, email, displayName);
    return { token: await this.sessions.start(user.id), user };
  }
}
