import { Module } from '@nestjs/common';
import { MapData } from '../map-data/map-data.ts';
import { MapController } from './map.controller.ts';
import { MapService } from './map.service.ts';
import { Terrain } from './terrain.ts';
import { TileRepository } from './tile.repository.ts';
import { TileRoute } from './tile.route.ts';

@Module({
  controllers: [MapController],
  providers: [
    MapService,
    TileRoute,
    {
      provide: TileRepository,
      inject: [MapData],
      useFactory: (mapData: MapData) => new TileRepository(mapData.tilesFile),
    },
    {
      provide: Terrain,
      inject: [MapData],
      useFactory: (mapData: MapData) => new Terrain(mapData.terrainFile).verified(),
    },
  ],
})
export class MapModule {}
