import {
  idSchema,
  listPurgedEvidenceIds,
  type Command,
} from '@noticebook/domain';
import { z } from 'zod';
import type { Database } from '../database/tables';
import type {
  CommitEvent,
  TeacherWorkspace,
} from '../records/teacherWorkspace';
import type { Workspaces } from '../records/workspaces';
import { findMediaRecord } from './findMediaRecord';
import {
  getEvidencePrefix,
  getPartsPrefix,
  isThumbnailKey,
  type MediaOwner,
} from './mediaKeys';
import type { MediaStore, StoredObject } from './store/mediaStore';

/** A device that is offline for longer restarts its upload from the first part. */
const RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

export async function removeDeletedMedia(
  store: MediaStore,
  { teacherId, changes }: CommitEvent,
): Promise<void> {
  for (const evidenceId of listPurgedEvidenceIds(changes))
    await store.removePrefix(getEvidencePrefix({ teacherId, evidenceId }));
}

/** Returns the objects that `evidence` does not use, or none if any of them was written after `cutoff`. */
async function findExpiredObjects(
  store: MediaStore,
  owner: MediaOwner,
  evidence: { remotePath: string | null } | undefined,
  cutoff: Date,
): Promise<StoredObject[]> {
  const objects = [
    ...(await store.listObjects(getEvidencePrefix(owner))),
    ...(await store.listObjects(getPartsPrefix(owner))),
  ];
  const unusedObjects = objects.filter(
    ({ key }) =>
      !evidence || (key !== evidence.remotePath && !isThumbnailKey(owner, key)),
  );
  return unusedObjects.every(object => object.modifiedAt < cutoff)
    ? unusedObjects
    : [];
}

async function purgeEvidenceObjects(
  store: MediaStore,
  workspace: TeacherWorkspace,
  evidenceId: string,
  cutoff: Date,
): Promise<number> {
  const owner = { teacherId: workspace.teacherId, evidenceId };
  const unlockedEvidence = await findMediaRecord(
    workspace.createReader(),
    evidenceId,
  );
  let expiredObjects = await findExpiredObjects(
    store,
    owner,
    unlockedEvidence,
    cutoff,
  );
  if (expiredObjects.length === 0) return 0;

  // Decides again under the teacher's lock, so that no upload attaches a file that is being removed.
  const purgeCommand: Command = {
    resource: 'evidence',
    inputSchema: z.object({}),
    async apply(records) {
      const evidence = await findMediaRecord(records, evidenceId);
      expiredObjects = await findExpiredObjects(store, owner, evidence, cutoff);
      for (const { key } of expiredObjects) await store.remove(key);
      if (!evidence && expiredObjects.length > 0) {
        await store.removePrefix(getEvidencePrefix(owner));
      }
      return [];
    },
  };
  await workspace.runCommand(purgeCommand, {});
  return expiredObjects.length;
}

/**
 * Removes abandoned parts and files that no record names, and returns their count. It visits only
 * teachers in the database, so a server that was given the wrong database removes no media.
 */
export async function purgeMedia(
  services: { store: MediaStore; database: Database; workspaces: Workspaces },
  now = new Date(),
): Promise<number> {
  const { store, database, workspaces } = services;
  const cutoff = new Date(now.getTime() - RETENTION_MS);
  await store.purgeStaged(cutoff);
  const teachers = await database.selectFrom('teachers').select('id').execute();
  let removedCount = 0;
  for (const teacher of teachers) {
    const workspace = workspaces.open(teacher.id);
    for (const evidenceId of await store.listSegments(teacher.id)) {
      if (!idSchema.safeParse(evidenceId).success) continue;
      removedCount += await purgeEvidenceObjects(
        store,
        workspace,
        evidenceId,
        cutoff,
      );
    }
  }
  return removedCount;
}
