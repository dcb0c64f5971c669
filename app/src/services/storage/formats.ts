import type { AppServices } from '../types';

const STORAGE_KEY = 'formatVersions';

/** The versions that this release reads and writes. docs/reliability.md says when to raise one. */
export const FORMAT_VERSIONS = {
  session: 1,
  snapshot: 1,
  outbox: 1,
  captures: 1,
  noteDraft: 1,
} as const;

type FormatName = keyof typeof FORMAT_VERSIONS;

interface FormatUpgrade {
  format: FormatName;
  toVersion: number;
  /** Converts the data of every teacher on the device. It runs again after a kill or a failure. */
  convert(services: AppServices): Promise<void>;
}

/** One for each version above 1, oldest first. */
const FORMAT_UPGRADES: FormatUpgrade[] = [];

/** Thrown for stored data that only a newer release can read. That data is unchanged. */
export class NewerFormatError extends Error {
  override readonly name = 'NewerFormatError';
}

/** Must run under the storage lock, before any other access. A format without a stored version is at version 1. */
export async function upgradeStoredFormats(
  services: AppServices,
  upgrades = FORMAT_UPGRADES,
): Promise<void> {
  const { storage } = services;
  const storedVersions: Record<string, number> = JSON.parse(
    (await storage.getItem(STORAGE_KEY)) ?? '{}',
  );
  for (const [format, version] of Object.entries(storedVersions)) {
    const supportedVersion = FORMAT_VERSIONS[format as FormatName] ?? 0;
    if (version > supportedVersion) {
      throw new NewerFormatError(
        `${format}: stored version ${version} exceeds supported version ${supportedVersion}`,
      );
    }
  }
  for (const { format, toVersion, convert } of upgrades) {
    if ((storedVersions[format] ?? 1) >= toVersion) continue;
    await convert(services);
    storedVersions[format] = toVersion;
    await storage.setItem(STORAGE_KEY, JSON.stringify(storedVersions));
  }
}
