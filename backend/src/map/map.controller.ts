import { Body, Controller, Get, HttpCode, Param, Post, Query, Res } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiProduces } from '@nestjs/swagger';
import {
  glyphPathSchema,
  mapSizeRequestSchema,
  mapSizeSchema,
  styleQuerySchema,
  type GlyphPath,
  type MapSize,
  type MapSizeRequest,
  type StyleQuery,
} from '@sulear/core/contract';
import type { FastifyReply } from 'fastify';
import { Calling, Heavy } from '../fair/admission.ts';
import type { Caller } from '../fair/caller.ts';
import { WorkerProcess } from '../fair/worker-process.ts';
import { Open } from '../http/session.decorators.ts';
import { MapData } from '../map-data/map-data.ts';
import { MapService } from './map.service.ts';
import { PROTOBUF, sendResource } from './resource.ts';

@Controller('map')
export class MapController {
  constructor(
    private readonly map: MapService,
    private readonly mapData: MapData,
    private readonly worker: WorkerProcess,
  ) {}

  @Open()
  @Get('style.json')
  @ApiOperation({ summary: 'The MapLibre style' })
  style(
    @Query({ schema: styleQuerySchema }) { build }: StyleQuery,
    @Res() reply: FastifyReply,
  ): void {
    sendResource(reply, this.map.style(build), { isBlank: this.map.isBlank });
  }

  @Open()
  @Get('glyphs/:font/:first-:last.pbf')
  @ApiOperation({ summary: 'A range of glyphs; an empty file for scripts that the map lacks' })
  @ApiProduces(PROTOBUF)
  glyphs(@Param({ schema: glyphPathSchema }) path: GlyphPath, @Res() reply: FastifyReply): void {
    sendResource(reply, this.map.glyphs(path));
  }

  @Open()
  @Get('sprites/:name')
  @ApiOperation({ summary: "The style's sprite sheet or its index" })
  sprite(@Param('name') name: string, @Res() reply: FastifyReply): void {
    sendResource(reply, this.map.sprite(name));
  }

  @Post('size')
  @Heavy()
  @HttpCode(200)
  @ApiOperation({ summary: 'The size of a download, with each tile counted once' })
  @ApiOkResponse({ standardSchema: mapSizeSchema })
  async size(
    @Body({ schema: mapSizeRequestSchema }) request: MapSizeRequest,
    @Calling() caller: Caller,
  ): Promise<MapSize> {
    const size = await this.worker.run('mapSize', request, caller);
    const { build, tileBuild } = this.mapData;
    return { ...size, styleBytes: this.map.styleBytes(), build, tileBuild };
  }
}
