import { Body, Controller, Get, Header, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import {
  alongRequestSchema,
  matchesSchema,
  matchRequestSchema,
  placesOnLineSchema,
  placesSchema,
  searchQuerySchema,
  searchRequestSchema,
  type AlongRequest,
  type FoundPlace,
  type MatchRequest,
  type SearchQuery,
} from '@sulear/core/contract';
import { Calling, Heavy } from '../fair/admission.ts';
import type { Caller } from '../fair/caller.ts';
import { WorkerProcess } from '../fair/worker-process.ts';
import { PlacesService } from './places.service.ts';

@Controller('places')
export class PlacesController {
  constructor(
    private readonly places: PlacesService,
    private readonly worker: WorkerProcess,
  ) {}

  @Get('search')
  @ApiOperation({ summary: 'Places by name, best first, leaning towards a point if one is given' })
  @ApiOkResponse({ standardSchema: placesSchema })
  search(@Query({ schema: searchQuerySchema }) query: SearchQuery): FoundPlace[] {
    return this.places.search(query);
  }

  @Post('search')
  @HttpCode(200)
  @ApiOperation({
    summary: "The same search, with nothing in the address for a proxy's log to keep",
  })
  @ApiOkResponse({ standardSchema: placesSchema })
  searchByBody(@Body({ schema: searchRequestSchema }) query: SearchQuery): FoundPlace[] {
    return this.search(query);
  }

  @Post('along')
  @Heavy()
  @HttpCode(200)
  @Header('content-type', 'application/json; charset=utf-8')
  @ApiOperation({ summary: 'The places near a line, in order along it' })
  @ApiOkResponse({ standardSchema: placesOnLineSchema })
  along(
    @Body({ schema: alongRequestSchema }) request: AlongRequest,
    @Calling() caller: Caller,
  ): Promise<Buffer> {
    return this.worker.run('placesAlong', request, caller);
  }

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
