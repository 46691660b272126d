import { readTypedDecimal } from '@bedside/clinical/amounts';
import { noteSchema } from '@bedside/clinical/fields';
import { roundTo } from '@bedside/clinical/observations';
import { z } from 'zod';
import type { Option } from '../../ui/chips';
import { t } from './strings';

/** A field's text as a number, or undefined where it is empty. Extra decimals are refused, never rounded away. */
export function typedNumber(decimals: number): z.ZodType<number | undefined, string> {
  return z.string().transform((typed, context) => {
    const read = readTypedDecimal(typed);
    if ('problem' in read) {
      if (read.problem !== 'empty') context.addIssue(t(`number.${read.problem}`));
      return undefined;
    }
    const value = Number(read.value);
    if (roundTo(value, decimals) !== value) {
      context.addIssue(decimals === 0 ? t('number.whole') : t('number.decimals', { count: decimals }));
    }
    return value;
  });
}

export const optionalNote = z
  .string()
  .transform((note) => note.trim() || undefined)
  .pipe(noteSchema.optional());

export function optionsOf<Value extends string>(labels: Partial<Record<Value, string>>): Option<Value>[] {
  return (Object.entries(labels) as [Value, string][]).map(([value, label]) => ({ value, label }));
}
