import { Body, Controller, Header, HttpCode, Post } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import {
  legsAnswerSchema,
  legsRequestSchema,
  shorterAnswerSchema,
  waysAnswerSchema,
  waysRequestSchema,
  type LegsRequest,
  type ShorterAnswer,
  type WaysRequest,
} from '@sulear/core/contract';
import { Calling, Heavy } from '../fair/admission.ts';
import type { Caller } from '../fair/caller.ts';
import { WorkerProcess } from '../fair/worker-process.ts';

@Controller('routes')
export class RoutesController {
  constructor(private readonly worker: WorkerProcess) {}

  @Post('legs')
  @Heavy()
  @HttpCode(200)
  @Header('content-type', 'application/json; charset=utf-8')
  @ApiOperation({ summary: 'The road, distance, time and countries between each pair of stops' })
  @ApiOkResponse({ standardSchema: legsAnswerSchema })
  legs(
    @Body({ schema: legsRequestSchema }) request: LegsRequest,
    @Calling() caller: Caller,
  ): Promise<Buffer> {
    return this.worker.run('legs', request, caller);
  }

  @Post('ways')
  @Heavy()
  @HttpCode(200)
  @Header('content-type', 'application/json; charset=utf-8')
  @ApiOperation({ summary: 'The usual way between two stops, and up to three others' })
  @ApiOkResponse({ standardSchema: waysAnswerSchema })
  ways(
    @Body({ schema: waysRequestSchema }) request: WaysRequest,
    @Calling() caller: Caller,
  ): Promise<Buffer> {
    return this.worker.run('ways', request, caller);
  }

  @Post('shorter')
  @Heavy()
  @HttpCode(200)
  @ApiOperation({ summary: 'Which pairs of stops have a much shorter way than their leg' })
  @ApiOkResponse({ standardSchema: shorterAnswerSchema })
  shorter(
    @Body({ schema: legsRequestSchema }) request: LegsRequest,
    @Calling() caller: Caller,
  ): Promise<ShorterAnswer> {
    return this.worker.run('shorter', request, caller);
  }
}
