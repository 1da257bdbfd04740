import { Module } from '@nestjs/common';
import { PlacesModule } from '../places/places.module.ts';
import { MapSizeService } from './map-size.service.ts';
import { MapController } from './map.controller.ts';
import { MapService } from './map.service.ts';
import { TileRepository } from './tile.repository.ts';
import { TileRoute } from './tile.route.ts';

@Module({
  imports: [PlacesModule],
  controllers: [MapController],
  providers: [MapService, MapSizeService, TileRepository, TileRoute],
})
export class MapModule {}
