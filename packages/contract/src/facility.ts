import { unitSchema, wardTimesSchema } from '@bedside/clinical/facility';
import { idSchema, text } from '@bedside/clinical/fields';
import { shiftTimesSchema } from '@bedside/clinical/time';
import { z } from 'zod';
import { endpoint, nothing } from './endpoint.ts';
import type { Hint } from './feed.ts';

export const FACILITY_SETTINGS: Hint = 'facility-settings';
export const UNIT_SETTINGS: Hint = 'unit-settings';

export const facilitySettingsSchema = z.object({
  name: text(100),
  /** An IANA name. Only the server has the zone database to check it against. */
  timeZone: text(64),
  shiftTimes: shiftTimesSchema,
  wardTimes: wardTimesSchema,
  version: z.int32(),
});
export type FacilitySettings = z.infer<typeof facilitySettingsSchema>;

export const getFacilitySettings = endpoint({
  method: 'GET',
  path: '/api/facility',
  summary: "The facility's name, time zone, shift times and ward times.",
  input: nothing,
  output: facilitySettingsSchema,
});

export const saveFacilitySettings = endpoint({
  method: 'POST',
  path: '/api/facility',
  summary: "Replace the facility's name, time zone, shift times and ward times.",
  input: facilitySettingsSchema,
  output: nothing,
});

const MAX_PORT = 65_535;

function isPrinterAddress(address: string): boolean {
  const match = /^(?:[\w.-]+|\[[\da-f:]+\])(?::([1-9]\d*))?$/i.exec(address);
  return match !== null && Number(match[1] ?? 0) <= MAX_PORT;
}

export const unitFieldsSchema = z.object({
  // These characters separate unit names in a staff file.
  name: text(60).regex(/^[^,;|]*$/, 'A name cannot hold a comma, semicolon or bar'),
  /** The id of the hospital's FHIR Location for this ward. */
  externalId: text(200)
    .overwrite((id) => id.replace(/^Location\//, ''))
    .regex(/^[\w.-]+$/, 'An ID has only letters, digits, dots and hyphens')
    .nullable(),
  printerAddress: text(260)
    .refine(isPrinterAddress, 'Type a host name or IP address, with :PORT if it is not 9100')
    .nullable(),
});
export type UnitFields = z.infer<typeof unitFieldsSchema>;

const unitSettingsSchema = unitSchema.extend({
  externalId: z.string().nullable(),
  printerAddress: z.string().nullable(),
  version: z.int(),
});
export type UnitSettings = z.infer<typeof unitSettingsSchema>;

export const getUnitSettings = endpoint({
  method: 'GET',
  path: '/api/units',
  summary: "The facility's units, with their printers and hospital locations.",
  input: nothing,
  output: z.object({ units: z.array(unitSettingsSchema) }),
});

export const addUnit = endpoint({
  method: 'POST',
  path: '/api/units',
  summary: 'Add a unit.',
  input: unitFieldsSchema,
  output: z.object({ unitId: idSchema }),
});

export const updateUnit = endpoint({
  method: 'POST',
  path: '/api/units/:unitId',
  summary: "Replace a unit's name, printer and hospital location.",
  input: unitFieldsSchema.extend({ unitId: idSchema, version: z.int32() }),
  output: nothing,
});

export const printTestLabel = endpoint({
  method: 'POST',
  path: '/api/units/:unitId/test-label',
  summary: "Print a label without patient data on a unit's printer.",
  input: z.object({ unitId: idSchema }),
  output: nothing,
});
