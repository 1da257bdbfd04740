import { Module } from '@nestjs/common';
import { RecordsRepository } from './records.repository.ts';
import { StreamsRepository } from './streams.repository.ts';
import { SyncController } from './sync.controller.ts';
import { SyncService } from './sync.service.ts';

@Module({
  controllers: [SyncController],
  providers: [RecordsRepository, StreamsRepository, SyncService],
})
export class SyncModule {}
