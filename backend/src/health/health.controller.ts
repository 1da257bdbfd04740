import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { healthSchema, type Health } from '@sulear/core/contract';
import { Open } from '../http/session.decorators.ts';
import { HealthService } from './health.service.ts';

@Controller('health')
export class HealthController {
  constructor(private readonly health: HealthService) {}

  @Get()
  @Open()
  @ApiOperation({
    summary: 'Whether this copy has its database and worker, and which roads it serves',
  })
  @ApiOkResponse({ standardSchema: healthSchema })
  check(): Promise<Health> {
    return this.health.check();
  }
}
