import type { Example } from './examples.js';

interface Fold {
  source: string;
  trainingExamples: Example[];
  heldOutExamples: Example[];
}

/** Returns one fold for each source, with every example of that source held out. */
export function splitBySource(examples: Example[]): Fold[] {
  const sources = [...new Set(examples.map((example) => example.source))].toSorted();
  return sources.map((source) => ({
    source,
    trainingExamples: examples.filter((example) => example.source !== source),
    heldOutExamples: examples.filter((example) => example.source === source),
  }));
}
