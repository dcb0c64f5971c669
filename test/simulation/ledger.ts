import assert from 'node:assert/strict';
import {
  attachMediaCommand,
  buildCommandRequest,
  commands,
  executeCommand,
  getRecordKey,
  MemoryRecords,
  RESOURCES,
} from '@noticebook/domain';
import mapValues from 'lodash/mapValues.js';
import { redactCall } from '@/services/sync/redactCall';

/** Identifies a call without relying on its idempotency key. Commands ignore `tag` as an unknown field. */
function getCallKey({ method, path, body }) {
  return body.tag ?? `${method} ${path} ${body.id}`;
}

/** A record can be deleted again after it has come back. */
const DELETION_RESOURCES = ['deletedEvidence', 'deletedFilings', 'erasures'];

/** A queued trial creates its deleted sitting again, without the deleted content. */
function isEmptySitting({ sitting, text }) {
  return sitting && text === null;
}

function listIds({ input }) {
  return JSON.stringify(input).match(/[0-9a-f-]{36}/g) ?? [];
}

export function listRecords(records) {
  return RESOURCES.flatMap(resource =>
    records.list(resource).map(record => ({ resource, record })),
  );
}

function describeAction({ index, call }) {
  return `action ${index} (${call.name})`;
}

/**
 * The record of what one teacher did and was told, kept apart from the app and the server.
 * `records` is what the server must hold: each accepted action applied once, in the server's order.
 */
export class Ledger {
  records = new MemoryRecords();
  version = 0;
  /** The content of `records` at each version. */
  history = [[]];
  /** `outcome` is `confirmed`, `rejected`, or `unknown` if the app gave neither answer. */
  actions = [];
  /** `{evidenceId, bytes, action, isRequired}` of each file that a camera wrote. */
  captures = [];
  #callsByKey = new Map();
  #removedKeys = new Set();

  /** Returns `call` with a tag. Calls that the app builds itself have none. */
  tagCall({ name, input }) {
    return { name, input: { ...input, tag: this.#callsByKey.size } };
  }

  addAction(author, call) {
    const { path } = buildCommandRequest(call);
    const index = this.actions.length;
    const action = { index, author, call, path, outcome: 'unknown' };
    this.actions.push(action);
    this.addCall(action, call);
    return action;
  }

  /** An action has several calls if the teacher corrected it after a refusal. */
  addCall(action, call) {
    const key = getCallKey(buildCommandRequest(call));
    this.#callsByKey.set(key, { action, call });
  }

  getEntryAction({ call, idempotencyKey: key }) {
    return this.#findCall({ ...buildCommandRequest(call), key }).action;
  }

  isRemoved(resource, id) {
    return this.#removedKeys.has(getRecordKey({ resource, id }));
  }

  /** Whether `id` was erased, or is a filing, goal or evidence that some action gave to an erased student. */
  isErasable(id) {
    const isErased = recordId => this.records.get('erasures', recordId);
    return Boolean(
      isErased(id) ||
      this.actions
        .filter(({ call }) =>
          /^(createFilings|recordTrial|createGoal)$/.test(call.name),
        )
        .flatMap(({ call }) => call.input.items ?? call.input)
        .some(
          item =>
            isErased(item.studentId) &&
            (item.id === id || item.evidenceId === id),
        ),
    );
  }

  /** Checks a write as it leaves its author, and returns its action. */
  recordRequest(request) {
    const { action } = this.#findCall(request);
    assert(
      action.outcome !== 'rejected',
      `${describeAction(action)} was sent although the app had shown an error`,
    );
    const skippedAction = this.actions
      .slice(0, action.index)
      .find(
        other =>
          other.author === action.author &&
          other.outcome === 'confirmed' &&
          !other.isSent &&
          !this.#isErasedAction(other),
      );
    if (skippedAction) {
      assert.fail(
        `${describeAction(skippedAction)} was confirmed but not sent before ${describeAction(action)}`,
      );
    }
    action.isSent = true;
    return action;
  }

  /** Checks the server's answer to a write, whether or not the answer reaches its author. */
  async recordResponse(request, { status, headers }) {
    const { action, call } = this.#findCall(request);
    if (status >= 400) {
      assert(
        action.acceptedCall !== call || action.refusedKeys?.has(request.key),
        `${describeAction(action)} was evaluated twice: accepted, then refused`,
      );
      (action.refusedKeys ??= new Set()).add(request.key);
      return;
    }
    const isNewVersion = this.#recordVersion(headers);
    if (action.acceptedCall) {
      assert(
        !isNewVersion,
        `${describeAction(action)} was evaluated twice: applied both times`,
      );
      return;
    }
    action.acceptedCall = call;
    // The app adds fields to a call that it builds itself, such as the time of a capture.
    const input =
      'tag' in call.input ? call.input : { ...request.body, ...call.input };
    // A phone leaves erased students out of a call before it sends that call again.
    const redactedCall = redactCall({ name: call.name, input }, id =>
      Boolean(this.records.get('erasures', id)),
    );
    await this.#applyCommand(commands[call.name], {
      ...(redactedCall?.input ?? input),
      was: this.#listSeenValues(action, call),
    });
  }

