import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';
import { errorSchema } from '@sulear/core/contract';
import manifest from '../../package.json' with { type: 'json' };

/** The OpenAPI document, made from the controllers and their zod schemas. */
export function describeApi(app: INestApplication): OpenAPIObject {
  const base = new DocumentBuilder()
    .setTitle('Sulear API')
    .setVersion(manifest.version)
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addSecurityRequirements('bearer')
    .addGlobalResponse({ status: 'default', description: 'A refusal', standardSchema: errorSchema })
    .build();
  return SwaggerModule.createDocument(app, base);
}
