import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module.ts';
import { MailModule } from '../mail/mail.module.ts';
import { AuthController } from './auth.controller.ts';
import { CodesRepository } from './codes.repository.ts';
import { MailedCodesRepository } from './mailed-codes.repository.ts';
import { SessionCheck } from './session.check.ts';
import { SessionsRepository } from './sessions.repository.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInLimits } from './sign-in.limits.ts';
import { SignInService } from './sign-in.service.ts';

@Module({
  imports: [AccountModule, MailModule],
  controllers: [AuthController],
  providers: [
    CodesRepository,
    MailedCodesRepository,
    SessionCheck,
    SessionsRepository,
    SessionsService,
    SignInLimits,
    SignInService,
  ],
})
export class AuthModule {}
