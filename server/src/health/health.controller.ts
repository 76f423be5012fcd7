import { Controller, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { HealthCheck, type HealthCheckResult, HealthCheckService, TypeOrmHealthIndicator } from '@nestjs/terminus';
import { DATABASE_TIMEOUT_MS } from '../database/data-source-options.js';

@Controller('health')
export class HealthController {
  constructor(
    private readonly healthCheckService: HealthCheckService,
    private readonly databaseIndicator: TypeOrmHealthIndicator,
  ) {}

  @Get()
  @HealthCheck()
  @ApiOperation({ summary: 'Report whether the server can reach its database' })
  checkHealth(): Promise<HealthCheckResult> {
    return this.healthCheckService.check([
      () => this.databaseIndicator.pingCheck('database', { timeout: DATABASE_TIMEOUT_MS }),
    ]);
  }
}
