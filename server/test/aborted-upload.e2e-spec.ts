import { once } from 'node:events';
import { request } from 'node:http';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createAnalysisRequest } from './support/requests.js';
import { startTestApp } from './support/test-app.js';

/** Starts an upload and closes the connection once the server has begun to read the body. */
async function abortUpload(app: NestExpressApplication): Promise<void> {
  const clientRequest = request(`${await app.getUrl()}/meal-analysis`, {
    method: 'POST',
    headers: { 'Content-Type': 'multipart/form-data; boundary=x' },
  });
  const bodyReadEvent = new Promise((resolve) => {
    app.getHttpServer().once('request', (serverRequest) => serverRequest.once('resume', resolve));
  });
  clientRequest.write('--x\r\n');
  await bodyReadEvent;
  await once(clientRequest.destroy(), 'error');
}

describe('aborted upload', () => {
  it('is not logged as a server error', async () => {
    const app = await startTestApp();
    onTestFinished(() => app.close());
    const writeLog = vi.fn<() => void>();
    app.useLogger({ log: writeLog, error: writeLog, warn: writeLog });

    await abortUpload(app);
    // The server handles the closed connection before it answers a later request.
    await createAnalysisRequest(app);

    expect(writeLog).not.toHaveBeenCalled();
  });
});
