import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module.ts';
import { PlaceIndex } from '../places/place-index.ts';
import { PlacesModule } from '../places/places.module.ts';
import { PlacesService } from '../places/places.service.ts';
import { RoutesModule } from '../routes/routes.module.ts';
import { SETTINGS, type Settings } from '../settings/settings.ts';
import { AiController } from './ai.controller.ts';
import { BuiltinPlanner } from './builtin/builtin-planner.ts';
import { DraftsService } from './drafts.service.ts';
import { ChatClient } from './model/chat-client.ts';
import { ModelPlanner } from './model/model-planner.ts';
import { Planner } from './planner.ts';
import { QuotaRepository } from './quota.repository.ts';
import { QuotaService } from './quota.service.ts';

@Module({
  imports: [AccountModule, PlacesModule, RoutesModule],
  controllers: [AiController],
  providers: [
    DraftsService,
    QuotaRepository,
    QuotaService,
    {
      provide: Planner,
      inject: [SETTINGS, PlacesService, PlaceIndex],
      useFactory: (settings: Settings, places: PlacesService, index: PlaceIndex) =>
        settings.AI_URL
          ? new ModelPlanner(new ChatClient(settings.AI_URL, settings), places)
          : new BuiltinPlanner(index),
    },
  ],
})
export class AiModule {}
