// Fails when a bundle from `npm run export:release` holds a module that must not ship.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const UNSHIPPED_PATH_PATTERN = /^\/?(dev|test|e2e)\/|\.test\.tsx?$/;

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.map'));
  if (!sourceMapName) throw new Error(`No source map in ${bundleDirectory}`);

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8'),
  );
  if (!sources.includes('/src/AppRoot.tsx'))
    throw new Error(`The ${platform} source map does not list /src/AppRoot.tsx`);
  const unshippedSources = sources.filter((source) => UNSHIPPED_PATH_PATTERN.test(source));
  if (unshippedSources.length > 0) throw new Error(`The ${platform} bundle includes ${unshippedSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or e2e/`);
}
