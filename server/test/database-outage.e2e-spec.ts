import type { NestExpressApplication } from '@nestjs/platform-express';
import request from 'supertest';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createPizzaJpeg } from './support/images.js';
import { postPhoto } from './support/requests.js';
import { createTemporaryDatabase, type TemporaryDatabase } from './support/temporary-database.js';
import { startTestApp } from './support/test-app.js';

const photo = await createPizzaJpeg();

describe('database outage', () => {
  let database: TemporaryDatabase;
  let app: NestExpressApplication;

  beforeEach(async () => {
    database = await createTemporaryDatabase();
    app = await startTestApp({ DATABASE_URL: database.url });
    await database.startOutage();
  });

  afterEach(async () => {
    await app.close();
    await database.drop();
  });

  it('returns 503 from POST /meal-analysis', async () => {
    const response = await postPhoto(app, photo);

    expect(response.body).toMatchObject({ statusCode: 503, message: 'The database is unavailable' });
  });

  it('returns 503 from GET /health', async () => {
    const response = await request(app.getHttpServer()).get('/health');

    expect(response.status).toBe(503);
  });

  it('omits the database name from GET /health', async () => {
    const databaseName = new URL(database.url).pathname.slice(1);

    const response = await request(app.getHttpServer()).get('/health');

    expect(response.text).not.toContain(databaseName);
  });

  it('recovers without a restart', async () => {
    await postPhoto(app, photo).expect(503);
    await database.endOutage();

    const response = await postPhoto(app, photo);

    expect(response.status).toBe(200);
  });
});
