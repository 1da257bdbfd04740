import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccountModule } from '../account/account.module.ts';
import { MailModule } from '../mail/mail.module.ts';
import { AuthController } from './auth.controller.ts';
import { AuthGuard } from './auth.guard.ts';
import { CodesRepository } from './codes.repository.ts';
import { MailedCodesRepository } from './mailed-codes.repository.ts';
import { SessionsRepository } from './sessions.repository.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInLimits } from './sign-in.limits.ts';
import { SignInService } from './sign-in.service.ts';

@Module({
  imports: [AccountModule, MailModule],
  controllers: [AuthController],
  providers: [
    { provide: APP_GUARD, useClass: AuthGuard },
    CodesRepository,
    MailedCodesRepository,
    SessionsRepository,
    SessionsService,
    SignInLimits,
    SignInService,
  ],
})
export class AuthModule {}
