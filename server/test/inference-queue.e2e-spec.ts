import type { NestExpressApplication } from '@nestjs/platform-express';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { PhotoCategory } from '../src/recognition/classifier.js';
import { INPUT_BYTE_COUNT } from '../src/recognition/model-input.js';
import { RecognitionService } from '../src/recognition/recognition.service.js';
import { createPizzaJpeg } from './support/images.js';
import { postPhoto } from './support/requests.js';
import { startTestApp } from './support/test-app.js';

describe('inference queue with one worker and a size of two', () => {
  let app: NestExpressApplication;

  beforeAll(async () => {
    app = await startTestApp({ INFERENCE_WORKER_COUNT: 1, INFERENCE_QUEUE_SIZE: 2 });
  });

  afterAll(() => app.close());

  /** Submits every input in one tick, so the outcome does not depend on the speed of inference. */
  function submitInputs(inputCount: number): Promise<PromiseSettledResult<PhotoCategory>[]> {
    const inputs = Array.from({ length: inputCount }, () => new Uint8Array(INPUT_BYTE_COUNT));
    return Promise.allSettled(inputs.map((input) => app.get(RecognitionService).classifyPhoto(input)));
  }

  it('accepts one running and two waiting inputs', async () => {
    const results = await submitInputs(3);

    expect(results.map((result) => result.status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
  });

  it('rejects the fourth input with 503', async () => {
    const results = await submitInputs(4);

    expect(results[3]).toMatchObject({ reason: { status: 503, message: 'The inference queue is full' } });
  });

  it('serves requests again after an overflow', async () => {
    await submitInputs(10);

    const response = await postPhoto(app, await createPizzaJpeg());

    expect(response.status).toBe(200);
  });
});
