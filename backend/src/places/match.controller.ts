import { Body, Controller, Header, HttpCode, Post } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { matchesSchema, matchRequestSchema, type MatchRequest } from '@sulear/core/contract';
import { Calling, Heavy } from '../fair/admission.ts';
import type { Caller } from '../fair/caller.ts';
import { WorkerProcess } from '../fair/worker-process.ts';

@Controller('places')
export class MatchController {
  constructor(private readonly worker: WorkerProcess) {}

  @Post('match')
  @Heavy()
  @HttpCode(200)
  @Header('content-type', 'application/json; charset=utf-8')
  @ApiOperation({
    summary: 'A place for each name of a journey, with namesakes settled by their neighbours',
  })
  @ApiOkResponse({ standardSchema: matchesSchema })
  match(
    @Body({ schema: matchRequestSchema }) request: MatchRequest,
    @Calling() caller: Caller,
  ): Promise<Buffer> {
    return this.worker.run('matchPlaces', request, caller);
  }
}
