import type { ChartRecord, FactKind } from '@bedside/clinical/records';
import type {
  Encounter,
  MedicationAdministration,
  Observation,
  Patient,
  Practitioner,
  Reference,
  Specimen,
} from '@medplum/fhirtypes';
import type { Context } from '../../context.ts';

export type OutboundResource = MedicationAdministration | Observation | Specimen;

/** Who and what a record is about, as the hospital knows them. */
export interface HospitalReferences {
  subject: Reference<Patient>;
  encounter: Reference<Encounter> | undefined;
  performer: Reference<Practitioner>;
}

/**
 * Writes one version of a record as FHIR. Each resource has a name, such as `pulse`, that stays the same
 * across versions. The relay adds identifiers, and marks what a correction withdrew as entered in error.
 */
export type Exporter<Kind extends FactKind> = (
  record: ChartRecord<Kind>,
  references: HospitalReferences,
  ctx: Context,
) => Record<string, OutboundResource> | Promise<Record<string, OutboundResource>>;

export type Exporters = { [Kind in FactKind]?: Exporter<Kind> };
