import { once } from 'node:events';
import { createServer } from 'node:http';

import { createMealStubServer } from '../../../dev/mealStub/stubServer';

import { createHttpMealClient } from './httpMealClient';

let server;

afterEach(() => server.close());

async function analyzeWith(testServer, basePath, signal = new AbortController().signal) {
  server = testServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const client = createHttpMealClient({
    getBaseUrl: () => `http://127.0.0.1:${server.address().port}${basePath}`,
    createPhotoPart: async () => new Blob(['photo'], { type: 'image/jpeg' }),
  });
  return client.analyzePhoto('file:///photo.jpg', signal);
}

it('returns a suggestion with its reason', async () => {
  expect(await analyzeWith(createMealStubServer(), '/food')).toEqual({
    suggestion: expect.stringContaining('protein'),
    reason: 'Keeps you fuller until dinner.',
  });
});

it('returns noFood', async () => {
  expect(await analyzeWith(createMealStubServer(), '/noFood')).toEqual({ noFood: true });
});

it.each([
  [500, '/error'],
  [404, '/unknown'],
])('rejects on status %d', async (status, basePath) => {
  await expect(analyzeWith(createMealStubServer(), basePath)).rejects.toMatchObject({ status });
});

it('rejects a reply that takes over 20 s', async () => {
  await expect(analyzeWith(createMealStubServer(), '/delayed')).rejects.toThrow('timeout of 20000ms');
});

it('rejects when the request is aborted', async () => {
  await expect(analyzeWith(createMealStubServer(), '/delayed', AbortSignal.abort())).rejects.toThrow('canceled');
});

it.each(['<html>Sign in to this network</html>', '{"suggestion":"Add beans"}', '{"noFood":false}'])(
  'rejects the malformed reply %s',
  async (body) => {
    const malformedServer = createServer((_request, response) => response.end(body));

    await expect(analyzeWith(malformedServer, '')).rejects.toHaveProperty('issues');
  },
);
