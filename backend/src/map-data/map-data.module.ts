import { Global, Module } from '@nestjs/common';
import { SETTINGS, type Settings } from '../settings/settings.ts';
import { CellFile } from './cell-file.ts';
import { MapData } from './map-data.ts';

@Global()
@Module({
  providers: [
    {
      provide: MapData,
      inject: [SETTINGS],
      useFactory: (settings: Settings) => new MapData(settings),
    },
    {
      provide: CellFile,
      inject: [MapData],
      useFactory: (mapData: MapData) => new CellFile(mapData.cellsFile),
    },
  ],
  exports: [MapData, CellFile],
})
export class MapDataModule {}
