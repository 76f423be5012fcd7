import { readFileSync } from 'node:fs';

import { replayInMemory } from './replayInMemory';
import type { ReplayedDay } from './replayScenario';
import { parseScenarios } from './scenario';

async function runReplayCommand(filePath: string | undefined): Promise<void> {
  if (filePath === undefined) throw new Error('Usage: npm run --silent replay -- FILE');
  const scenarios = parseScenarios(new TextDecoder().decode(readFileSync(filePath)));
  const results: ReplayedDay[][] = [];
  for (const scenario of scenarios) results.push(await replayInMemory(scenario));
  console.log(JSON.stringify(results, null, 2));
}

runReplayCommand(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
