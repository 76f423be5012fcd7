/** Returns the first element with the lowest score, or undefined when elements is empty. */
export function findMinimum<T>(elements: readonly T[], getScore: (element: T) => number): T | undefined {
  const scores = elements.map(getScore);
  return elements[scores.indexOf(Math.min(...scores))];
}

/** Applies each predicate in order, and skips a predicate that would leave no element. */
export function narrowByPreferences<T>(
  elements: readonly T[],
  preferences: readonly ((element: T) => boolean)[],
): readonly T[] {
  return preferences.reduce((remaining, isPreferred) => {
    const preferred = remaining.filter(isPreferred);
    return preferred.length > 0 ? preferred : remaining;
  }, elements);
}

/** Returns the element at index, wrapping at the end of elements. */
export function getCyclicElement<T>(elements: readonly T[], index: number): T {
  const element = elements.at(index % elements.length);
  if (element === undefined) throw new Error(`No element at index ${index} of ${elements.length} elements`);
  return element;
}

export function toggleElement<T>(elements: readonly T[], element: T): T[] {
  return elements.includes(element) ? elements.filter((other) => other !== element) : [...elements, element];
}
