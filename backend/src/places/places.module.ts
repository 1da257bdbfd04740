import { Module } from '@nestjs/common';
import { MapData } from '../map-data/map-data.ts';
import { GeocodeController } from './geocode.controller.ts';
import { PlaceIndex } from './place-index.ts';
import { PlacesController } from './places.controller.ts';
import { PlacesService } from './places.service.ts';

@Module({
  controllers: [PlacesController, GeocodeController],
  providers: [
    PlacesService,
    {
      provide: PlaceIndex,
      inject: [MapData],
      useFactory: (mapData: MapData) => PlaceIndex.load(mapData.placesFile),
    },
  ],
  exports: [PlaceIndex, PlacesService],
})
export class PlacesModule {}
