import type { SpecificCategory } from '../suggestions/suggestion-category.js';

export type MealAttribute = 'isSweet' | 'isFruit' | 'isSavoury' | 'hasVegetables' | 'hasProtein' | 'isStarchHeavy';

interface Premise {
  present: MealAttribute[];
  absent: MealAttribute[];
}

/** What the suggestions of each category assume about a meal. Classification and evaluation share this table. */
export const PREMISES: Record<SpecificCategory, Premise> = {
  sweet: { present: ['isSweet'], absent: [] },
  fruit: { present: ['isFruit'], absent: [] },
  addVegetables: { present: ['isSavoury'], absent: ['hasVegetables'] },
  addProtein: { present: ['isSavoury'], absent: ['hasProtein'] },
  starchHeavy: { present: ['isSavoury', 'isStarchHeavy'], absent: [] },
  balanced: { present: ['isSavoury', 'hasVegetables', 'hasProtein'], absent: [] },
  hasVegetables: { present: ['isSavoury', 'hasVegetables'], absent: [] },
};
