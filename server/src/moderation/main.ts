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

main().catch((error: Error) => {
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
});
