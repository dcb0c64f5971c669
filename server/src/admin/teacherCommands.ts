import { text } from 'node:stream/consumers';
import { Command } from 'commander';
import { addTeacher } from '../auth/teachers';
import { runWithDatabase } from './runWithDatabase';

/** Drops the line ending that `echo` or a file adds. Other white space is part of the password. */
async function readPassword(): Promise<string> {
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}

async function runAddTeacher(
  email: string,
  options: { name: string },
): Promise<void> {
  const password = await readPassword();
  const teacher = await runWithDatabase(database =>
    addTeacher(database, { email, displayName: options.name, password }),
  );
  process.stdout.write(
    `Added teacher ${teacher.email} with id ${teacher.id}\n`,
  );
}

export function createTeacherCommand(): Command {
  const command = new Command('teacher').description('manage teacher accounts');
  command
    .command('add')
    .description('create an account')
    .argument('<email>', 'the address that the teacher signs in with')
    .requiredOption('--name <name>', 'the name that the app shows')
    .requiredOption('--password-stdin', 'read the password from standard input')
    .action(runAddTeacher);
  return command;
}
