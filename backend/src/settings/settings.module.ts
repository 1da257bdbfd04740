import { Module, type DynamicModule } from '@nestjs/common';
import { SETTINGS, type Settings } from './settings.ts';

@Module({})
export class SettingsModule {
  /** Null is for a preview of the app, in which nothing is constructed. */
  static of(settings: Settings | null): DynamicModule {
    return {
      module: SettingsModule,
      global: true,
      providers: [{ provide: SETTINGS, useValue: settings }],
      exports: [SETTINGS],
    };
  }
}
