import type { z } from 'zod';
import type { Records } from '../records/records';
import type { RecordOf, Resource } from '../records/resources';

export interface CommandContext {
  /** With `generateId`, the default for what an API client may omit. The app always supplies its own times and ids. */
  now: string;
  generateId(): string;
  /** Whether the server recently went back to a backup, and after `instant` if that is given. Defaults to false. */
  wasRestoredSince?(instant: string | null): Promise<boolean>;
}

export interface Command<
  Schema extends z.ZodType = z.ZodType,
  R extends Resource = Resource,
> {
  /** The resource of the records that `apply` returns. */
  resource: R;
  inputSchema: Schema;
  /** Checks the rules, writes to `records`, and returns the records that the command was about. */
  apply(
    records: Records,
    input: z.output<Schema>,
    context: CommandContext,
  ): Promise<RecordOf<R> | RecordOf<R>[]>;
}

/** Infers the types of `apply` from `resource` and `inputSchema`. */
export function defineCommand<Schema extends z.ZodType, R extends Resource>(
  command: Command<Schema, R>,
): Command<Schema, R> {
  return command;
}
