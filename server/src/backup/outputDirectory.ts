import { chmod, mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import {
  createDirectoryMediaStore,
  STAGING_PREFIX,
} from '../media/store/directoryMediaStore';
import type { MediaStore } from '../media/store/mediaStore';
import { OperatorError } from '../operatorError';

const DIRECTORY_MODE = 0o700;

/** Returns whether it had to create `directory`. */
async function prepareEmptyDirectory(directory: string): Promise<boolean> {
  try {
    const createdPath = await mkdir(directory, {
      recursive: true,
      mode: DIRECTORY_MODE,
    });
    if ((await readdir(directory)).length > 0)
      throw new Error(`${directory} is not empty`);
    await chmod(directory, DIRECTORY_MODE);
    // Fails if another command took the directory since the check.
    await mkdir(join(directory, STAGING_PREFIX), DIRECTORY_MODE);
    return createdPath !== undefined;
  } catch (error) {
    throw new OperatorError(`directory: ${(error as Error).message}`);
  }
}

/** Gives `write` a store in a new or empty `directory` that only this user can read. Removes its files if `write` fails. */
export async function writeOutputDirectory<Result>(
  directory: string,
  write: (output: MediaStore) => Promise<Result>,
): Promise<Result> {
  const isNew = await prepareEmptyDirectory(directory);
  const output = createDirectoryMediaStore(directory);
  try {
    const result = await write(output);
    await output.removePrefix(STAGING_PREFIX);
    return result;
  } catch (error) {
    const names = isNew ? ['.'] : await readdir(directory);
    for (const name of names)
      await rm(join(directory, name), { recursive: true });
    throw error;
  }
}
