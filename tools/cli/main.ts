import {readdirSync} from 'node:fs';
import path from 'node:path';

import type {Command} from 'commander';

const COMMANDS_DIRECTORY = path.join(__dirname, 'commands');

/** Each directory under commands/ is one command. Only the requested one is loaded. */
async function main(): Promise<void> {
  const [commandName, ...commandArguments] = process.argv.slice(2);
  const commandNames = readdirSync(COMMANDS_DIRECTORY);
  if (!commandNames.includes(commandName)) {
    throw new Error(
      `Usage: npm run -s cli -- COMMAND [--help]\nCommands: ${commandNames.join(', ')}`,
    );
  }
  const {command}: {command: Command} = require(
    path.join(COMMANDS_DIRECTORY, commandName),
  );
  await command.name(commandName).parseAsync(commandArguments, {from: 'user'});
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
