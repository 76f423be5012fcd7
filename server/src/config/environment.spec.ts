import { describe, expect, it } from 'vitest';
import { parseEnvironment } from './environment.js';

describe('parseEnvironment', () => {
  it('defaults DATABASE_URL outside production', () => {
    expect(parseEnvironment({}).DATABASE_URL).toBe('postgres://postgres:postgres@localhost:5432/evenday');
  });

  it('requires DATABASE_URL in production', () => {
    expect(() => parseEnvironment({ NODE_ENV: 'production' })).toThrow('DATABASE_URL: required');
  });

  it('defaults PORT to 3000', () => {
    expect(parseEnvironment({}).PORT).toBe(3000);
  });

  it('converts PORT to a number', () => {
    expect(parseEnvironment({ PORT: '8080' }).PORT).toBe(8080);
  });

  it('splits CORS_ORIGINS on commas', () => {
    const environment = parseEnvironment({ CORS_ORIGINS: 'https://a.example.com, https://b.example.com' });

    expect(environment.CORS_ORIGINS).toEqual(['https://a.example.com', 'https://b.example.com']);
  });

  it.each([
    ['DATABASE_URL', 'not a url'],
    ['DATABASE_URL', 'mysql://localhost/evenday'],
    ['DATABASE_URL', 'postgres://localhost'],
    ['PORT', 'abc'],
    ['PORT', '70000'],
    ['CORS_ORIGINS', '*'],
    ['CORS_ORIGINS', 'https://example.com/path'],
    ['TRUSTED_PROXY_COUNT', 'true'],
    ['SOCKET_TIMEOUT_SECONDS', '0'],
    ['RATE_LIMIT_REQUEST_COUNT', '0'],
    ['RATE_LIMIT_WINDOW_SECONDS', '-1'],
    ['INFERENCE_WORKER_COUNT', '1.5'],
    ['INFERENCE_QUEUE_SIZE', '0'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => parseEnvironment({ [name]: value })).toThrow(name);
  });
});
