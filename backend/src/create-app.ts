import 'reflect-metadata';
import { StandardSchemaValidationPipe, type DynamicModule, type Type } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { z } from 'zod';
import { AppModule } from './app.module.ts';
import { Refusal } from './http/refusal.ts';
import { SettingsModule } from './settings/settings.module.ts';
import type { Settings } from './settings/settings.ts';

export interface AppOptions {
  settings: Settings;
  /** Served beside the product's own. */
  modules?: (Type | DynamicModule)[];
}

/** The whole API, ready to listen. */
export async function createApp({
  settings,
  modules = [],
}: AppOptions): Promise<NestFastifyApplication> {
  const app = await NestFactory.create<NestFastifyApplication>(
    { module: AppModule, imports: [SettingsModule.of(settings), ...modules] },
    new FastifyAdapter(),
    { abortOnError: false, logger: ['warn', 'error'] },
  );
  app.enableCors({
    origin: settings.CORS_ORIGINS,
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    maxAge: 7200,
  });
  app.useGlobalPipes(
    new StandardSchemaValidationPipe({
      exceptionFactory: issues =>
        new Refusal('invalid_request', z.prettifyError({ issues: issues.slice(0, 5) })),
    }),
  );
  return app;
}
