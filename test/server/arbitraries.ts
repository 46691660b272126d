import * as fc from 'fast-check';
import { z } from 'zod';
import { NOW } from '../support/samples.ts';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const EDGE_STRINGS = [
  ...[
    '',
    ' ',
    'a',
    'mg',
    'oral',
    'a\0b',
    '\ud800',
    'x\udfff',
    '\u202e😀',
    "'; --",
    '%_\\',
    '__proto__',
    'constructor',
  ],
  ...[
    '0',
    '1',
    '0.000001',
    '999999',
    '999999999999',
    '1e999',
    '-1',
    '00:00',
    '23:59',
    'f'.repeat(64),
    UNKNOWN_ID,
  ],
  ...['0000-01-01', '1800-01-01', '2027-02-30', '9999-12-31', NOW.slice(0, 10)],
  ...['0000-01-01T00:00:00.000Z', '1900-01-01T00:00:00.000Z', '2399-12-31T23:59:59.999Z', NOW],
];
const EDGE_NUMBERS = [
  0,
  1,
  -1,
  0.5,
  5e-324,
  2 ** 15,
  2 ** 31,
  -(2 ** 31) - 1,
  Number.MAX_SAFE_INTEGER,
  1e308,
];

/** The server connects to the values of these fields, so they always keep the address of a local stand-in. */
const ADDRESS_FIELD = /url$|address$|issuer/i;

export const arbitraryJunk: fc.Arbitrary<unknown> = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...EDGE_STRINGS) },
  { weight: 2, arbitrary: fc.constantFrom(...EDGE_NUMBERS) },
  fc.jsonValue({ maxDepth: 2 }),
);

/** Every copy of `value` in which one string or number is replaced by an edge case of the same type. */
export function listEdgeCases(value: unknown): unknown[] {
  if (typeof value === 'number') return EDGE_NUMBERS;
  if (typeof value === 'string' || value === null) return EDGE_STRINGS;
  if (Array.isArray(value))
    return value.flatMap((item, index) => listEdgeCases(item).map((edge) => value.with(index, edge)));
  if (typeof value !== 'object') return [];
  return Object.entries(value)
    .filter(([key]) => !ADDRESS_FIELD.test(key))
    .flatMap(([key, field]) => listEdgeCases(field).map((edge) => ({ ...value, [key]: edge })));
}

function listStrings({ pattern = '', minLength = 0, maxLength = 10_000 }: JsonSchema, knownIds: string[]) {
  return [...EDGE_STRINGS, ...knownIds, '語'.repeat(Math.min(maxLength, 10_000))].filter(
    (text) =>
      text.trim().length >= minLength && text.length <= maxLength && new RegExp(pattern, 'u').test(text),
  );
}

function listNumbers({ type, minimum = -1e308, maximum = 1e308 }: JsonSchema) {
  return [...EDGE_NUMBERS, minimum, maximum].filter(
    (number) => number >= minimum && number <= maximum && (type === 'number' || Number.isInteger(number)),
  );
}

function fromJsonSchema(schema: JsonSchema, sample: unknown, knownIds: string[]): fc.Arbitrary<unknown> {
  const options = schema.anyOf ?? schema.oneOf;
  if (options) return fc.oneof(...options.map((option) => fromJsonSchema(option, sample, knownIds)));
  if (Array.isArray(schema.type))
    return fc.oneof(...schema.type.map((type) => fromJsonSchema({ ...schema, type }, sample, knownIds)));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
    case 'number':
      return fc.constantFrom(...listNumbers(schema));
    case 'string': {
      const strings = listStrings(schema, knownIds);
      return strings.length > 0 ? fc.constantFrom(...strings) : arbitraryJunk;
    }
    case 'array': {
      const item = fromJsonSchema((schema.items ?? {}) as JsonSchema, Object(sample)[0], knownIds);
      return fc.array(item, { minLength: schema.minItems ?? 0, maxLength: (schema.minItems ?? 0) + 2 });
    }
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([key, field]) => {
        const valid = Object(sample)[key];
        if (ADDRESS_FIELD.test(key)) return [key, fc.constant(valid)];
        const generated = fromJsonSchema(field as JsonSchema, valid, knownIds);
        return [
          key,
          valid === undefined ? generated : fc.oneof({ weight: 2, arbitrary: fc.constant(valid) }, generated),
        ];
      });
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    default:
      return arbitraryJunk;
  }
}

/** Edge-case values in the shape of `schema`. A field usually keeps its value in `sample`, to get past access checks. */
export function createSchemaArbitrary(schema: z.ZodType, sample: object, knownIds: string[]) {
  const jsonSchema = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return fromJsonSchema(jsonSchema, sample, knownIds) as fc.Arbitrary<Record<string, unknown>>;
}
