import request from 'supertest';
import { DataSource } from 'typeorm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from './support/temporary-database.js';
import { startTestApp } from './support/test-app.js';

describe('GET /health', () => {
  it('reports the database as up', async () => {
    const app = await startTestApp();
    onTestFinished(() => app.close());

    const response = await request(app.getHttpServer()).get('/health');

    expect(response.status).toBe(200);
    expect(response.body).toMatchObject({ status: 'ok', details: { database: { status: 'up' } } });
  });

  it('returns 503 when the suggestions table is missing', async () => {
    const database = await createTemporaryDatabase();
    onTestFinished(() => database.drop());
    const app = await startTestApp({ DATABASE_URL: database.url });
    onTestFinished(() => app.close());
    await app.get(DataSource).query('DROP TABLE suggestions');

    const response = await request(app.getHttpServer()).get('/health');

    expect(response.status).toBe(503);
  });
});
