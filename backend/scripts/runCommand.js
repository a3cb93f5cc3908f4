import { parseArgs } from 'node:util';
import { createContextFromEnvironment } from '../createContext.js';

/**
 * Runs an operator command against the project that the environment names. `run(context, args)`
 * gets the result of `parseArgs` for `options`, and may return an exit code. An error is printed
 * as one line and exits with 2.
 */
export async function runCommand({ usage, options = {}, run }) {
  try {
    const args = parseArgs({
      options: { ...options, help: { type: 'boolean' } },
      allowPositionals: true,
    });
    if (args.values.help) {
      console.log(usage);
      return;
    }
    const context = createContextFromEnvironment();
    process.exitCode = (await run(context, args)) ?? 0;
  } catch (error) {
    console.error(`${error.message}\n${usage}`);
    process.exitCode = 2;
  }
}
