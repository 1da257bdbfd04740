import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import {
  alongRequestSchema,
  placesOnLineSchema,
  placesSchema,
  searchQuerySchema,
  searchRequestSchema,
  type AlongRequest,
  type Place,
  type PlaceOnLine,
  type SearchQuery,
} from '@sulear/core/contract';
import { PlacesService } from './places.service.ts';

@Controller('places')
export class PlacesController {
  constructor(private readonly places: PlacesService) {}

  @Get('search')
  @ApiOperation({ summary: 'Places by name, best first, leaning towards a point if one is given' })
  @ApiOkResponse({ standardSchema: placesSchema })
  search(@Query({ schema: searchQuerySchema }) query: SearchQuery): Place[] {
    return this.places.search(query);
  }

  @Post('search')
  @HttpCode(200)
  @ApiOperation({
    summary: "The same search, with nothing in the address for a proxy's log to keep",
  })
  @ApiOkResponse({ standardSchema: placesSchema })
  searchByBody(@Body({ schema: searchRequestSchema }) query: SearchQuery): Place[] {
    return this.search(query);
  }

  @Post('along')
  @HttpCode(200)
  @ApiOperation({ summary: 'The places near a line, in order along it' })
  @ApiOkResponse({ standardSchema: placesOnLineSchema })
  along(@Body({ schema: alongRequestSchema }) request: AlongRequest): PlaceOnLine[] {
    return this.places.along(request);
  }
}
