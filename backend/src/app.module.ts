import { Module } from '@nestjs/common';
import { DatabaseModule } from './database/database.module.ts';
import { AccountModule } from './account/account.module.ts';
import { AiModule } from './ai/ai.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { DeletionsModule } from './deletions/deletions.module.ts';
import { FairModule } from './fair/fair.module.ts';
import { FxModule } from './fx/fx.module.ts';
import { HealthModule } from './health/health.module.ts';
import { MapDataModule } from './map-data/map-data.module.ts';
import { MapModule } from './map/map.module.ts';
import { PlacesModule } from './places/places.module.ts';
import { RoutesModule } from './routes/routes.module.ts';
import { PostsModule } from './posts/posts.module.ts';
import { SyncModule } from './sync/sync.module.ts';
import { TripsModule } from './trips/trips.module.ts';

@Module({
  imports: [
    DatabaseModule,
    MapDataModule,
    FairModule,
    MapModule,
    PlacesModule,
    RoutesModule,
    AiModule,
    HealthModule,
    FxModule,
    AuthModule,
    AccountModule,
    TripsModule,
    SyncModule,
    PostsModule,
    DeletionsModule,
  ],
})
export class AppModule {}
