import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { UPLOAD_LIMITS } from '@noticebook/domain';
import { createApiClient } from './apiClient';
import { LOG_MARKER } from './bundledServer';
import { uploadFiles } from './mediaApi';
import { createVideoBytes, hashBytes } from './mediaSamples';

const PART_BYTES = UPLOAD_LIMITS.minPartBytes;
const FILE_BYTES = 2.5 * PART_BYTES;
const TRIALS_PER_GOAL = 3;
const RETRY_DELAY_MS = 20;
const RETRY_TIMEOUT_MS = 20_000;

/**
 * Writes and uploads concurrently as one teacher until `finish`, retrying as a device does.
 * The server generates every id, so a write that is applied twice leaves an extra record.
 */
export function startWorkload(bundledServer, { token }) {
  const acknowledged = {
    records: {},
    fileHashes: {},
    writeCount: 0,
    partCount: 0,
  };
  const progress = { successCount: 0, failureCount: 0 };
  let isFinishing = false;

  /** Retries a lost connection or a 5xx. A 4xx throws: it means that acknowledged data is missing. */
  async function sendUntilAcknowledged(sendRequest) {
    let deadline = Date.now() + RETRY_TIMEOUT_MS;
    while (Date.now() < deadline) {
      const waitStart = Date.now();
      const client = createApiClient(await bundledServer.getUrl(), { token });
      // Only time with a running server counts, since several kills in a row can interrupt one request.
      deadline += Date.now() - waitStart;
      const response = await sendRequest(client).catch(() => undefined);
      if (response?.status < 300) {
        progress.successCount += 1;
        return response.body;
      }
      if (response?.status < 500)
        throw new Error(`Refused: ${JSON.stringify(response.body)}`);
      progress.failureCount += 1;
      await delay(RETRY_DELAY_MS);
    }
    throw new Error(`The server did not recover in ${RETRY_TIMEOUT_MS} ms`);
  }

  async function createRecord(resource, fields) {
    const headers = { 'idempotency-key': randomUUID() };
    const record = await sendUntilAcknowledged(client =>
      client.post(`/${resource}`, fields, { headers }),
    );
    acknowledged.records[record.id] = Object.assign(record, fields);
    acknowledged.writeCount += 1;
    return record;
  }

  async function fileTrials() {
    const { id: studentId } = await createRecord('students', {
      firstName: LOG_MARKER,
    });
    const goal = await createRecord('goals', {
      studentId,
      title: LOG_MARKER,
      targetTrials: TRIALS_PER_GOAL + 1,
    });
    while (goal.trialsMet < TRIALS_PER_GOAL) {
      const note = await createRecord('evidence', {
        kind: 'text',
        text: `${LOG_MARKER} ${randomUUID()}`,
      });
      await createRecord('filings', {
        evidenceId: note.id,
        studentId,
        purpose: 'goalTrial',
        goalIds: [goal.id],
        trialMet: true,
      });
      note.filed = true;
      goal.trialsMet += 1;
    }
  }

  function sendWholeFile(evidenceId, file) {
    return sendUntilAcknowledged(client =>
      uploadFiles(client, evidenceId, { file }),
    );
  }

  async function sendParts(evidenceId, bytes, size = bytes.length) {
    const uploadId = randomUUID();
    let response;
    for (let offset = 0; offset < bytes.length; offset += PART_BYTES) {
      const file = bytes.subarray(offset, offset + PART_BYTES);
      response = await sendUntilAcknowledged(client =>
        uploadFiles(client, evidenceId, { file }, { uploadId, offset, size }),
      );
      acknowledged.partCount += 1;
    }
    return response;
  }

  async function uploadVideo(sendFile) {
    const evidence = await createRecord('evidence', { kind: 'video' });
    const bytes = createVideoBytes(FILE_BYTES);
    const { remotePath } = await sendFile(evidence.id, bytes);
    Object.assign(evidence, { remotePath, uploadState: 'uploaded' });
    acknowledged.fileHashes[evidence.id] = hashBytes(bytes);
    acknowledged.writeCount += 1;
  }

  async function abandonUpload() {
    const { id } = await createRecord('evidence', { kind: 'video' });
    await sendParts(id, createVideoBytes(PART_BYTES), FILE_BYTES);
  }

  async function repeatUntilFinished(action) {
    while (!isFinishing) await action();
  }

  const outcomes = Promise.allSettled([
    abandonUpload(),
    repeatUntilFinished(fileTrials),
    repeatUntilFinished(fileTrials),
    repeatUntilFinished(fileTrials),
    repeatUntilFinished(() => uploadVideo(sendWholeFile)),
    repeatUntilFinished(() => uploadVideo(sendParts)),
    repeatUntilFinished(() => uploadVideo(sendParts)),
  ]);

  return {
    progress,

    /** Completes the actions in progress, and returns everything that the server acknowledged. */
    async finish() {
      isFinishing = true;
      const failure = (await outcomes).find(
        ({ status }) => status === 'rejected',
      );
      if (failure) throw failure.reason;
      return acknowledged;
    },
  };
}
