import { Module } from '@nestjs/common';
import { MapData } from '../map-data/map-data.ts';
import { PlaceIndex } from './place-index.ts';

@Module({
  providers: [
    {
      provide: PlaceIndex,
      inject: [MapData],
      useFactory: (mapData: MapData) => PlaceIndex.load(mapData.placesFile),
    },
  ],
  exports: [PlaceIndex],
})
export class PlacesModule {}
