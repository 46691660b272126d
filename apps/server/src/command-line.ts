import { createReadStream } from 'node:fs';
import { getSystemErrorMessage } from 'node:util';
import { InvalidArgumentError } from 'commander';
import { getStreamAsBuffer, MaxBufferError } from 'get-stream';
import type { z } from 'zod';
import { describeInvalid, Problem } from './problem.ts';

/** Adapts `schema` to commander's option parser, whose error message names the option. */
export function parseWith<Value>(schema: z.ZodType<Value, string>): (argument: string) => Value {
  return (argument) => {
    const result = schema.safeParse(argument);
    if (!result.success) throw new InvalidArgumentError(`${describeInvalid(result.error)}.`);
    return result.data;
  };
}

export function describeFileError(error: unknown): string {
  const { errno } = error as NodeJS.ErrnoException;
  return errno === undefined ? String(error) : getSystemErrorMessage(errno);
}

export async function readInputFile(file: string, maxBytes: number): Promise<Buffer> {
  try {
    return await getStreamAsBuffer(createReadStream(file), { maxBuffer: maxBytes });
  } catch (error) {
    const cause =
      error instanceof MaxBufferError ? `it is over ${maxBytes / 1000} kB` : describeFileError(error);
    throw new Problem('invalid', `Cannot read ${file}: ${cause}.`);
  }
}
