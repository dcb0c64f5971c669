import type { IncomingMessage } from 'node:http';
import {
  attachMediaCommand,
  Refusal,
  type Evidence,
  type MediaKind,
  type SyncCursor,
  type UploadPart,
  type UploadResponse,
} from '@noticebook/domain';
import {
  createInvalidUploadError,
  readMultipartFiles,
} from '../../http/multipartFiles';
import type { TeacherWorkspace } from '../../records/teacherWorkspace';
import { findMediaRecord } from '../findMediaRecord';
import {
  findThumbnailKey,
  getEvidencePrefix,
  getMediaKey,
  getPartsPrefix,
  getThumbnailKey,
  type MediaOwner,
} from '../mediaKeys';
import {
  ObjectRemovedError,
  StorageFullError,
  type MediaStore,
  type StagedObject,
} from '../store/mediaStore';
import type { PartWriter } from './partWriter';
import { assertFileSize, stageFile, type StagedFile } from './stageFile';
import { StoredParts } from './storedParts';
import {
  createMediaExistsError,
  createOffsetMismatchError,
  createStorageFullError,
  isMediaExistsError,
} from './uploadErrors';

export interface UploadResult extends UploadResponse {
  /** Set when the request attached the file to its evidence. */
  cursor?: SyncCursor;
}

function assertSameMedia(evidence: Evidence | undefined, key: string): void {
  if (evidence?.remotePath && evidence.remotePath !== key)
    throw createMediaExistsError();
}

/** Handles one request to the upload route of one evidence record. */
export class UploadReceiver {
  private readonly owner: MediaOwner;
  private readonly kind: MediaKind;
  private readonly stagedObjects: StagedObject[] = [];
  private thumbnail: StagedFile | undefined;

  constructor(
    private readonly store: MediaStore,
    private readonly partWriter: PartWriter,
    private readonly workspace: TeacherWorkspace,
    private readonly evidence: Evidence,
  ) {
    if (evidence.kind === 'text') {
      throw createInvalidUploadError('file', 'text evidence takes no file');
    }
    this.kind = evidence.kind;
    this.owner = { teacherId: workspace.teacherId, evidenceId: evidence.id };
  }

  async getStatus(uploadId?: string): Promise<UploadResponse> {
    const { remotePath } = this.evidence;
    if (remotePath !== null) {
      const receivedBytes = (await this.store.getSize(remotePath)) ?? 0;
      return { remotePath, receivedBytes };
    }
    if (uploadId === undefined) return { remotePath, receivedBytes: 0 };
    const storedParts = new StoredParts(this.store, this.owner, uploadId);
    const { receivedBytes } = await storedParts.readProgress(remotePath);
    return { remotePath, receivedBytes };
  }

  async receiveBody(
    body: IncomingMessage,
    part: UploadPart | undefined,
  ): Promise<UploadResult> {
    try {
      return await (part
        ? this.receivePart(body, part).catch((error: unknown) =>
            this.explainRemovedParts(error),
          )
        : this.receiveWhole(body));
    } catch (error) {
      // The evidence was deleted during the request, possibly before these objects were committed.
      if (error instanceof Refusal && error.code === 'notFound') {
        await this.removeUnattachedObjects();
      }
      if (isMediaExistsError(error)) {
        await this.store.removePrefix(getPartsPrefix(this.owner));
      }
      if (error instanceof StorageFullError) throw createStorageFullError();
      throw error;
    } finally {
      await Promise.all(this.stagedObjects.map(staged => staged.discard()));
    }
  }

  /** Parts vanish when their evidence is purged, or when a concurrent request completes or restarts the upload. */
  private async explainRemovedParts(error: unknown): Promise<never> {
    if (!(error instanceof ObjectRemovedError)) throw error;
    await this.workspace.requireRecord('evidence', this.evidence.id);
    throw createOffsetMismatchError(0);
  }

  /** Evidence in Recently deleted keeps a file that an earlier request attached. */
  private async removeUnattachedObjects(): Promise<void> {
    const evidence = await findMediaRecord(
      this.workspace.createReader(),
      this.evidence.id,
    );
    if (!evidence?.remotePath)
      await this.store.removePrefix(getEvidencePrefix(this.owner));
  }

