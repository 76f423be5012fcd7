import type { NestExpressApplication } from '@nestjs/platform-express';
import request from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createFlatJpeg } from './support/images.js';
import { postPhoto } from './support/requests.js';
import { startTestApp } from './support/test-app.js';

const photo = await createFlatJpeg('white');

async function startRateLimitedApp(trustedProxyCount: number): Promise<NestExpressApplication> {
  const app = await startTestApp({ RATE_LIMIT_REQUEST_COUNT: 1, TRUSTED_PROXY_COUNT: trustedProxyCount });
  onTestFinished(() => app.close());
  return app;
}

describe('rate limit', () => {
  it('returns 429 above RATE_LIMIT_REQUEST_COUNT', async () => {
    const app = await startRateLimitedApp(0);
    await postPhoto(app, photo);

    const response = await postPhoto(app, photo);

    expect(response.body).toMatchObject({ statusCode: 429, message: 'Rate limit exceeded' });
  });

  it('sets Retry-After on a 429 response', async () => {
    const app = await startRateLimitedApp(0);
    await postPhoto(app, photo);

    const response = await postPhoto(app, photo);

    expect(response.headers).toHaveProperty('retry-after');
  });

  it('ignores X-Forwarded-For when no proxy is trusted', async () => {
    const app = await startRateLimitedApp(0);
    await postPhoto(app, photo).set('X-Forwarded-For', '192.0.2.1');

    const response = await postPhoto(app, photo).set('X-Forwarded-For', '192.0.2.2');

    expect(response.status).toBe(429);
  });

  it('counts clients separately behind a trusted proxy', async () => {
    const app = await startRateLimitedApp(1);
    await postPhoto(app, photo).set('X-Forwarded-For', '192.0.2.1');

    const response = await postPhoto(app, photo).set('X-Forwarded-For', '192.0.2.2');

    expect(response.status).toBe(200);
  });

  it('ignores addresses that a client prepends to X-Forwarded-For', async () => {
    const app = await startRateLimitedApp(1);
    await postPhoto(app, photo).set('X-Forwarded-For', '192.0.2.1');

    const response = await postPhoto(app, photo).set('X-Forwarded-For', '192.0.2.2, 192.0.2.1');

    expect(response.status).toBe(429);
  });

  it('does not apply to GET /health', async () => {
    const app = await startRateLimitedApp(0);
    await request(app.getHttpServer()).get('/health');

    const response = await request(app.getHttpServer()).get('/health');

    expect(response.status).toBe(200);
  });
});
