export const SUGGESTION_CATEGORIES = [
  'general',
  'sweet',
  'fruit',
  'addVegetables',
  'addProtein',
  'starchHeavy',
  'balanced',
] as const;

export type SuggestionCategory = (typeof SUGGESTION_CATEGORIES)[number];
