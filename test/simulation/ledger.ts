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

/** Identifies a call without relying on its idempotency key. Commands ignore `tag` as an unknown field. */
function getCallKey({ method, path, body }) {
  return body.tag ?? `${method} ${path} ${body.id}`;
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

  getEntryAction({ call }) {
    return this.#findCall(buildCommandRequest(call)).action;
  }

  isRemoved(resource, id) {
    return this.#removedKeys.has(getRecordKey({ resource, id }));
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
        ({ author, outcome, isSent }) =>
          author === action.author && outcome === 'confirmed' && !isSent,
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
    await this.#applyCommand(commands[call.name], {
      ...input,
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
          action.isDiscarded,
        `${describeAction(action)} was confirmed but not stored, and the teacher did not discard it`,
      );
    }
  }

  #findCall(request) {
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
      now: new Date().toISOString(),
    });
    for (const change of changes) {
      const key = getRecordKey(change);
      if (change.record)
        assert(!this.#removedKeys.has(key), `${key} was deleted and came back`);
      else this.#removedKeys.add(key);
      this.records.applyChange(change);
    }
    this.history[this.version] = listRecords(this.records);
  }
}
