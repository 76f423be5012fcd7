import { Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { TypeOrmModule } from '@nestjs/typeorm';
import type { Environment } from '../config/environment.js';
import { createDataSourceOptions, DATABASE_TIMEOUT_MS } from './data-source-options.js';

@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [ConfigService],
      useFactory: (config: ConfigService<Environment, true>) => ({
        ...createDataSourceOptions(config.get('DATABASE_URL', { infer: true })),
        extra: { query_timeout: DATABASE_TIMEOUT_MS },
        // An instance that starts during a database outage waits for the database instead of exiting.
        retryAttempts: Infinity,
      }),
    }),
  ],
})
export class DatabaseModule {}
