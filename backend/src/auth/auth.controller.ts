import { Body, Controller, Delete, Headers, HttpCode, Ip, Post, Res } from '@nestjs/common';
import { ApiAcceptedResponse, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import {
  sessionRequestSchema,
  sessionSchema,
  type Session,
  type SessionRequest,
} from '@sulear/core/contract';
import type { FastifyReply } from 'fastify';
import { Open, SessionId, UserId } from '../http/session.decorators.ts';
import { wordingFor } from './auth.wording.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInService } from './sign-in.service.ts';

@Controller('auth/session')
export class AuthController {
  constructor(
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService,
  ) {}

  @Post()
  @Open()
  @HttpCode(200)
  @ApiOperation({ summary: 'Mail a sign-in code, or trade that code for a session' })
  @ApiAcceptedResponse({ description: 'The code is on its way' })
  @ApiOkResponse({ standardSchema: sessionSchema })
  async create(
    @Body({ schema: sessionRequestSchema }) { email, code, askerId }: SessionRequest,
    @Ip() ip: string,
    @Res({ passthrough: true }) reply: FastifyReply,
    @Headers() headers: Record<string, string | undefined>,
  ): Promise<Session | Record<string, never>> {
    const call = { email, ip, askerId, wording: wordingFor(headers['accept-language']) };
    if (code) {
      return this.signIn.redeemCode(call, code);
    }
    await this.signIn.sendCode(call);
    reply.status(202);
    return {};
  }

  @Delete()
  @HttpCode(204)
  @ApiOperation({ summary: 'Sign out' })
  remove(@UserId() userId: string, @SessionId() sessionId: string): Promise<void> {
    return this.sessions.end(userId, sessionId);
  }
}
