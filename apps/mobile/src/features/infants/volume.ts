import { type Decimal, readTypedDecimal, writeDecimal } from '@bedside/clinical/amounts';
import { volumeMlSchema } from '@bedside/clinical/infants';
import { z } from 'zod';
import { t } from './strings';

export const typedNumber = z.string().transform((typed, context) => {
  const read = readTypedDecimal(typed);
  if ('value' in read) return read.value;
  context.addIssue(t(`typed.${read.problem}`));
  return z.NEVER;
});

export const typedVolume = typedNumber.pipe(volumeMlSchema);

export function writeVolume(volumeMl: Decimal): string {
  return t('ml', { volume: writeDecimal(volumeMl) });
}
