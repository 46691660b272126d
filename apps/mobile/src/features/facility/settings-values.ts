import { wardTimesSchema } from '@bedside/clinical/facility';
import { policy } from '@bedside/clinical/policy';
import { shiftTimesSchema } from '@bedside/clinical/time';
import { type FacilitySettings, facilitySettingsSchema } from '@bedside/contract/facility';
import { z } from 'zod';
import { parseTypedTime } from '../../ui/time-field';
import { t } from './strings';

export const wardSchedules = wardTimesSchema.keyof().options;
type WardSchedule = (typeof wardSchedules)[number];

function mapSchedules<Value>(getValue: (schedule: WardSchedule) => Value): Record<WardSchedule, Value> {
  const entries = wardSchedules.map((schedule) => [schedule, getValue(schedule)]);
  return Object.fromEntries(entries) as Record<WardSchedule, Value>;
}

const typedTimeSchema = z
  .string()
  .transform(parseTypedTime)
  .pipe(z.string(t('timeInvalid')));

function createTimeListSchema(schedule: WardSchedule): z.ZodType<readonly string[], string> {
  const count = policy.wardTimes[schedule].length;
  return z
    .string()
    .transform((list) => list.split(/[\s,;]+/).filter(Boolean))
    .refine((items) => items.length === count, t('timeCount', { count }))
    .transform((items): readonly string[] => items.flatMap((item) => parseTypedTime(item) ?? []))
    .refine((times) => times.length === count, t('timeInvalid'))
    .pipe(wardTimesSchema.shape[schedule]);
}

/** Converts the typed text, and then applies the server's schemas. */
export const settingsFormSchema = facilitySettingsSchema.extend({
  shiftTimes: z.object({ day: typedTimeSchema, night: typedTimeSchema }).pipe(shiftTimesSchema),
  wardTimes: z.object(mapSchedules(createTimeListSchema)),
});

export function toFormValues(settings: FacilitySettings): z.input<typeof settingsFormSchema> {
  return { ...settings, wardTimes: mapSchedules((schedule) => settings.wardTimes[schedule].join(', ')) };
}
