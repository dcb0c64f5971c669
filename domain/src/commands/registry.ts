import type { z } from 'zod';
import { activityCommands } from './activities';
import { announcementCommands } from './announcements';
import { bulkDeleteCommands } from './bulkDeletes';
import { classCommands } from './classes';
import { copyCommands } from './copies';
import { erasureCommands } from './erasure';
import { evidenceCommands } from './evidence';
import { filingCommands } from './filings';
import { goalCommands } from './goals';
import { gradeCommands } from './grades';
import { matrixCommands } from './matrices';
import { moduleCommands } from './modules';
import { recentlyDeletedCommands } from './recentlyDeleted';
import { studentImportCommands } from './studentImport';
import { studentCommands } from './students';
import { trialCommands } from './trials';

/** Every command that a client may send. The names are stored in device outboxes, so they must not change. */
export const commands = {
  ...classCommands,
  ...studentCommands,
  ...studentImportCommands,
  ...evidenceCommands,
  ...filingCommands,
  ...bulkDeleteCommands,
  ...activityCommands,
  ...matrixCommands,
  ...gradeCommands,
  ...goalCommands,
  ...trialCommands,
  ...moduleCommands,
  ...announcementCommands,
  ...copyCommands,
  ...recentlyDeletedCommands,
  ...erasureCommands,
};

export type CommandName = keyof typeof commands;
export type CommandInput<Name extends CommandName> = z.input<
  (typeof commands)[Name]['inputSchema']
>;

/** A serialisable invocation of a command. */
export type CommandCall = {
  [Name in CommandName]: { name: Name; input: CommandInput<Name> };
}[CommandName];
