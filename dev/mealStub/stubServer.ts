import { createServer, type Server } from 'node:http';

interface StubReply {
  statusCode: number;
  body: object;
  delayMs?: number;
}

const SUGGESTION = {
  suggestion: 'Add a palm of protein, like eggs or tofu.',
  reason: 'Keeps you fuller until dinner.',
};

/** The first path segment selects the reply, so each reply has a base URL of its own. */
const REPLIES_BY_PATH: Record<string, StubReply> = {
  '/food/meal-analysis': { statusCode: 200, body: SUGGESTION },
  '/noFood/meal-analysis': { statusCode: 200, body: { noFood: true } },
  '/error/meal-analysis': { statusCode: 500, body: { message: 'Internal server error' } },
  '/delayed/meal-analysis': { statusCode: 200, body: SUGGESTION, delayMs: 25_000 },
};
const NOT_FOUND_REPLY: StubReply = { statusCode: 404, body: { message: 'Not found' } };

export function createMealStubServer(): Server {
  return createServer((request, response) => {
    const { statusCode, body, delayMs } = REPLIES_BY_PATH[request.url ?? ''] ?? NOT_FOUND_REPLY;
    const headers = { 'Content-Type': 'application/json', 'Access-Control-Allow-Origin': '*' };
    request.resume().on('end', () => {
      const timeoutId = setTimeout(() => response.writeHead(statusCode, headers).end(JSON.stringify(body)), delayMs);
      response.on('close', () => clearTimeout(timeoutId));
    });
  });
}
