import { Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { seconds, ThrottlerModule } from '@nestjs/throttler';
import type { Environment } from '../config/environment.js';
import { RecognitionModule } from '../recognition/recognition.module.js';
import { SuggestionsModule } from '../suggestions/suggestions.module.js';
import { MealAnalysisController } from './meal-analysis.controller.js';
import { MealAnalysisService } from './meal-analysis.service.js';

@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      inject: [ConfigService],
      useFactory: (config: ConfigService<Environment, true>) => ({
        errorMessage: 'Rate limit exceeded',
        throttlers: [
          {
            limit: config.get('RATE_LIMIT_REQUEST_COUNT', { infer: true }),
            ttl: seconds(config.get('RATE_LIMIT_WINDOW_SECONDS', { infer: true })),
          },
        ],
      }),
    }),
    RecognitionModule,
    SuggestionsModule,
  ],
  controllers: [MealAnalysisController],
  providers: [MealAnalysisService],
})
export class MealAnalysisModule {}
