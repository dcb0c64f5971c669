import { text } from 'node:stream/consumers';
import { OperatorError } from '../../operatorError';
import type { MediaStore } from './mediaStore';

/** The version of the key layout in `mediaKeys.ts`. */
const LAYOUT_VERSION = 1;
/** A store without this object is at version 1. */
const VERSION_KEY = 'format-version';

/** Throws for a store in a newer release's layout, whose files the purge would take for abandoned ones. */
export async function assertSupportedLayout(store: MediaStore): Promise<void> {
  const content = await store.read(VERSION_KEY);
  const version = content ? Number(await text(content)) : 1;
  if (version <= LAYOUT_VERSION) return;
  throw new OperatorError(
    `A newer release of Noticebook wrote the media store: its ${VERSION_KEY} is ${version}, and this release supports ${LAYOUT_VERSION}. No file was changed. Run that release, or restore an earlier backup.`,
  );
}
