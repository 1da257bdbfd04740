import { Module } from '@nestjs/common';
import { MapData } from '../map-data/map-data.ts';
import { GeocodeController } from './geocode.controller.ts';
import { PlaceIndex } from './place-index.ts';
import { PlacesController } from './places.controller.ts';
import { PlacesService } from './places.service.ts';

@Module({
  controllers: [PlacesController, GeocodeController],
  providers: [
    {
      provide: PlacesService,
      inject: [MapData],
      useFactory: async ({ placesFile }: MapData) =>
        new PlacesService(await PlaceIndex.load(placesFile)),
    },
  ],
})
export class PlacesModule {}
