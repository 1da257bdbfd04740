import { Module } from '@nestjs/common';
import { MembersRepository } from './members.repository.ts';
import { TripsController } from './trips.controller.ts';
import { TripsRepository } from './trips.repository.ts';
import { TripsService } from './trips.service.ts';

@Module({
  controllers: [TripsController],
  providers: [MembersRepository, TripsRepository, TripsService],
  exports: [MembersRepository, TripsRepository, TripsService],
})
export class TripsModule {}
