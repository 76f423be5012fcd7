import { extname } from 'node:path';
import { Piscina } from 'piscina';
import type { PhotoFeatures } from './features.js';
import type { ModelInput } from './model-input.js';

// The extension is .js in the build, and .ts in the tests and scripts, which run the source.
const WORKER_FILE_URL = new URL(`inference.worker${extname(import.meta.url)}`, import.meta.url);

export type InferencePool = Piscina<ModelInput, PhotoFeatures>;

/** Starts workerCount threads, each with its own copy of the base model. At most queueSize inputs wait for one. */
export function createInferencePool(workerCount: number, queueSize: number): InferencePool {
  return new Piscina({
    filename: WORKER_FILE_URL.href,
    minThreads: workerCount,
    maxThreads: workerCount,
    maxQueue: queueSize,
    stricterFIFO: true,
  });
}

/** Piscina's errors have no class or code, so the message is their only identifier. */
export function isQueueFullError(error: unknown): boolean {
  return error instanceof Error && error.message === 'Task queue is at limit';
}
