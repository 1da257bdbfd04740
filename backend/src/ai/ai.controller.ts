import { Body, Controller, Get, HttpCode, Post } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import {
  draftAnswerSchema,
  draftQuotaSchema,
  draftRequestSchema,
  type DraftAnswer,
  type DraftQuota,
  type DraftRequest,
} from '@sulear/core/contract';
import { Calling, Heavy } from '../fair/admission.ts';
import type { Caller } from '../fair/caller.ts';
import { UserId } from '../http/session.decorators.ts';
import { DraftsService } from './drafts.service.ts';
import { QuotaService } from './quota.service.ts';

@Controller('ai')
export class AiController {
  constructor(
    private readonly drafts: DraftsService,
    private readonly quota: QuotaService,
  ) {}

  @Get('quota')
  @ApiOperation({ summary: 'How many drafts the user has left' })
  @ApiOkResponse({ standardSchema: draftQuotaSchema })
  readQuota(@UserId() userId: string): Promise<DraftQuota> {
    return this.quota.read(userId);
  }

  @Post('draft')
  @Heavy()
  @HttpCode(200)
  @ApiOperation({ summary: 'Suggest the stops and nights of a described trip' })
  @ApiOkResponse({ standardSchema: draftAnswerSchema })
  draft(
    @UserId() userId: string,
    @Body({ schema: draftRequestSchema }) request: DraftRequest,
    @Calling() caller: Caller,
  ): Promise<DraftAnswer> {
    return this.drafts.draft(userId, request, caller);
  }
}
