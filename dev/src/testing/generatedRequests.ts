// Requests made from an OpenAPI operation. Some are made up whole, with awkward values at every
// level; the rest change one value in a call that works, and so reach the code behind its checks.
import fc from 'fast-check';

const AWKWARD_TEXT = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud83d',
  "O'Hara%_\\",
  '"; --',
  '=1+1',
  '__proto__',
  'constructor',
  '😀'.repeat(40),
  'x'.repeat(3000),
  'a\r\nb',
  'W10',
  'WyJ4IiwxXQ',
];
const AWKWARD_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, -1e308, 1e-320];
const DATES = ['2024-06-30', '2025-07-01', '2024-02-29', '1900-01-01', '2999-12-31'];
const BAD_DATES = ['2023-02-29', '0000-00-00', '9999-12-31'];
const YEARS = ['2024-25', '2025-26', '0000-00', '9999-99'];

const mostly = (usual, unusual) =>
  fc.oneof({ weight: 14, arbitrary: usual }, { weight: 1, arbitrary: unusual });

const anything = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXT, ...AWKWARD_NUMBERS, null, true),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Often with few of its optional fields: among many, one is nearly always refused. */
function objectOf(fields, required: string[]) {
  const optional = fields.filter(([key]) => !required.includes(key));
  const always = fields.filter(([key]) => required.includes(key));
  return fc
    .oneof(
      { weight: 3, arbitrary: fc.subarray(optional, { maxLength: Math.min(3, optional.length) }) },
      { weight: 1, arbitrary: fc.subarray(optional) },
    )
    .chain((chosen) => fc.record(Object.fromEntries([...always, ...chosen])));
}

/** Real ids, by the name of the field or of the path segment that takes them. */
type KnownIds = Record<string, string[]>;

function idFor(name: string, ids: KnownIds) {
  const kind = Object.keys(ids).find((known) => name.toLowerCase().startsWith(known));
  const anyId = fc.oneof(fc.uuid(), fc.constantFrom(...Object.values(ids).flat()));
  return kind ? mostly(fc.constantFrom(...ids[kind]), anyId) : anyId;
}

function textFor(
  { format, pattern = '', minLength = 1, maxLength = 40 },
  name: string,
  ids: KnownIds,
) {
  const date = mostly(fc.constantFrom(...DATES), fc.constantFrom(...BAD_DATES));
  if (format === 'date') return date;
  if (format === 'date-time')
    return fc
      .tuple(date, fc.constantFrom('T23:59:59-12:00', 'T00:00Z', 'T24:00:00Z'))
      .map((parts) => parts.join(''));
  if (format === 'email') return fc.emailAddress();
  if (format === 'uuid' || pattern.includes('[0-9a-f]{8}')) return idFor(name, ids);
  if (name === 'code') return fc.stringMatching(/^\d{6}$/);
  if (name === 'year') return fc.constantFrom(...YEARS);
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.string({
    unit: 'binary',
    minLength,
    maxLength: Math.max(minLength, Math.min(maxLength, 20)),
  });
}

function wellFormed(schema, name: string, ids: KnownIds) {
  const { minimum = -1000, maximum = 1000, maxItems = 4, minItems = 0, required = [] } = schema;
  const choices = schema.type ? undefined : (schema.oneOf ?? schema.anyOf);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (choices) return fc.oneof(...choices.map((choice) => valueFor(choice, name, ids)));
  if (name === 'version') return fc.integer({ min: 1, max: 4 });
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([key, field]) => [
        key,
        valueFor(field, key, ids),
      ]);
      return fields.length > 0
        ? objectOf(fields, required)
        : fc.dictionary(fc.constantFrom(...AWKWARD_TEXT), anything);
    }
    case 'array':
      return fc.array(valueFor(schema.items ?? {}, name, ids), {
        minLength: minItems,
        maxLength: Math.max(minItems, Math.min(maxItems, 4)),
      });
    case 'integer':
      return fc.integer({ min: minimum, max: maximum });
    case 'number':
      return fc.double({ min: minimum, max: maximum, noNaN: true });
    case 'boolean':
      return fc.boolean();
    case 'string':
      return textFor(schema, name, ids);
    default:
      return anything;
  }
}

export const valueFor = (schema, name: string, ids: KnownIds) =>
  mostly(wellFormed(schema, name, ids), anything);

function withOneChange(sample, schema, name: string, ids: KnownIds) {
  if (Array.isArray(sample) && sample.length > 0 && schema.items) {
    return withOneChange(sample[0], schema.items, name, ids).map((item) => sample.with(0, item));
  }
  const fields = Object.entries(schema.properties ?? {});
  if (!sample || fields.length === 0) return fc.oneof(wellFormed(schema, name, ids), anything);
  return fc.oneof(
    ...fields.map(([key, field]) =>
      withOneChange(sample[key], field, key, ids).map((value) => ({ ...sample, [key]: value })),
    ),
  );
}

function pathFor(template: string, ids: KnownIds) {
  const segments = template
    .split('/')
    .map((segment, index, all) =>
      segment.startsWith(':')
        ? mostly(idFor(all[index - 1], ids), fc.constantFrom('%', '%00', 'x'.repeat(500)))
        : fc.constant(segment),
    );
  return fc.tuple(...segments).map((parts) => parts.join('/'));
}

function asCall({ path, query, body }) {
  const pairs = Object.entries(query ?? {}).map(([name, value]) => [
    name,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  return [`${path}?${new URLSearchParams(pairs)}`, body];
}

/** Like each of the `samples`, a request is `[url, body]`. */
export function requestsFor(template: string, { parameters = [], requestBody }, ids, samples) {
  const inQuery = parameters.filter((parameter) => parameter.in === 'query');
  const query = {
    type: 'object',
    properties: Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])),
    required: inQuery.filter(({ required }) => required).map(({ name }) => name),
  };
  const body = requestBody?.content['application/json'].schema;
  const madeUp = fc.record({
    path: pathFor(template, ids),
    query: wellFormed(query, '', ids),
    body: body ? valueFor(body, '', ids) : fc.constant(undefined),
  });
  const changed = samples.map(([url, sent]) => {
    const [path, search] = url.split('?');
    const sample = { path, query: Object.fromEntries(new URLSearchParams(search)), body: sent };
    if (!body && inQuery.length === 0) return fc.constant(sample);
    return withOneChange(sample, { properties: body ? { body } : { query } }, '', ids);
  });
  return fc.oneof(madeUp, fc.oneof(...changed)).map(asCall);
}
