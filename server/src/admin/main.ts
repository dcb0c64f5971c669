import { EXIT_CODES } from '../operatorError';
import { loadEnvironment } from '../settings';
import { runAdmin } from './runAdmin';

const { stdin, stdout, stderr } = process;
// A closed pipe, as in `log | head`, needs no stack trace.
stdout.on('error', () => process.exit(EXIT_CODES.failure));
process.exitCode = await runAdmin(process.argv.slice(2), {
  environment: loadEnvironment(),
  stdin,
  stdout,
  stderr,
});
