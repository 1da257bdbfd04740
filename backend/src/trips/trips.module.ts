import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module.ts';
import { InvitationsController } from './invitations.controller.ts';
import { InvitationsRepository } from './invitations.repository.ts';
import { InvitationsService } from './invitations.service.ts';
import { MembersRepository } from './members.repository.ts';
import { TripsController } from './trips.controller.ts';
import { TripsRepository } from './trips.repository.ts';
import { TripsService } from './trips.service.ts';

@Module({
  imports: [MailModule],
  controllers: [InvitationsController, TripsController],
  providers: [
    InvitationsRepository,
    InvitationsService,
    MembersRepository,
    TripsRepository,
    TripsService,
  ],
  exports: [MembersRepository, TripsRepository, TripsService],
})
export class TripsModule {}
