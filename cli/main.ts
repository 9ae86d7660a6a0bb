#!/usr/bin/env node
import { version } from '../package.json';
import { HELP, parseCommand, UsageError } from './arguments';
import { exportFile, importFiles, replayFiles } from './commands';
import { print, printError } from './output';

const EXIT = { ok: 0, fileFailed: 1, usage: 2 };

/** False when a file failed. */
async function run(args: string[]): Promise<boolean> {
  const command = parseCommand(args);
  switch (command.name) {
    case 'help':
    case 'version':
      await print(command.name === 'help' ? HELP : `${version}\n`);
      return true;
    case 'replay':
      return replayFiles(command.files, command.options);
    case 'import':
      return importFiles(command.files);
    case 'export':
      return exportFile(command.file, command.format, command.options);
  }
}

// Setting the status, and never calling `process.exit`, lets a pipe take all of the output.
run(process.argv.slice(2)).then(
  ok => (process.exitCode = ok ? EXIT.ok : EXIT.fileFailed),
  (error: Error) => {
    const usage = error instanceof UsageError;
    printError(usage ? `${error.message}\nSee ski-coach --help.` : error.message);
    process.exitCode = usage ? EXIT.usage : EXIT.fileFailed;
  },
);
