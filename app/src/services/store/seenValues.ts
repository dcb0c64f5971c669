import {
  buildCommandRequest,
  type CommandCall,
  type SeenValues,
} from '@noticebook/domain';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import uniqWith from 'lodash/uniqWith';
import type { OutboxEntry } from './outboxEntry';

function getSeenValues({ input }: CommandCall): SeenValues | null | undefined {
  return 'was' in input ? input.was : undefined;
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
  const { path } = buildCommandRequest(call);
  const earlierCalls = entries
    .filter(({ state }) => state.type === 'pending' || state.type === 'failed')
    .map(entry => entry.call)
    .filter(
      earlierCall =>
        earlierCall.name === call.name &&
        buildCommandRequest(earlierCall).path === path,
    );
  const was = mapValues(seenValues, (values, field) => {
    const earlierValues = earlierCalls.flatMap(
      earlierCall => getSeenValues(earlierCall)?.[field]?.slice(0, 1) ?? [],
    );
    return uniqWith([...values, ...earlierValues], isEqual);
  });
  return { ...call, input: { ...call.input, was } } as CommandCall;
}
