import { Module } from '@nestjs/common';
import { TripsModule } from '../trips/trips.module.ts';
import { AccountController } from './account.controller.ts';
import { AccountService } from './account.service.ts';
import { EntitlementsRepository } from './entitlements.repository.ts';
import { EntitlementsService } from './entitlements.service.ts';
import { UsersRepository } from './users.repository.ts';

@Module({
  imports: [TripsModule],
  controllers: [AccountController],
  providers: [AccountService, EntitlementsRepository, EntitlementsService, UsersRepository],
  exports: [EntitlementsService, UsersRepository],
})
export class AccountModule {}
