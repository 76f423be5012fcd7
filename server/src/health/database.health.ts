import { Injectable } from '@nestjs/common';
import { type HealthIndicatorResult, HealthIndicatorService } from '@nestjs/terminus';
import { SuggestionsService } from '../suggestions/suggestions.service.js';

/** Replaces TypeOrmHealthIndicator, which passes on an unmigrated database and puts the driver's error in the reply. */
@Injectable()
export class DatabaseHealthIndicator {
  constructor(
    private readonly healthIndicatorService: HealthIndicatorService,
    private readonly suggestionsService: SuggestionsService,
  ) {}

  async checkCatalogue(): Promise<HealthIndicatorResult> {
    const indicator = this.healthIndicatorService.check('database');
    try {
      await this.suggestionsService.selectRandomSuggestion('general');
      return indicator.up();
    } catch {
      // SuggestionsService logs the cause of a failed query.
      return indicator.down();
    }
  }
}
