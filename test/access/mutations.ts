import { cloneDeep, isPlainObject } from 'es-toolkit';
import { get, set } from 'es-toolkit/compat';
import fc from 'fast-check';

/** None is an address, so a mutated webhook or feed can still point only at the test's own receiver. */
const MALFORMED_TEXTS = [
  '\0',
  '\ud800',
  '\udfff',
  "'; --",
  '%',
  '\\',
  '{"',
  '(*[',
  '\r\n',
  '\u202e',
  '/../',
  'é'.repeat(300),
];
const ABSURD_NUMBERS = [0, -1, 0.5, 5e-324, -1e-200, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 1e21, 1e308, -1e308];
const ABSURD_DATES = [
  '0000-01-01T00:00:00Z',
  '0001-01-01T00:00:00+23:59',
  '1900-01-01T00:00:00+23:59',
  '2030-02-30T00:00:00Z',
  '2030-03-04T23:59:60Z',
  '2999-12-31T23:59:59.999999999-23:59',
  '9999-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00.000Z',
];
const WRONG_TYPES = [undefined, null, true, '', 'text', 7, [], [null], [[]], ['a', 'b'], {}, { length: 1 }];

const HEADER_NAMES = [
  'accept-encoding',
  'authorization',
  'content-encoding',
  'content-type',
  'idempotency-key',
  'queued-for-ms',
  'range',
  'request-nonce',
  'x-forwarded-for',
  'x-forwarded-host',
  'x-forwarded-proto',
];
/** HTTP itself cannot carry NUL or a surrogate in a header. */
const HEADER_VALUES = [
  '',
  'ÿ\x80',
  '[',
  '%00',
  'a b',
  ';;=,',
  '-1',
  '1e999',
  'NaN',
  'text/plain',
  'x'.repeat(4000),
];

const fromList = (values) => fc.constantFrom(...values);

/** Mostly keeps the type, so that the value gets past the first check of validation. */
function createValueArbitrary(value) {
  const sameType = createSameTypeArbitrary(value);
  return sameType
    ? fc.oneof({ arbitrary: sameType, weight: 3 }, fromList(WRONG_TYPES))
    : fromList(WRONG_TYPES);
}

function createSameTypeArbitrary(value) {
  if (typeof value === 'number') return fromList(ABSURD_NUMBERS);
  if (Buffer.isBuffer(value)) return createFileArbitrary(value);
  if (Array.isArray(value)) return fromList([[...value, ...value], Array(500).fill(value[0])]);
  if (typeof value !== 'string') return null;
  if (/^\d{4}-\d\d-\d\d/.test(value)) return fromList(ABSURD_DATES);
  return fromList(MALFORMED_TEXTS.flatMap((text) => [text, value + text]));
}

/** Cuts the file short, or inserts malformed text into it. */
function createFileArbitrary(file) {
  const insertion = fc.option(fromList([...MALFORMED_TEXTS, '9'.repeat(400)]));
  return fc.tuple(fc.nat(file.length), insertion).map(([index, text]) => {
    const head = file.subarray(0, index);
    return text === null ? head : Buffer.concat([head, Buffer.from(text), file.subarray(index)]);
  });
}

function listNestedPaths(value, path) {
  if (!isPlainObject(value) && !Array.isArray(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...path, key],
    ...listNestedPaths(child, [...path, key]),
  ]);
}

/** One arbitrary of `{path, value}` for each value in `input`, at any depth. */
export function listFieldMutations(input, rootPath = []) {
  return listNestedPaths(rootPath.length > 0 ? get(input, rootPath) : input, rootPath).map((path) =>
    createMutation(input, path),
  );
}

function createMutation(input, path) {
  return createValueArbitrary(get(input, path)).map((value) => ({ path, value }));
}

/** One arbitrary for each path parameter, query parameter and body field, for the body, and for the headers. */
export function listRequestMutations(request) {
  const headerPath = fromList(HEADER_NAMES).map((name) => ['headers', name]);
  return [
    ...['params', 'query', 'body'].flatMap((part) => listFieldMutations(request, [part])),
    ...(request.body ? [createMutation(request, ['body'])] : []),
    fc.record({ path: headerPath, value: fromList(HEADER_VALUES) }),
  ];
}

export function applyMutation(input, { path, value }) {
  return set(cloneDeep(input), path, value);
}
