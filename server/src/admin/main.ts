import { Refusal } from '@noticebook/domain';
import { Command } from 'commander';
import { OperatorError } from '../operatorError';
import { createTeacherCommand } from './teacherCommands';

const program = new Command('npm run admin --')
  .description(
    'Operates a Noticebook server. Reads the same settings as the server.',
  )
  .addCommand(createTeacherCommand());

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof OperatorError || error instanceof Refusal)
    program.error(`error: ${error.message}`);
  throw error;
}
