import { readFileSync } from 'node:fs';

import { runScenario, type ScenarioResult } from './runScenario';
import { parseScenarios, ScenarioError } from './scenarioSchema';

function readJsonFile(filePath: string): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(readFileSync(filePath)));
  } catch (error) {
    throw new ScenarioError(`Cannot read "${filePath}" as UTF-8 JSON: ${String(error)}`);
  }
}

async function simulateFile(filePath: string | undefined): Promise<void> {
  if (filePath === undefined) throw new ScenarioError('Usage: npm run simulate -- FILE');
  const results: ScenarioResult[] = [];
  for (const scenario of parseScenarios(readJsonFile(filePath))) {
    process.env.TZ = scenario.given.timeZone ?? 'UTC';
    results.push(await runScenario(scenario, console.error));
  }
  console.log(JSON.stringify(results));
}

simulateFile(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof ScenarioError ? error.message : error);
  process.exitCode = 1;
});
