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
import { PlacesService } from './places.service.ts';

@Controller('geocode/reverse')
export class GeocodeController {
  constructor(private readonly places: PlacesService) {}

  @Get()
  @ApiOperation({ summary: "A point's country and its nearest town there" })
  @ApiOkResponse({ standardSchema: reverseAnswerSchema })
  one(@Query({ schema: pointQuerySchema }) point: Point): ReverseAnswer {
    return this.places.reverse(point);
  }

  @Post()
  @HttpCode(200)
  @ApiOperation({ summary: 'The country and nearest town of each point, in order' })
  @ApiOkResponse({ standardSchema: reverseAnswerSchema.array() })
  many(@Body({ schema: reverseRequestSchema }) { points }: ReverseRequest): ReverseAnswer[] {
    return points.map(point => this.places.reverse(point));
  }
}
