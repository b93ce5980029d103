import {formatError} from '../formatError';
import {COMMANDS, type Command} from './commands';

const USAGE = [
  'Usage: npm run admin -- COMMAND\n',
  ...COMMANDS.map(
    ({name, argument = '', summary}) => `  ${`${name} ${argument}`.padEnd(32)}${summary}`,
  ),
].join('\n');

const words = process.argv.slice(2);

function argumentsOf({name}: Command): string[] {
  return words.slice(name.split(' ').length);
}

function isTyped(command: Command): boolean {
  return (
    command.name.split(' ').every((word, index) => word === words[index]) &&
    argumentsOf(command).length <= (command.argument ? 1 : 0)
  );
}

const command = COMMANDS.find(isTyped);

if (words.some(word => ['help', '--help', '-h'].includes(word))) {
  console.log(USAGE);
} else if (command) {
  await command.run(...argumentsOf(command)).catch((error: unknown) => {
    console.error(formatError(error));
    process.exit(1);
  });
} else {
  console.error(words.length > 0 ? `No such command: ${words.join(' ')}\n\n${USAGE}` : USAGE);
  process.exitCode = 2;
}
