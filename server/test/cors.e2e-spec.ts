import request from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import type { Environment } from '../src/config/environment.js';
import { startTestApp } from './support/test-app.js';

async function isOriginAllowed(origin: string, overrides: Partial<Environment>): Promise<boolean> {
  const app = await startTestApp(overrides);
  onTestFinished(() => app.close());
  const response = await request(app.getHttpServer()).get('/health').set('Origin', origin);
  return response.headers['access-control-allow-origin'] === origin;
}

describe('CORS', () => {
  it.each(['http://localhost:8081', 'http://127.0.0.1:4173'])('allows %s in development', async (origin) => {
    expect(await isOriginAllowed(origin, { NODE_ENV: 'development' })).toBe(true);
  });

  it('rejects a host name that only starts with localhost', async () => {
    expect(await isOriginAllowed('http://localhost.example.com', { NODE_ENV: 'development' })).toBe(false);
  });

  it('rejects localhost in production', async () => {
    expect(await isOriginAllowed('http://localhost:8081', { NODE_ENV: 'production' })).toBe(false);
  });

  it('allows an origin from CORS_ORIGINS in production', async () => {
    const origin = 'https://preview.example.com';

    expect(await isOriginAllowed(origin, { NODE_ENV: 'production', CORS_ORIGINS: [origin] })).toBe(true);
  });
});
