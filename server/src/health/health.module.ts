import { Module } from '@nestjs/common';
import { TerminusModule } from '@nestjs/terminus';
import { SuggestionsModule } from '../suggestions/suggestions.module.js';
import { DatabaseHealthIndicator } from './database.health.js';
import { HealthController } from './health.controller.js';

@Module({
  imports: [TerminusModule, SuggestionsModule],
  controllers: [HealthController],
  providers: [DatabaseHealthIndicator],
})
export class HealthModule {}
