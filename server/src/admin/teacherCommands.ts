import { Option, type Command } from 'commander';
import type { AdminContext } from './adminContext';
import { languageOption, yesOption } from './options';
import {
  runAdd,
  runDelete,
  runDisable,
  runEnable,
  runImport,
  runLink,
  runList,
  runResetPassword,
  runRevokeDevices,
} from './teacherActions';

const passwordOption = new Option(
  '--password-stdin',
  'read a password from standard input instead of issuing a sign-in link',
);

export function addTeacherCommands(
  program: Command,
  context: AdminContext,
): void {
  const command = program
    .command('teacher')
    .description('manage teacher accounts');
  const addAccountCommand = (name: string, description: string): Command =>
    command
      .command(name)
      .description(description)
      .argument('<email>', 'the address that the teacher signs in with');

  addAccountCommand('add', 'create an account')
    .requiredOption('--name <name>', 'the name that the app shows')
    .addOption(passwordOption)
    .addOption(languageOption)
    .action(runAdd.bind(null, context));
  command
    .command('import')
    .description('create the accounts in a file, all or none')
    .argument(
      '<file>',
      'CSV, TSV or xlsx with the columns Email, Name (or First name and Last name) and optionally Password',
    )
    .addOption(languageOption)
    .action(runImport.bind(null, context));
  command
    .command('list')
    .description('list the accounts, separated by tabs')
    .action(runList.bind(null, context));
  addAccountCommand(
    'link',
    'mail a new sign-in link, or print it without SMTP_URL',
  )
    .addOption(languageOption)
    .action(runLink.bind(null, context));
  addAccountCommand(
    'reset-password',
    'replace the password with a sign-in link or a new password, and revoke every device',
  )
    .addOption(passwordOption)
    .addOption(languageOption)
    .action(runResetPassword.bind(null, context));
  addAccountCommand(
    'revoke-devices',
    'sign every device out, which removes its synced data',
  ).action(runRevokeDevices.bind(null, context));
  addAccountCommand(
    'disable',
    'refuse sign-in and revoke every device, keeping the records',
  ).action(runDisable.bind(null, context));
  addAccountCommand('enable', 'allow sign-in again').action(
    runEnable.bind(null, context),
  );
  addAccountCommand('delete', 'delete the account with its records and media')
    .addOption(yesOption)
    .action(runDelete.bind(null, context));
}