  async recordUpload(id, { headers, body }) {
    if (!this.#recordVersion(headers)) return;
    const { remotePath } = JSON.parse(body);
    await this.#applyCommand(attachMediaCommand, { id, remotePath });
  }

  assertNoActionLost() {
    for (const action of this.actions) {
      assert(
        action.outcome !== 'confirmed' ||
          action.acceptedCall ||
          action.isDiscarded ||
          this.#isErasedAction(action),
        `${describeAction(action)} was confirmed but not stored, and the teacher did not discard it`,
      );
    }
  }

  /** Whether an erasure left nothing of the action. Work for another student must still arrive. */
  #isErasedAction({ call }) {
    const { name, input } = call;
    if (name === 'createFilings' || name === 'recordTrial')
      return (input.items ?? [input]).every(item =>
        this.isErasable(item.studentId),
      );
    if (input.id)
      return (
        this.isErasable(input.id) ||
        (input.studentId && this.isErasable(input.studentId))
      );
    return listIds(call).every(id => this.isErasable(id));
  }

  /** The delete that a phone builds itself, for evidence that it had filed to an erased student. */
  #findErasureDelete({ path, body, key }) {
    if (!this.#callsByKey.has(key)) {
      assert(
        body.evidenceIds.every(id => this.isErasable(id)),
        'a phone deleted evidence of no erased student',
      );
      const call = {
        name: path === '/evidence' ? 'deleteEvidenceBatch' : 'purgeEvidence',
        input: body,
      };
      this.#callsByKey.set(key, {
        action: this.addAction('erasure', call),
        call,
      });
    }
    return this.#callsByKey.get(key);
  }

  #findCall(request) {
    if (request.body.evidenceIds && !('tag' in request.body))
      return this.#findErasureDelete(request);
    const match = this.#callsByKey.get(getCallKey(request));
    assert(
      match?.action.path === request.path,
      `${request.method} ${request.path} is not an action of the signed-in teacher`,
    );
    return match;
  }

  #recordVersion(headers) {
    const version = Number(headers['sync-version'] ?? 0);
    const isNewVersion = version > this.version;
    if (isNewVersion) this.version = version;
    return isNewVersion;
  }

  /** The values that the author has seen in the edited fields. Overwriting any other is a lost update. */
  #listSeenValues({ index, author, path }, call) {
    const earlierEdits = this.actions
      .slice(0, index)
      .filter(other => other.author === author && other.path === path);
    return mapValues(call.input.was, (values, field) => [
      ...values,
      ...earlierEdits.flatMap(other => other.call.input.was?.[field] ?? []),
    ]);
  }

  async #applyCommand(command, input) {
    const { changes } = await executeCommand(this.records, command, input, {
      // The server's clock does not jump with the phones', so it accepts their deletedAt.
      now: input.deletedAt ?? new Date().toISOString(),
    });
    const isRestore =
      command === commands.restoreEvidence ||
      command === commands.restoreFilings;
    for (const change of changes) {
      const key = getRecordKey(change);
      if (!change.record) this.#removedKeys.add(key);
      else if (
        isRestore ||
        DELETION_RESOURCES.includes(change.resource) ||
        isEmptySitting(change.record)
      )
        this.#removedKeys.delete(key);
      else
        assert(!this.#removedKeys.has(key), `${key} was deleted and came back`);
      this.records.applyChange(change);
    }
    this.history[this.version] = listRecords(this.records);
  }
}
