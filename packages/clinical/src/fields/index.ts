import { z } from 'zod';

/** Lower case only, so that ids compare as text exactly as they do in the database. */
export const idSchema = z.uuid().lowercase();
export type Id = string;

/** What a person typed or a scanner read. */
export function text(maxLength: number): z.ZodString {
  return z.string().trim().min(1, 'Required').max(maxLength, `At most ${maxLength} characters`);
}

export const reasonSchema = text(500);
export const noteSchema = text(4000);
