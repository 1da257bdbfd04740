import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import {
  pointQuerySchema,
  reverseAnswerSchema,
  reverseRequestSchema,
  type ReverseAnswer,
  type ReverseRequest,
} from '@sulear/core/contract';
import type { Point } from '@sulear/core/records';
import { Calling } from '../fair/admission.ts';
import type { Caller } from '../fair/caller.ts';
import { WorkerProcess } from '../fair/worker-process.ts';

@Controller('geocode/reverse')
export class GeocodeController {
  constructor(private readonly worker: WorkerProcess) {}

  @Get()
  @ApiOperation({ summary: "A point's country and its nearest town there" })
  @ApiOkResponse({ standardSchema: reverseAnswerSchema })
  async one(
    @Query({ schema: pointQuerySchema }) point: Point,
    @Calling() caller: Caller,
  ): Promise<ReverseAnswer> {
    return (await this.worker.run('reverse', [point], caller))[0]!;
  }

  @Post()
  @HttpCode(200)
  @ApiOperation({ summary: 'The country and nearest town of each point, in order' })
  @ApiOkResponse({ standardSchema: reverseAnswerSchema.array() })
  many(
    @Body({ schema: reverseRequestSchema }) { points }: ReverseRequest,
    @Calling() caller: Caller,
  ): Promise<ReverseAnswer[]> {
    return this.worker.run('reverse', points, caller);
  }
}
