import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import type { Resource } from '@medplum/fhirtypes';
import { z } from 'zod';
import { Problem } from '../../problem.ts';

const MAX_BYTES = 400_000_000;
const MAX_BUNDLE_DEPTH = 5;

export interface FoundResource {
  resource: Resource;
  /** The address that others in its Bundle know it by. */
  fullUrl?: string;
}

const resourceSchema = z.looseObject({ resourceType: z.string() });
const bundleSchema = z.object({
  entry: z.array(z.object({ fullUrl: z.string().optional(), resource: z.unknown().optional() })).default([]),
});

function unpack(value: unknown, where: string, fullUrl?: string, depth = 0): FoundResource[] {
  const { data } = resourceSchema.safeParse(value);
  if (!data) throw new Problem('invalid', `${where} is not a FHIR resource: it has no resourceType.`);
  if (data.resourceType !== 'Bundle') return [{ resource: value as Resource, fullUrl }];
  const { data: bundle } = bundleSchema.safeParse(value);
  if (!bundle) throw new Problem('invalid', `${where} is a Bundle whose entry is not a list of entries.`);
  if (depth === MAX_BUNDLE_DEPTH)
    throw new Problem('too-large', `${where}: Bundles nest more than ${MAX_BUNDLE_DEPTH} deep.`);
  return bundle.entry.flatMap((entry, index) =>
    entry.resource === undefined
      ? []
      : unpack(entry.resource, `${where}, entry ${index + 1}`, entry.fullUrl, depth + 1),
  );
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    return error;
  }
}

function unpackParsed(value: unknown, where: string): FoundResource[] {
  if (value instanceof Error) {
    // The parser's own message quotes the file, which holds patient data.
    const position = /\(line \d+ column \d+\)$/.exec(value.message)?.[0];
    throw new Problem(
      'invalid',
      `${[where, position].filter(Boolean).join(' ')} is not valid JSON in UTF-8. Give FHIR resources, Bundles or NDJSON.`,
    );
  }
  if (!Array.isArray(value)) return unpack(value, where);
  return value.flatMap((item, index) => unpack(item, `${where}, item ${index + 1}`));
}

async function readText(file: string): Promise<string> {
  try {
    const bytes = await readFile(file);
    return new TextDecoder().decode(
      file.endsWith('.gz') ? gunzipSync(bytes, { maxOutputLength: MAX_BYTES }) : bytes,
    );
  } catch (error) {
    throw new Problem(
      'invalid',
      `Cannot read ${file}: ${error instanceof Error ? error.message : 'no reason given'}.`,
    );
  }
}

/** Reads a resource, a list of resources, a Bundle or NDJSON, plain or gzipped. */
export async function readFhirFile(file: string): Promise<FoundResource[]> {
  const text = await readText(file);
  const lines = text.split('\n');
  const first = lines.find((line) => line.trim());
  if (first === undefined) throw new Problem('invalid', `${file} is empty.`);
  if (parse(first) instanceof Error) return unpackParsed(parse(text), file);
  return lines.flatMap((line, index) =>
    line.trim() ? unpackParsed(parse(line), `${file}, line ${index + 1}`) : [],
  );
}
