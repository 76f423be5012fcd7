import request from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startTestApp } from './support/test-app.js';

describe('GET /health', () => {
  it('reports the database as up', async () => {
    const app = await startTestApp();
    onTestFinished(() => app.close());

    const response = await request(app.getHttpServer()).get('/health');

    expect(response.status).toBe(200);
    expect(response.body).toMatchObject({ status: 'ok', details: { database: { status: 'up' } } });
  });
});
