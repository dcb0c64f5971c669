import mapValues from 'lodash/mapValues';

type Fields = Record<string, unknown>;

/** lodash's `isPlainObject` stringifies the constructor, which dominated the time for a long list. */
function isFields(value: unknown): value is Fields {
  return (
    typeof value === 'object' &&
    value !== null &&
    Object.getPrototypeOf(value) === Object.prototype
  );
}

/** The id of a record, or of the record in the first field of an item such as `{ student, goals }`. */
function getItemId(item: unknown): unknown {
  if (!isFields(item)) return undefined;
  return item.id ?? getItemId(Object.values(item)[0]);
}

function shareItems(previous: unknown[], next: unknown[]): unknown[] {
  let previousById: Map<unknown, unknown> | undefined;
  const items = next.map((item, index) => {
    if (item === previous[index]) return item;
    const id = getItemId(item);
    if (id === undefined || id === getItemId(previous[index]))
      return shareStructure(previous[index], item);
    previousById ??= new Map(previous.map(other => [getItemId(other), other]));
    return shareStructure(previousById.get(id), item);
  });
  const hasSameItems = (other: unknown[]): boolean =>
    other.length === items.length &&
    items.every((item, index) => item === other[index]);
  return [previous, next].find(hasSameItems) ?? items;
}

function shareFields(previous: Fields, next: Fields): Fields {
  const fields = mapValues(next, (value, name) =>
    shareStructure(previous[name], value),
  );
  const names = Object.keys(fields);
  const hasSameFields = (other: Fields): boolean =>
    Object.keys(other).length === names.length &&
    names.every(name => name in other && fields[name] === other[name]);
  return [previous, next].find(hasSameFields) ?? fields;
}

/**
 * Returns a value equal to `next`, in which every unchanged array or plain object is that of `previous`.
 * React Query's default pairs array items by index, so one insertion would copy every later
 * item and render its row again. This pairs them by id.
 */
export function shareStructure(previous: unknown, next: unknown): unknown {
  if (previous === next) return previous;
  if (Array.isArray(previous) && Array.isArray(next))
    return shareItems(previous, next);
  if (isFields(previous) && isFields(next)) return shareFields(previous, next);
  return next;
}
