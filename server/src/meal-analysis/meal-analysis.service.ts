import { Injectable } from '@nestjs/common';
import type { ModelInput } from '../recognition/model-input.js';
import { RecognitionService } from '../recognition/recognition.service.js';
import { SuggestionsService } from '../suggestions/suggestions.service.js';
import type { MealSuggestionDto } from './dto/meal-suggestion.dto.js';
import type { NoFoodDto } from './dto/no-food.dto.js';

@Injectable()
export class MealAnalysisService {
  constructor(
    private readonly recognitionService: RecognitionService,
    private readonly suggestionsService: SuggestionsService,
  ) {}

  async analyseMeal(photo: ModelInput): Promise<MealSuggestionDto | NoFoodDto> {
    const category = await this.recognitionService.classifyPhoto(photo);
    if (category === 'noFood') {
      return { noFood: true };
    }
    const { text, reason } = await this.suggestionsService.selectRandomSuggestion(category);
    return { suggestion: text, reason };
  }
}
