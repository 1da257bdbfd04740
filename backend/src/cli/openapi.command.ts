import { Command } from 'commander';

export const openapiCommand = new Command('openapi')
  .description('Print the OpenAPI document')
  .action(async () => {
    const { NestFactory } = await import('@nestjs/core');
    const { FastifyAdapter } = await import('@nestjs/platform-fastify');
    const { AppModule } = await import('../app.module.ts');
    const { describeApi } = await import('../http/openapi.ts');
    const { SettingsModule } = await import('../settings/settings.module.ts');
    // A preview constructs no provider, so it reads no setting, database or map.
    const app = await NestFactory.create(
      { module: AppModule, imports: [SettingsModule.of(null)] },
      new FastifyAdapter(),
      { preview: true, logger: false, abortOnError: false },
    );
    console.log(JSON.stringify(describeApi(app), null, 2));
  });
