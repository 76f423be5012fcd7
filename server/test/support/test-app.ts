import { ConfigService } from '@nestjs/config';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { Test } from '@nestjs/testing';
import { AppModule } from '../../src/app.module.js';
import { type Environment, parseEnvironment } from '../../src/config/environment.js';
import { configureApp } from '../../src/configure-app.js';

/** Starts the application on an ephemeral loopback port with the test database, default settings and overrides. */
export async function startTestApp(overrides: Partial<Environment> = {}): Promise<NestExpressApplication> {
  const environment: Environment = {
    ...parseEnvironment({ NODE_ENV: 'test', DATABASE_URL: process.env.DATABASE_URL, INFERENCE_WORKER_COUNT: 1 }),
    ...overrides,
  };
  const testingModule = await Test.createTestingModule({ imports: [AppModule] })
    .overrideProvider(ConfigService)
    .useValue({ get: (name: keyof Environment) => environment[name] })
    .compile();

  const app = testingModule.createNestApplication<NestExpressApplication>({ bodyParser: false, logger: false });
  configureApp(app);
  await app.listen(0, '127.0.0.1');
  return app;
}
