import type { NestExpressApplication } from '@nestjs/platform-express';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { MAX_BODY_BYTES } from '../src/meal-analysis/upload-limits.js';
import { createFlatJpeg, createPizzaJpeg } from './support/images.js';
import { createAnalysisRequest, postPhoto } from './support/requests.js';
import { startTestApp } from './support/test-app.js';

describe('POST /meal-analysis validation', () => {
  let app: NestExpressApplication;
  let photo: Buffer;

  beforeAll(async () => {
    app = await startTestApp();
    photo = await createPizzaJpeg();
  });

  afterAll(() => app.close());

  it('rejects a request without a body', async () => {
    const response = await createAnalysisRequest(app);

    expect(response.body).toMatchObject({ statusCode: 400, message: 'Missing multipart file field "photo"' });
  });

  it('rejects a JSON body', async () => {
    const response = await createAnalysisRequest(app).send({ photo: photo.toString('base64') });

    expect(response.body).toMatchObject({ statusCode: 400, message: 'Missing multipart file field "photo"' });
  });

  it('rejects a file in another field', async () => {
    const response = await createAnalysisRequest(app).attach('image', photo, 'meal.jpg');

    expect(response.body).toMatchObject({ statusCode: 400, message: 'Unexpected file field - image' });
  });

  it('rejects a second photo', async () => {
    const response = await postPhoto(app, photo).attach('photo', photo, 'second.jpg');

    expect(response.body).toMatchObject({ statusCode: 400, message: 'Unexpected file field - photo' });
  });

  it('rejects an extra text field', async () => {
    const response = await postPhoto(app, photo).field('weightKg', '80');

    expect(response.body).toMatchObject({ statusCode: 400, message: 'Too many fields' });
  });

  it('rejects malformed multipart data', async () => {
    const response = await createAnalysisRequest(app).type('multipart/form-data; boundary=x').send('--x\r\n');

    expect(response.body).toMatchObject({ statusCode: 400, message: 'Multipart: Unexpected end of form' });
  });

  it.each(['png', 'webp', 'gif'] as const)('rejects a %s file that is declared as a JPEG', async (format) => {
    const response = await postPhoto(app, await sharp(photo).resize(64).toFormat(format).toBuffer());

    expect(response.body).toMatchObject({ statusCode: 415, message: 'photo is not a JPEG' });
  });

  it('rejects an empty file', async () => {
    const response = await postPhoto(app, Buffer.alloc(0));

    expect(response.body).toMatchObject({ statusCode: 415, message: 'photo is not a JPEG' });
  });

  it.each([20, 5000])('rejects a JPEG truncated to %i bytes', async (byteCount) => {
    const response = await postPhoto(app, photo.subarray(0, byteCount));

    expect(response.body).toMatchObject({ statusCode: 422, message: 'photo is a corrupt or truncated JPEG' });
  });

  it.each([
    [1025, 768],
    [768, 1025],
  ])('rejects a %ix%i photo', async (width, height) => {
    const response = await postPhoto(app, await createFlatJpeg('white', width, height));

    expect(response.body).toMatchObject({
      statusCode: 422,
      message: `photo is ${width}x${height} px; expected no side over 1024 px`,
    });
  });

  it.each([
    [1024, 1024],
    [1024, 1],
    [1, 1],
  ])('accepts a %ix%i photo', async (width, height) => {
    const response = await postPhoto(app, await createFlatJpeg('white', width, height));

    expect(response.status).toBe(200);
  });

  it('rejects a Content-Length over 2 MB before the body arrives', async () => {
    const response = await createAnalysisRequest(app).set('Content-Length', String(MAX_BODY_BYTES + 1));

    expect(response.body).toMatchObject({
      statusCode: 413,
      message: 'Request body is 2097153 bytes; expected at most 2097152',
    });
  });

  it('rejects a chunked upload over 2 MB', async () => {
    const form = new FormData();
    form.append('photo', new Blob([new Uint8Array(MAX_BODY_BYTES + 1)]), 'meal.jpg');
    const { body, headers } = new Response(form);
    const streamingOptions = { method: 'POST', body, headers, duplex: 'half' };

    const response = await fetch(`${await app.getUrl()}/meal-analysis`, streamingOptions);

    expect(await response.json()).toMatchObject({ statusCode: 413, message: 'File too large' });
  });
});
