import type { DataSourceOptions } from 'typeorm';
import { Suggestion } from '../suggestions/suggestion.entity.js';
import { CreateSuggestions1799530000000 } from './migrations/1799530000000-create-suggestions.js';

export const DATABASE_TIMEOUT_MS = 3000;

export function createDataSourceOptions(databaseUrl: string): DataSourceOptions {
  return {
    type: 'postgres',
    url: databaseUrl,
    entities: [Suggestion],
    migrations: [CreateSuggestions1799530000000],
    connectTimeoutMS: DATABASE_TIMEOUT_MS,
    extra: { query_timeout: DATABASE_TIMEOUT_MS },
  };
}
