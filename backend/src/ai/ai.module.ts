import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module.ts';
import { AiController } from './ai.controller.ts';
import { DraftsService } from './drafts.service.ts';
import { QuotaRepository } from './quota.repository.ts';
import { QuotaService } from './quota.service.ts';

@Module({
  imports: [AccountModule],
  controllers: [AiController],
  providers: [DraftsService, QuotaRepository, QuotaService],
})
export class AiModule {}
