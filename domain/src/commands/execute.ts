import type { RecordChange, RecordReader } from '../records/records';
import { RecordTransaction } from '../records/recordTransaction';
import type { RecordOf, Resource } from '../records/resources';
import { parseInput } from '../validation';
import type { Command, CommandContext } from './command';

export interface CommandResult {
  /** Everything that the command wrote, for the caller to store. */
  changes: RecordChange[];
  /** The records that the command was about, of the command's `resource`. */
  records: RecordOf<Resource>[];
}

/** Validates `input` and applies `command` without modifying `reader`. Throws a `Refusal`. */
export async function executeCommand(
  reader: RecordReader,
  command: Command,
  input: unknown,
  context: CommandContext,
): Promise<CommandResult> {
  const transaction = new RecordTransaction(reader);
  const result = await command.apply(
    transaction,
    parseInput(command.inputSchema, input),
    context,
  );
  return { changes: transaction.getChanges(), records: [result].flat() };
}
