import { Refusal } from '@noticebook/domain';
import { Command, CommanderError } from 'commander';
import { StorageFullError } from '../media/store/mediaStore';
import { describeS3Error } from '../media/store/openMediaStore';
import { getS3StatusCode } from '../media/store/s3MediaStore';
import { EXIT_CODES, OperatorError } from '../operatorError';
import { AdminContext, type AdminProcess } from './adminContext';
import { addBackupCommands } from './backupCommands';
import { addLogCommand } from './logCommand';
import { addMailCommands } from './mailCommands';
import { addStudentCommands } from './studentCommands';
import { addTeacherCommands } from './teacherCommands';

const EXIT_CODE_HELP = `
Exit codes:
  0  done
  ${EXIT_CODES.failure}  a setting or value was refused, or a service failed
  ${EXIT_CODES.usage}  wrong usage, or a missing confirmation
  ${EXIT_CODES.notFound}  no such teacher, student or backup
  ${EXIT_CODES.damagedData}  a damaged backup, or media files are missing`;

/** Returns undefined for a defect, whose stack trace should be printed. */
function convertToOperatorError(error: unknown): OperatorError | undefined {
  if (error instanceof OperatorError) return error;
  if (error instanceof StorageFullError)
    return new OperatorError('The destination has no free space');
  if (getS3StatusCode(error)) return new OperatorError(describeS3Error(error));
  const isSystemError = error instanceof Error && 'syscall' in error;
  return error instanceof Refusal || isSystemError
    ? new OperatorError((error as Error).message)
    : undefined;
}

/** Runs one command line and returns its exit code. */
export async function runAdmin(
  parameters: string[],
  process: AdminProcess,
): Promise<number> {
  const context = new AdminContext(process);
  const program = new Command('npm run admin --')
    .description(
      'Operates a Noticebook server. Reads the same settings as the server.',
    )
    .addHelpText('after', EXIT_CODE_HELP)
    .showSuggestionAfterError(false)
    .exitOverride()
    .configureOutput({
      writeOut: output => process.stdout.write(output),
      writeErr: output => process.stderr.write(output),
    });
  addTeacherCommands(program, context);
  addStudentCommands(program, context);
  addBackupCommands(program, context);
  addMailCommands(program, context);
  addLogCommand(program, context);

  try {
    await program.parseAsync(parameters, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError)
      return error.exitCode === 0 ? 0 : EXIT_CODES.usage;
    const operatorError = convertToOperatorError(error);
    if (!operatorError) throw error;
    process.stderr.write(`error: ${operatorError.message}\n`);
    return operatorError.exitCode;
  } finally {
    await context.close();
  }
}
