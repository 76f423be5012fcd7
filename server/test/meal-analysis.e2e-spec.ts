import type { NestExpressApplication } from '@nestjs/platform-express';
import sharp from 'sharp';
import { DataSource } from 'typeorm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { Suggestion } from '../src/suggestions/suggestion.entity.js';
import { createFlatJpeg, createLandscapeJpeg, createOrangesJpeg, createPizzaJpeg } from './support/images.js';
import { postPhoto } from './support/requests.js';
import { startTestApp } from './support/test-app.js';

describe('POST /meal-analysis', () => {
  let app: NestExpressApplication;

  beforeAll(async () => {
    app = await startTestApp();
  });

  afterAll(() => app.close());

  function findSuggestion(text: string): Promise<Suggestion> {
    return app.get(DataSource).getRepository(Suggestion).findOneByOrFail({ text });
  }

  it('returns only a suggestion and a reason for food', async () => {
    const response = await postPhoto(app, await createPizzaJpeg());

    expect(response.status).toBe(200);
    expect(response.body).toEqual({ suggestion: expect.any(String), reason: expect.any(String) });
  });

  it('returns the reason that the catalogue stores with the suggestion', async () => {
    const { body } = await postPhoto(app, await createPizzaJpeg());

    expect(await findSuggestion(body.suggestion)).toMatchObject({ reason: body.reason });
  });

  it('returns a fruit suggestion for oranges', async () => {
    const { body } = await postPhoto(app, await createOrangesJpeg());

    expect(await findSuggestion(body.suggestion)).toMatchObject({ category: 'fruit' });
  });

  it('recognises food in a CMYK JPEG', async () => {
    const photo = await sharp(await createPizzaJpeg())
      .toColourspace('cmyk')
      .toBuffer();

    const response = await postPhoto(app, photo);

    expect(response.body).toHaveProperty('suggestion');
  });

  it('returns only noFood for a landscape', async () => {
    const response = await postPhoto(app, await createLandscapeJpeg());

    expect(response.status).toBe(200);
    expect(response.body).toEqual({ noFood: true });
  });

  it.each(['black', 'white', 'grey', 'red', 'orange', 'yellow', 'green', 'saddlebrown', 'wheat'])(
    'returns noFood for a flat %s frame',
    async (colour) => {
      const response = await postPhoto(app, await createFlatJpeg(colour));

      expect(response.body).toEqual({ noFood: true });
    },
  );
});
