import { Global, Module } from '@nestjs/common';
import { MapData } from './map-data.ts';

@Global()
@Module({ providers: [MapData], exports: [MapData] })
export class MapDataModule {}
