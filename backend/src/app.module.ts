import { Module } from '@nestjs/common';
import { DatabaseModule } from './database/database.module.ts';
import { AccountModule } from './account/account.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { HealthModule } from './health/health.module.ts';
import { MapDataModule } from './map-data/map-data.module.ts';
import { MapModule } from './map/map.module.ts';
import { RoutesModule } from './routes/routes.module.ts';

@Module({
  imports: [
    DatabaseModule,
    MapDataModule,
    MapModule,
    RoutesModule,
    HealthModule,
    AuthModule,
    AccountModule,
  ],
})
export class AppModule {}
