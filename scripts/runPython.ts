import { loadEnvironmentFile } from './support/environment';
import { runScript, waitForSuccess } from './support/processes';
import { spawnPythonModule } from './support/python';

/** Usage: tsx scripts/runPython.ts MODULE [ARGUMENT...] */
async function runPythonModule(): Promise<void> {
  loadEnvironmentFile();
  const [moduleName = '', ...args] = process.argv.slice(2);
  await waitForSuccess(spawnPythonModule(moduleName, args), moduleName);
}

runScript(runPythonModule);
