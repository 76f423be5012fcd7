import { ConfigService } from '@nestjs/config';
import type { NestExpressApplication } from '@nestjs/platform-express';
import helmet from 'helmet';
import { getAllowedOrigins } from './config/cors.js';
import type { Environment } from './config/environment.js';

/** Applies the HTTP settings that the entry point and the end-to-end tests share. */
export function configureApp(app: NestExpressApplication): void {
  const config = app.get<ConfigService<Environment, true>>(ConfigService);
  const nodeEnv = config.get('NODE_ENV', { infer: true });

  // Express derives request.ip, the key of the rate limit, from X-Forwarded-For across this many hops.
  app.set('trust proxy', config.get('TRUSTED_PROXY_COUNT', { infer: true }));
  // Node stops enforcing requestTimeout once the server closes, so a stalled upload would block shutdown indefinitely.
  app.getHttpServer().setTimeout(config.get('SOCKET_TIMEOUT_SECONDS', { infer: true }) * 1000);
  app.use(helmet());
  app.enableCors({ origin: getAllowedOrigins(nodeEnv, config.get('CORS_ORIGINS', { infer: true })) });
}
