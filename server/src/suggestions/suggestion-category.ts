/** Categories whose suggestions assume something about the photo, in order of precedence. */
export const SPECIFIC_CATEGORIES = [
  'sweet',
  'fruit',
  'addVegetables',
  'addProtein',
  'starchHeavy',
  'balanced',
  'hasVegetables',
] as const;

export const SUGGESTION_CATEGORIES = ['general', ...SPECIFIC_CATEGORIES] as const;

export type SpecificCategory = (typeof SPECIFIC_CATEGORIES)[number];
export type SuggestionCategory = (typeof SUGGESTION_CATEGORIES)[number];
