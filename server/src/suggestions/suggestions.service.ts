import { randomInt } from 'node:crypto';
import { Injectable, Logger, ServiceUnavailableException } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import type { SuggestionCategory } from './suggestion-category.js';
import { Suggestion } from './suggestion.entity.js';

@Injectable()
export class SuggestionsService {
  private readonly logger = new Logger(SuggestionsService.name);

  constructor(@InjectRepository(Suggestion) private readonly repository: Repository<Suggestion>) {}

  async selectRandomSuggestion(category: SuggestionCategory): Promise<Suggestion> {
    const suggestions = await this.findSuggestions(category);
    if (suggestions.length === 0) {
      throw new Error(`The suggestions table has no row with category ${category}`);
    }
    return suggestions[randomInt(suggestions.length)];
  }

  private async findSuggestions(category: SuggestionCategory): Promise<Suggestion[]> {
    try {
      return await this.repository.findBy({ category });
    } catch (error) {
      this.logger.error(`Cannot query the suggestions table: ${String(error)}`);
      throw new ServiceUnavailableException('The database is unavailable');
    }
  }
}
