import { idSchema, reasonSchema, text } from '@bedside/clinical/fields';
import { scanSchema } from '@bedside/clinical/identification';
import { causeSchema } from '@bedside/clinical/records';
import { instantSchema } from '@bedside/clinical/time';
import { z } from 'zod';
import { endpoint, nothing } from './endpoint.ts';
import type { Hint } from './feed.ts';

/** Covers the two below it. */
export const HOSPITAL_LINK: Hint = 'hospital-link';
export const LINK_STATUS: Hint = `${HOSPITAL_LINK}/status`;
export const LINK_FOR_UNITS: Hint = `${HOSPITAL_LINK}/units`;

const address = text(500)
  .pipe(z.url({ protocol: /^https?$/, error: 'Enter a full address that starts with https://' }))
  .refine((url) => !/[@?#]/.test(url), 'Leave out any user name, "?" and "#"');

/** Empty where the hospital has none. */
const identifierSystem = z
  .string()
  .trim()
  .max(300, 'At most 300 characters')
  .regex(/^([a-z][a-z0-9+.-]*:\S+)?$/i, 'Enter a URI, such as urn:oid:1.2.3');

const linkSettingsSchema = z.object({
  interfaceUrl: address,
  authMethod: z.enum(['none', 'client-secret', 'signed-assertion']),
  tokenUrl: z.string().trim().max(500),
  clientId: z.string().trim().max(300),
  /** Empty asks for every scope that the link can use. */
  scope: z.string().trim().max(2000),
  mrnSystem: identifierSystem,
  /** Of the Patient or the Encounter. */
  bandSystem: identifierSystem,
  /** Of the ServiceRequest or the Specimen. */
  tubeSystem: identifierSystem,
  /** The Practitioner identifier whose value is a person's sign-in subject. */
  staffSystem: identifierSystem,
});
export type LinkSettings = z.infer<typeof linkSettingsSchema>;

/** An empty `clientSecret` keeps the stored one. */
export const linkFormSchema = linkSettingsSchema
  .extend({ clientSecret: z.string().trim().max(2000), version: z.int32().min(0) })
  .superRefine(({ authMethod, tokenUrl, clientId }, ctx) => {
    if (authMethod === 'none') return;
    const [issue] = address.safeParse(tokenUrl).error?.issues ?? [];
    if (issue) ctx.addIssue({ code: 'custom', path: ['tokenUrl'], message: issue.message });
    if (!clientId) ctx.addIssue({ code: 'custom', path: ['clientId'], message: 'Required' });
  });
export type LinkForm = z.infer<typeof linkFormSchema>;

export const offerSchema = z.enum([
  'ward-lists',
  'changes',
  'orders',
  'allergies',
  'doses-elsewhere',
  'lab-orders',
  'doses',
  'observations',
  'specimens',
  'corrections',
]);
export type Offer = z.infer<typeof offerSchema>;

const failureSchema = z.object({
  /** The kind of record that cannot be sent, or null for patients who cannot be read. */
  kind: z.string().nullable(),
  cause: causeSchema,
  count: z.int(),
  since: instantSchema,
  isRetrying: z.boolean(),
});
export type LinkFailure = z.infer<typeof failureSchema>;

const linkStatusSchema = z.object({
  settings: linkSettingsSchema,
  version: z.int(),
  /** Where the hospital finds the public key that checks our signed assertions. */
  keysUrl: z.string(),
  /** Null until the hospital's CapabilityStatement has been read. */
  offers: z.array(offerSchema).nullable(),
  outage: z.object({ since: instantSchema, cause: causeSchema }).nullable(),
  lastReadAt: instantSchema.nullable(),
  /** The admitted patients whose orders and allergies have been read through the link. */
  patientCount: z.int(),
  backlog: z.object({ count: z.int(), since: instantSchema.nullable() }),
  failures: z.array(failureSchema),
});
export type LinkStatus = z.infer<typeof linkStatusSchema>;

export const getLinkStatus = endpoint({
  method: 'GET',
  path: '/api/hospital-link',
  summary: "The link's settings and health, with no secret and no patient data.",
  input: nothing,
  output: z.object({ link: linkStatusSchema.nullable() }),
});

export const saveLink = endpoint({
  method: 'POST',
  path: '/api/hospital-link',
  summary: 'Sets up or changes the link. `version` is 0 for a new one.',
  input: linkFormSchema,
  output: nothing,
});

export const removeLink = endpoint({
  method: 'POST',
  path: '/api/hospital-link/removal',
  summary: 'Removes the link, unless admitted patients or unsent records depend on it.',
  input: z.object({ version: z.int32() }),
  output: nothing,
});

export const testLink = endpoint({
  method: 'POST',
  path: '/api/hospital-link/test',
  summary: 'Signs in to the hospital and reads what it offers.',
  input: nothing,
  output: nothing,
});

export const retryLinkFailure = endpoint({
  method: 'POST',
  path: '/api/hospital-link/retry',
  summary: 'Tries again, at once, all that failed for one cause.',
  input: z.object({ kind: text(60).nullable(), code: text(60) }),
  output: nothing,
});

export const getLinkKeys = endpoint({
  method: 'GET',
  path: '/api/facilities/:facilityId/hospital-link/keys',
  summary: 'The public key, as a JWK Set, that a hospital registers for SMART Backend Services.',
  input: z.object({ facilityId: idSchema }),
  output: z.object({ keys: z.array(z.record(z.string(), z.unknown())) }),
});

const unitLinkSchema = z.object({
  unitId: idSchema,
  name: z.string(),
  /** Since when orders have not been coming for this unit. */
  downSince: instantSchema.nullable(),
  downtimeSince: instantSchema.nullable(),
  /** True where the hospital cannot list the unit's patients. */
  addsByBand: z.boolean(),
});
export type UnitLink = z.infer<typeof unitLinkSchema>;

export const getUnitLinks = endpoint({
  method: 'GET',
  path: '/api/hospital-link/units',
  summary: "How the link stands for each of the nurse's units.",
  input: nothing,
  output: z.object({ units: z.array(unitLinkSchema) }),
});

export const declareDowntime = endpoint({
  method: 'POST',
  path: '/api/units/:unitId/downtime',
  summary: 'While the link is down, lets the unit scan against the last known orders.',
  input: z.object({ unitId: idSchema, reason: reasonSchema }),
  output: nothing,
});

export const endDowntime = endpoint({
  method: 'POST',
  path: '/api/units/:unitId/downtime/end',
  summary: "Ends the unit's downtime.",
  input: z.object({ unitId: idSchema }),
  output: nothing,
});

export const addPatientByBand = endpoint({
  method: 'POST',
  path: '/api/units/:unitId/hospital-patients',
  summary: 'Looks a wristband up at the hospital, and brings its patient in with their orders.',
  input: z.object({ unitId: idSchema, scan: scanSchema }),
  output: z.object({ patientId: idSchema }),
});
