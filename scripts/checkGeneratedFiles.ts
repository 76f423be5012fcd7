// Fails when regenerating the migrations or the API types changes them.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_FILES = {
  'generate:migrations': 'src/db/migrations.generated.ts',
  'generate:api': 'src/types/api.generated.ts',
};

for (const [scriptName, filePath] of Object.entries(GENERATED_FILES)) {
  const previousContent = readFileSync(filePath, 'utf8');
  execSync(`npm run ${scriptName}`);
  if (readFileSync(filePath, 'utf8') !== previousContent) {
    throw new Error(`${filePath} was out of date; commit the output of \`npm run ${scriptName}\``);
  }
}
