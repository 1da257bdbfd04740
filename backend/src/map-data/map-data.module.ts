import { Global, Module } from '@nestjs/common';
import { CellFile } from './cell-file.ts';
import { MapData } from './map-data.ts';

@Global()
@Module({
  providers: [
    MapData,
    {
      provide: CellFile,
      inject: [MapData],
      useFactory: (mapData: MapData) => new CellFile(mapData.cellsFile),
    },
  ],
  exports: [MapData, CellFile],
})
export class MapDataModule {}
