import type { Command } from 'commander';
import { readAuditEvents } from '../database/auditLog';
import type { AdminContext } from './adminContext';

export function addLogCommand(program: Command, context: AdminContext): void {
  program
    .command('log')
    .description(
      'print sign-ins and operator actions as JSON lines, oldest first',
    )
    .action(async () => {
      for await (const event of readAuditEvents(await context.openDatabase()))
        await context.printLine(JSON.stringify(event));
    });
}