  private async receiveWhole(body: IncomingMessage): Promise<UploadResult> {
    const file = await this.readForm(body, content =>
      stageFile(this.store, this.kind, content),
    );
    if (file) return this.attachFile(file);
    if (!this.thumbnail) throw createInvalidUploadError('file', 'required');
    await this.commitThumbnail();
    await this.workspace.requireRecord('evidence', this.evidence.id);
    return this.getStatus();
  }

  private async receivePart(
    body: IncomingMessage,
    part: UploadPart,
  ): Promise<UploadResult> {
    const { partWriter, owner, kind, evidence } = this;
    const { uploadId, offset, size } = part;
    assertFileSize(kind, size);
    const storedParts = new StoredParts(this.store, owner, uploadId);
    const { parts, receivedBytes, isAttached } = await storedParts.readProgress(
      evidence.remotePath,
    );
    if (isAttached) return this.getStatus();
    if (offset < receivedBytes) return { remotePath: null, receivedBytes };
    if (offset > receivedBytes) throw createOffsetMismatchError(receivedBytes);

    const stagedPart = await this.readForm(body, content =>
      partWriter.stagePart(kind, parts, part, content),
    );
    if (!stagedPart) throw createInvalidUploadError('file', 'required');
    const { endOffset } = stagedPart;

    if (endOffset < size) {
      if (offset === 0) await storedParts.removeOtherUploads();
      const key = storedParts.createPartKey(stagedPart.offset, endOffset);
      await partWriter.commitPart(stagedPart, key);
      await this.commitThumbnail();
      // A new object may have been committed after the evidence's purge. An append fails in that case.
      const isAppended = stagedPart.offset < offset;
      if (!isAppended || this.thumbnail)
        await this.workspace.requireRecord('evidence', evidence.id);
      return { remotePath: null, receivedBytes: endOffset };
    }

    const file = this.trackStaged(
      await partWriter.joinParts(kind, parts, stagedPart),
    );
    await storedParts.writeCompletion({
      key: getMediaKey(owner, file),
      sizeBytes: offset,
    });
    const result = await this.attachFile(file);
    await storedParts.removeParts();
    return result;
  }

  /** Stages the form's `thumbnail`, and returns what `stageContent` made of its `file`. */
  private async readForm<Staged extends StagedObject>(
    body: IncomingMessage,
    stageContent: (content: AsyncIterable<Uint8Array>) => Promise<Staged>,
  ): Promise<Staged | undefined> {
    const expectedFields = new Set(['file', 'thumbnail']);
    let file: Staged | undefined;
    await readMultipartFiles(body, async (fieldName, content) => {
      if (!expectedFields.delete(fieldName)) {
        throw createInvalidUploadError(
          'file',
          'the form may hold one file named "file" and one named "thumbnail"',
        );
      }
      if (fieldName === 'file') {
        file = this.trackStaged(await stageContent(content));
      } else {
        this.thumbnail = this.trackStaged(
          await stageFile(this.store, 'thumbnail', content),
        );
      }
    });
    return file;
  }

  private trackStaged<Staged extends StagedObject>(staged: Staged): Staged {
    this.stagedObjects.push(staged);
    return staged;
  }

  /** The first thumbnail of an evidence record stays. */
  private async commitThumbnail(): Promise<void> {
    const { store, owner, thumbnail } = this;
    if (!thumbnail || (await findThumbnailKey(store, owner))) return;
    await thumbnail.commit(getThumbnailKey(owner, thumbnail.extension));
  }

  private async attachFile(file: StagedFile): Promise<UploadResult> {
    const { store, evidence } = this;
    const remotePath = getMediaKey(this.owner, file);
    assertSameMedia(evidence, remotePath);
    await this.commitThumbnail();
    await file.commit(remotePath);

    // Runs under the teacher's lock, which a concurrent upload and the purge also take.
    const guardedCommand: typeof attachMediaCommand = {
      ...attachMediaCommand,
      async apply(records, input, context) {
        const current = await records.get('evidence', evidence.id);
        assertSameMedia(current, remotePath);
        if (current && (await store.getSize(remotePath)) === undefined) {
          throw new Error(`Object ${remotePath} was removed during its upload`);
        }
        if (current?.remotePath === remotePath) return current;
        return attachMediaCommand.apply(records, input, context);
      },
    };
    try {
      const cursor = await this.workspace.runCommand(guardedCommand, {
        id: evidence.id,
        remotePath,
      });
      return { remotePath, receivedBytes: file.sizeBytes, cursor };
    } catch (error) {
      if (isMediaExistsError(error)) await store.remove(remotePath);
      throw error;
    }
  }
}
