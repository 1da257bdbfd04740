import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { fxAnswerSchema, fxQuerySchema, type FxAnswer, type FxQuery } from '@sulear/core/contract';
import { FxService } from './fx.service.ts';

@Controller('fx')
export class FxController {
  constructor(private readonly fx: FxService) {}

  @Get()
  @ApiOperation({ summary: 'The latest good exchange rates, with their date' })
  @ApiOkResponse({ standardSchema: fxAnswerSchema })
  async read(@Query({ schema: fxQuerySchema }) { base }: FxQuery): Promise<FxAnswer> {
    return { base, ...(await this.fx.latest()) };
  }
}
