import { getErrorMessage } from './fieldErrors';
import { runBookCommand } from './runBookCommand';

// npm runs a script in the project root, and passes the caller's directory as INIT_CWD.
const callerDirectory = process.env.INIT_CWD ?? process.cwd();

runBookCommand(process.argv.slice(2), callerDirectory).then(
  (output) => process.stdout.write(output),
  (error: unknown) => {
    console.error(getErrorMessage(error).replace(/\s+/g, ' '));
    process.exitCode = 1;
  },
);
