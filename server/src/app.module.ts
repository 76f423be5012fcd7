import { Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { ENV_FILE_PATH, parseEnvironment } from './config/environment.js';
import { DatabaseModule } from './database/database.module.js';
import { HealthModule } from './health/health.module.js';
import { MealAnalysisModule } from './meal-analysis/meal-analysis.module.js';

@Module({
  imports: [
    ConfigModule.forRoot({ isGlobal: true, envFilePath: ENV_FILE_PATH, validate: parseEnvironment }),
    DatabaseModule,
    HealthModule,
    MealAnalysisModule,
  ],
})
export class AppModule {}
