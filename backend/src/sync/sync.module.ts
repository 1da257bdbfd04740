import { Module } from '@nestjs/common';
import { TripsModule } from '../trips/trips.module.ts';
import { PullService } from './pull.service.ts';
import { PushService } from './push.service.ts';
import { RecordsRepository } from './records.repository.ts';
import { StreamsRepository } from './streams.repository.ts';
import { SyncController } from './sync.controller.ts';
import { SyncService } from './sync.service.ts';

@Module({
  imports: [TripsModule],
  controllers: [SyncController],
  providers: [PullService, PushService, RecordsRepository, StreamsRepository, SyncService],
})
export class SyncModule {}
