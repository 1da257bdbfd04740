import { Injectable, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { cellPathSchema, tilePathSchema } from '@sulear/core/contract';
import type { Tile } from '@sulear/core/geo';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../http/refusal.ts';
import { CellFile } from '../map-data/cell-file.ts';
import { MapService } from './map.service.ts';
import { sendResource, type Resource } from './resource.ts';

/** Open to all, and straight on Fastify: Nest's handlers and pipes cost more than reading a tile. */
@Injectable()
export class TileRoute implements OnModuleInit {
  constructor(
    private readonly host: HttpAdapterHost,
    private readonly map: MapService,
    private readonly cells: CellFile,
  ) {}

  onModuleInit(): void {
    this.serve('/map/tiles/:z/:x/:y.pbf', tile => this.map.tile(tile));
    this.serve('/map/terrain/:z/:x/:y.png', tile => this.map.relief(tile));
    this.fastify.get('/map/cells/:build/:cell', { config: { isOpen: true } }, (request, reply) => {
      const { data: path } = cellPathSchema.safeParse(request.params);
      if (!path) {
        throw new Refusal('invalid_request', 'A cell has a number from 0 to 64799.');
      }
      if (path.build !== this.cells.build) {
        throw new Refusal('not_found', 'This server has the cells of another build.');
      }
      sendResource(reply, { type: 'application/octet-stream', body: this.cells.read(path.cell) });
    });
  }

  private get fastify(): FastifyInstance {
    return this.host.httpAdapter.getInstance();
  }

  private serve(path: string, find: (tile: Tile) => Resource | undefined): void {
    this.fastify.get(path, { config: { isOpen: true } }, (request, reply) => {
      const { data: tile } = tilePathSchema.safeParse(request.params);
      if (!tile) {
        throw new Refusal(
          'invalid_request',
          'A tile has a zoom of 0 to 22, and x and y below 2^zoom.',
        );
      }
      sendResource(reply, find(tile), { isBlank: this.map.isBlank });
    });
  }
}
