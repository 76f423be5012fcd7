import { defineConfig } from 'vitest/config';
import { getTestDatabaseUrl } from './test/support/test-database.js';

export default defineConfig({
  test: {
    include: ['{src,scripts}/**/*.spec.ts', 'test/**/*.e2e-spec.ts'],
    globalSetup: 'test/support/global-setup.ts',
    env: { DATABASE_URL: getTestDatabaseUrl() },
    // Inference threads inherit this loader. They run outside Vitest's transform and import TypeScript source.
    execArgv: ['--import', '@swc-node/register/esm-register'],
    unstubEnvs: true,
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
