import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { parseEnvironment } from '../src/config/environment.js';
import { createPizzaJpeg } from './support/images.js';
import { postPhoto } from './support/requests.js';
import { startTestApp } from './support/test-app.js';

const photo = await createPizzaJpeg();

describe('POST /meal-analysis privacy', () => {
  it.each([
    ['an accepted', photo],
    ['a rejected', photo.subarray(0, 5000)],
  ])('logs nothing for %s photo', async (_description, upload) => {
    const app = await startTestApp();
    onTestFinished(() => app.close());
    const writeLog = vi.fn<() => void>();
    app.useLogger({ log: writeLog, error: writeLog, warn: writeLog, debug: writeLog, verbose: writeLog });

    await postPhoto(app, upload);

    expect(writeLog).not.toHaveBeenCalled();
  });

  it('succeeds on a read-only database connection', async () => {
    const readOnlyUrl = new URL(parseEnvironment(process.env).DATABASE_URL);
    readOnlyUrl.searchParams.set('options', '-c default_transaction_read_only=on');
    const app = await startTestApp({ DATABASE_URL: readOnlyUrl.href });
    onTestFinished(() => app.close());

    const response = await postPhoto(app, photo);

    expect(response.body).toHaveProperty('suggestion');
  });

  it('leaves no temporary file', async () => {
    const temporaryDirectory = await mkdtemp(join(tmpdir(), 'evenday-'));
    onTestFinished(() => rm(temporaryDirectory, { recursive: true }));
    vi.stubEnv('TMPDIR', temporaryDirectory);
    const app = await startTestApp();
    onTestFinished(() => app.close());
    const initialEntries = await readdir(temporaryDirectory);

    await postPhoto(app, photo).expect(200);

    expect(await readdir(temporaryDirectory)).toEqual(initialEntries);
  });
});
