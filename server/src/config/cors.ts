import type { Environment } from './environment.js';

const LOCALHOST_ORIGIN_PATTERN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Returns configuredOrigins, plus every localhost origin unless nodeEnv is production. */
export function getAllowedOrigins(nodeEnv: Environment['NODE_ENV'], configuredOrigins: string[]): (string | RegExp)[] {
  return nodeEnv === 'production' ? configuredOrigins : [...configuredOrigins, LOCALHOST_ORIGIN_PATTERN];
}
