import { Module, type OnModuleInit } from '@nestjs/common';
import { worldOutlines } from '../countries/index.ts';
import { MapData } from '../map-data/map-data.ts';
import { PlacesModule } from '../places/places.module.ts';
import { SETTINGS, type Settings } from '../settings/settings.ts';
import { LocalValhalla } from './engine/local-valhalla.ts';
import { RemoteValhalla } from './engine/remote-valhalla.ts';
import { RoutingEngine } from './engine/routing-engine.ts';
import { LegsService } from './legs.service.ts';
import { RoutesController } from './routes.controller.ts';

@Module({
  imports: [PlacesModule],
  controllers: [RoutesController],
  providers: [
    LegsService,
    {
      provide: RoutingEngine,
      inject: [SETTINGS, MapData],
      useFactory: ({ VALHALLA_URL }: Settings, { graphDir }: MapData) =>
        VALHALLA_URL ? new RemoteValhalla(VALHALLA_URL) : LocalValhalla.open(graphDir),
    },
  ],
  exports: [LegsService],
})
export class RoutesModule implements OnModuleInit {
  /** Reads the borders before the API listens, so that no request waits for them. */
  onModuleInit(): void {
    worldOutlines();
  }
}
