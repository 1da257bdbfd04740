import 'reflect-metadata';
import type { DynamicModule, Type } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule } from './app.module.ts';
import { admitInTurn } from './fair/admission.ts';
import { limitBodies } from './http/bodies.ts';
import { ErrorFilter, refuseBadHttp, refuseBadUrl } from './http/error.filter.ts';
import { gzipLongAnswers } from './http/gzip.ts';
import { OpenApiModule } from './http/openapi.module.ts';
import { describeApi } from './http/openapi.ts';
import { limitClients, slowRepeatedRefusals } from './http/rate-limit.ts';
import { validationPipe } from './http/validation.pipe.ts';
import { createLogger } from './logging/logger.ts';
import { logRequests } from './logging/request-log.ts';
import { SettingsModule } from './settings/settings.module.ts';
import type { Settings } from './settings/settings.ts';

/** How long a client may take to send its request, on the weakest signal. */
const REQUEST_TIMEOUT_MS = 120_000;

export interface AppOptions {
  settings: Settings;
  /** Served beside the product's own. */
  modules?: (Type | DynamicModule)[];
}

function createAdapter(settings: Settings): FastifyAdapter {
  const adapter = new FastifyAdapter({
    trustProxy: settings.TRUST_PROXY,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A request that arrives during shutdown is still served: the database closes last.
    return503OnClosing: false,
    // There is no Express-style middleware to pay for.
    skipMiddie: true,
    frameworkErrors: refuseBadUrl,
    clientErrorHandler: refuseBadHttp,
  });
  const server = adapter.getInstance();
  // A phone's HTTP cache would otherwise keep searches and account data on disk. Map files opt in.
  server.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  limitClients(server, settings.REQUESTS_PER_ADDRESS_PER_MINUTE);
  admitInTurn(server);
  slowRepeatedRefusals(server);
  limitBodies(server, settings);
  logRequests(server);
  return adapter;
}

/** The whole API, ready to listen. */
export async function createApp({
  settings,
  modules = [],
}: AppOptions): Promise<NestFastifyApplication> {
  const openApi = OpenApiModule.of(() => describeApi(app));
  const app = await NestFactory.create<NestFastifyApplication>(
    { module: AppModule, imports: [SettingsModule.of(settings), openApi, ...modules] },
    createAdapter(settings),
    { abortOnError: false, bodyParser: false, logger: createLogger(settings.LOG_LEVEL) },
  );
  app.enableCors({
    origin: settings.CORS_ORIGINS,
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
  });
  await gzipLongAnswers(app.getHttpAdapter().getInstance());
  app.useGlobalPipes(validationPipe);
  app.useGlobalFilters(new ErrorFilter());
  return app;
}
