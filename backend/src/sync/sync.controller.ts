import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import {
  syncAnswerSchema,
  syncRequestSchema,
  type SyncAnswer,
  type SyncRequest,
} from '@sulear/core/contract';
import { UserId } from '../http/session.decorators.ts';
import { SyncService } from './sync.service.ts';

@Controller('sync')
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Post()
  @HttpCode(200)
  @ApiOperation({ summary: "Push a phone's pending records and pull what it has not seen" })
  @ApiOkResponse({ standardSchema: syncAnswerSchema })
  exchange(
    @UserId() userId: string,
    @Body({ schema: syncRequestSchema }) request: SyncRequest,
  ): Promise<SyncAnswer> {
    return this.sync.exchange(userId, request, Date.now());
  }
}
