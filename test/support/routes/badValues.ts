import fc from 'fast-check';
import { LOG_MARKER } from '../bundledServer';
import { listAlternatives } from './routeList';
import { RawJson } from './sendRequest';

const NESTING_DEPTH = 10_000;

const valuesByType = {
  boolean: fc.boolean(),
  number: fc.integer(),
  string: fc.string(),
  array: fc.array(fc.integer()),
  object: fc.record({ value: fc.integer() }),
  null: fc.constant(null),
};

const hugeNumbers = fc
  .constantFrom('1e999', '-1e999', '1e300', '-1e300', '99999999999999999999')
  .map(source => new RawJson(source));

const impossibleDates = fc.constantFrom(
  '2027-02-30T00:00:00Z',
  '2027-13-01T00:00:00Z',
  '2027-01-01T25:00:00Z',
  '2027-01-01T00:00:00+99:00',
  '0000-01-01T00:00:00+01:00',
  '9999-12-31T23:59:59-01:00',
  '31/01/2027',
);

export const deeplyNestedValues = fc.constantFrom(
  new RawJson('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)),
  new RawJson(
    `[${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}]`,
  ),
);

const malformedSegments = fc.constantFrom(
  '7',
  'undefined',
  '%00',
  '%20',
  '%',
  '%E0%A4%A',
  '%ED%A0%80',
  'a%2Fb',
  'a'.repeat(500),
);

/** Any JSON value, with a bias to those that PostgreSQL or arithmetic treats specially. */
export const arbitraryValues = fc.oneof(
  fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }),
  fc.constantFrom(
    null,
    '',
    ' ',
    -1,
    0.1,
    5e-324,
    2 ** 31,
    2 ** 53,
    '1e3',
    'constructor',
    [null],
    { '\0\ud800': 1 },
    { constructor: 'toString' },
  ),
);

function surroundWithText(...characters: string[]) {
  return fc
    .tuple(
      fc.constantFrom(...characters),
      fc.string({ unit: 'grapheme', maxLength: 5 }),
    )
    .map(([character, suffix]) => `${LOG_MARKER} ${character}${suffix}`);
}

function listExcessiveValues({ maxLength, maxItems, maximum }) {
  const describe = (limit, value) => [
    { kind: 'limit plus one', limit, values: fc.constant(value) },
  ];
  if (maxLength) return describe(maxLength, '1'.repeat(maxLength + 1));
  if (maximum) return describe(maximum, maximum + 1);
  // A short element, because some lists of valid ones would exceed the body limit first.
  if (maxItems) return describe(maxItems, Array(maxItems + 1).fill(0));
  return [];
}

/** The kinds of value that the field must refuse, each as `{kind, values, limit?}`. */
export function listBadValues({ path: [location], schema }) {
  const alternatives = listAlternatives(schema);
  const types = alternatives.map(({ type }) =>
    type === 'integer' ? 'number' : type,
  );
  if (types.includes(undefined)) return [];
  if (location === 'params')
    return [{ kind: 'malformed segment', values: malformedSegments }];

  const excessiveValues = alternatives.flatMap(listExcessiveValues);
  if (location === 'headers') return excessiveValues;

  const isInBody = location === 'body';
  const wrongTypes = Object.keys(valuesByType).filter(
    type => !types.includes(type),
  );
  const valuesByKind = {
    'wrong type':
      isInBody && fc.oneof(...wrongTypes.map(type => valuesByType[type])),
    'repeated parameter': !isInBody && fc.constant(['1', '2']),
    'U+0000': (types.includes('string') || !isInBody) && surroundWithText('\0'),
    'lone surrogate':
      isInBody &&
      types.includes('string') &&
      surroundWithText('\ud800', '\udfff'),
    'huge number': types.includes('number') && hugeNumbers,
    'impossible date':
      alternatives.some(({ format }) => format === 'date-time') &&
      impossibleDates,
    'deep nesting': isInBody && !types.includes('array') && deeplyNestedValues,
  };
  return Object.entries(valuesByKind)
    .flatMap(([kind, values]) => (values ? [{ kind, values }] : []))
    .concat(excessiveValues);
}
