import type { DataSourceOptions } from 'typeorm';
import { Suggestion } from '../suggestions/suggestion.entity.js';
import { CreateSuggestions1799530000000 } from './migrations/1799530000000-create-suggestions.js';
import { InsertSuggestions1799531000000 } from './migrations/1799531000000-insert-suggestions.js';

export const DATABASE_TIMEOUT_MS = 5000;

export function createDataSourceOptions(databaseUrl: string): DataSourceOptions {
  return {
    type: 'postgres',
    url: databaseUrl,
    entities: [Suggestion],
    migrations: [CreateSuggestions1799530000000, InsertSuggestions1799531000000],
    connectTimeoutMS: DATABASE_TIMEOUT_MS,
  };
}
