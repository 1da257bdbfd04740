import { Controller, Get, Inject } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, type OpenAPIObject } from '@nestjs/swagger';

export const DESCRIBE_API = Symbol('describe API');

@Controller('openapi.json')
export class OpenApiController {
  private document?: OpenAPIObject;

  constructor(@Inject(DESCRIBE_API) private readonly describe: () => OpenAPIObject) {}

  @Get()
  @ApiOperation({ summary: 'This document' })
  @ApiOkResponse()
  read(): OpenAPIObject {
    return (this.document ??= this.describe());
  }
}
