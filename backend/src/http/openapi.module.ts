import { Module, type DynamicModule } from '@nestjs/common';
import type { OpenAPIObject } from '@nestjs/swagger';
import { DESCRIBE_API, OpenApiController } from './openapi.controller.ts';

@Module({ controllers: [OpenApiController] })
export class OpenApiModule {
  /** Takes a function, since the document needs the finished app. */
  static of(describe: () => OpenAPIObject): DynamicModule {
    return { module: OpenApiModule, providers: [{ provide: DESCRIBE_API, useValue: describe }] };
  }
}
