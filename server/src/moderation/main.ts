import {parseConfig} from '../config';
import {closeContext, createContext} from '../context';
import {runModerationCommand} from './commands';

async function main(): Promise<void> {
  const context = await createContext(parseConfig(process.env), {});
  try {
    const output = await runModerationCommand(context, process.argv.slice(2));
    process.stdout.write(`${output}\n`);
  } finally {
    await closeContext(context);
  }
}

main().catch((error: NodeJS.ErrnoException) => {
  // A refused connection to a host with several addresses has only a code.
  process.stderr.write(`${error.message || error.code}\n`);
  process.exitCode = 1;
});
