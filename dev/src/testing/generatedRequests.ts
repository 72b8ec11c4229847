// Requests made from an OpenAPI operation: mostly well formed, so that they get past validation to
// the code behind it, with awkward values mixed in at every level.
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

export function requestsFor(path: string, { parameters = [], requestBody }, ids: KnownIds) {
  const inQuery = parameters.filter((parameter) => parameter.in === 'query');
  const segments = path
    .replace('/api', '')
    .split('/')
    .map((segment, index, all) =>
      segment.startsWith('{')
        ? mostly(idFor(all[index - 1], ids), fc.constantFrom('%', '%00', 'x'.repeat(500)))
        : fc.constant(segment),
    );
  return fc
    .record({
      segments: fc.tuple(...segments),
      query: objectOf(
        inQuery.map(({ name, schema }) => [name, valueFor(schema, name, ids)]),
        inQuery.filter(({ required }) => required).map(({ name }) => name),
      ),
      body: requestBody
        ? valueFor(requestBody.content['application/json'].schema, '', ids)
        : fc.constant(undefined),
    })
    .map(({ segments, query, body }) => {
      const pairs = Object.entries(query).map(([name, value]) => [
        name,
        typeof value === 'string' ? value : JSON.stringify(value),
      ]);
      return { url: `${segments.join('/')}?${new URLSearchParams(pairs)}`, body };
    });
}
