import { Body, Controller, HttpCode, Module, Post } from '@nestjs/common';
import { AccountModule } from '@sulear/backend/account/account.module.ts';
import { EntitlementsService } from '@sulear/backend/account/entitlements.service.ts';
import { UserId } from '@sulear/backend/http/session.decorators.ts';
import { PLANS, type Entitlement, type Plan } from '@sulear/core/contract';
import dayjs from 'dayjs';
import { z } from 'zod';
import { TRIAL_DAYS } from './trial.ts';

/** Stands in for a store telling the server of a purchase. */
@Controller('dev')
class PurchaseController {
  constructor(private readonly entitlements: EntitlementsService) {}

  @Post('purchase')
  @HttpCode(200)
  purchase(
    @UserId() userId: string,
    @Body({ schema: z.object({ plan: z.enum(PLANS) }) }) { plan }: { plan: Plan },
  ): Promise<Entitlement> {
    const expiresAt = dayjs().add(TRIAL_DAYS, 'day').toDate();
    return this.entitlements.grant(userId, { plan, inTrial: true, expiresAt });
  }
}

@Module({ imports: [AccountModule], controllers: [PurchaseController] })
export class LocalBillingModule {}
