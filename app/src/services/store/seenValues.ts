import {
  buildCommandRequest,
  type CommandCall,
  type SeenValues,
} from '@noticebook/domain';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import uniqWith from 'lodash/uniqWith';
import type { OutboxEntry } from './outboxEntry';

/** Undefined unless the call is an edit. */
export function getSeenValues({ input }: CommandCall): SeenValues | undefined {
  return ('was' in input && input.was) || undefined;
}

/** Whether both calls run the same command on the same record. */
export function hasSameTarget(
  first: CommandCall,
  second: CommandCall,
): boolean {
  return (
    first.name === second.name &&
    buildCommandRequest(first).path === buildCommandRequest(second).path
  );
}

/**
 * Adds to an edit's `was` the old values of this device's unanswered edits of the
 * same record. If one of those never arrives, the server still holds its old value.
 */
export function addUnansweredValues(
  call: CommandCall,
  entries: readonly OutboxEntry[],
): CommandCall {
  const seenValues = getSeenValues(call);
  if (!seenValues) return call;
  const earlierCalls = entries
    .filter(({ state }) => state.type === 'pending' || state.type === 'failed')
    .map(entry => entry.call)
    .filter(earlierCall => hasSameTarget(earlierCall, call));
  const was = mapValues(seenValues, (values, field) => {
    const earlierValues = earlierCalls.flatMap(
      earlierCall => getSeenValues(earlierCall)?.[field]?.slice(0, 1) ?? [],
    );
    return uniqWith([...values, ...earlierValues], isEqual);
  });
  return { ...call, input: { ...call.input, was } } as CommandCall;
}
