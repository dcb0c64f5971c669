import { loadEnvironment } from '../settings';
import { runAdmin } from './runAdmin';

const { stdin, stdout, stderr } = process;
process.exitCode = await runAdmin(process.argv.slice(2), {
  environment: loadEnvironment(),
  stdin,
  stdout,
  stderr,
});
