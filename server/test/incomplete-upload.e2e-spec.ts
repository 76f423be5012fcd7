import { once } from 'node:events';
import { type ClientRequest, request } from 'node:http';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createAnalysisRequest } from './support/requests.js';
import { startTestApp } from './support/test-app.js';

/** Sends the first line of a multipart body and resolves once the server has begun to read it. */
async function startUpload(app: NestExpressApplication): Promise<ClientRequest> {
  const clientRequest = request(`${await app.getUrl()}/meal-analysis`, {
    method: 'POST',
    headers: { 'Content-Type': 'multipart/form-data; boundary=x' },
  });
  const bodyReadEvent = new Promise((resolve) => {
    app.getHttpServer().once('request', (serverRequest) => serverRequest.once('resume', resolve));
  });
  clientRequest.write('--x\r\n');
  await bodyReadEvent;
  return clientRequest;
}

describe('incomplete upload', () => {
  it('is not logged as a server error when the client aborts it', async () => {
    const app = await startTestApp();
    onTestFinished(() => app.close());
    const writeLog = vi.fn<() => void>();
    app.useLogger({ log: writeLog, error: writeLog, warn: writeLog });
    const clientRequest = await startUpload(app);

    await once(clientRequest.destroy(), 'error');
    // The server handles the closed connection before it answers a later request.
    await createAnalysisRequest(app);

    expect(writeLog).not.toHaveBeenCalled();
  });

  it('is disconnected after SOCKET_TIMEOUT_SECONDS, so that shutdown completes', async () => {
    const app = await startTestApp({ SOCKET_TIMEOUT_SECONDS: 1 });
    const errorEvent = once(await startUpload(app), 'error');

    await app.close();

    expect(await errorEvent).toMatchObject([{ code: 'ECONNRESET' }]);
  });
});
