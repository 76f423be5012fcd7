import { PREMISES } from '../../src/recognition/premises.js';
import type { SpecificCategory } from '../../src/suggestions/suggestion-category.js';
import type { Labels } from '../dataset/labels.js';

type Verdict = 'correct' | 'incorrect' | 'unverifiable';

/** Compares the premise of category with labels. A contradicting label takes precedence over a missing one. */
export function verifyPremise(category: SpecificCategory, labels: Labels): Verdict {
  const presentLabels = PREMISES[category].present.map((attribute) => labels[attribute]);
  const absentLabels = PREMISES[category].absent.map((attribute) => labels[attribute]);
  if (presentLabels.includes(false) || absentLabels.includes(true)) {
    return 'incorrect';
  }
  return [...presentLabels, ...absentLabels].includes(undefined) ? 'unverifiable' : 'correct';
}
