import { Body, Controller, HttpCode, Post, Res } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { legsAnswerSchema, legsRequestSchema, type LegsRequest } from '@sulear/core/contract';
import type { FastifyReply } from 'fastify';
import { HangUp } from '../http/hang-up.ts';
import { LegsService } from './legs.service.ts';

@Controller('routes')
export class RoutesController {
  constructor(private readonly service: LegsService) {}

  @Post('legs')
  @HttpCode(200)
  @ApiOperation({ summary: 'The road, distance, time and countries between each pair of stops' })
  @ApiOkResponse({ standardSchema: legsAnswerSchema })
  async legs(
    @Body({ schema: legsRequestSchema }) request: LegsRequest,
    @HangUp() signal: AbortSignal,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Buffer> {
    const json = await this.service.legsAsJson(request, signal);
    reply.type('application/json; charset=utf-8');
    return json;
  }
}
