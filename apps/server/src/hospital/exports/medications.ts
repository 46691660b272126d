import type { Amount } from '@bedside/clinical/amounts';
import {
  amountGiven,
  type GivenDose,
  type MedicationKind,
  type Witness,
  isBag,
} from '@bedside/clinical/medications';
import type { Route } from '@bedside/clinical/orders';
import type { ChartRecord } from '@bedside/clinical/records';
import type {
  MedicationAdministration,
  MedicationAdministrationPerformer,
  Quantity,
} from '@medplum/fhirtypes';
import type { Context } from '../../context.ts';
import { orderAtVersion } from '../../features/orders/queries.ts';
import type { Exporters, HospitalReferences } from './exporter.ts';
import { observation } from './observations-common.ts';

const ucumCodes = new Map(
  Object.entries({
    g: 'g',
    mg: 'mg',
    mcg: 'ug',
    kg: 'kg',
    L: 'L',
    mL: 'mL',
    units: 'U',
    mEq: 'meq',
    mmol: 'mmol',
    h: 'h',
    min: 'min',
  }),
);

/** SNOMED CT. Other routes go as text alone. */
const routeCodes: Partial<Record<Route, string>> = {
  oral: '26643006',
  sublingual: '37839007',
  buccal: '54471007',
  intravenous: '47625008',
  intramuscular: '78421000',
  subcutaneous: '34206005',
  intradermal: '372464004',
  epidural: '404820008',
  intrathecal: '72607000',
  inhaled: '447694001',
  nasal: '46713006',
  ophthalmic: '54485002',
  otic: '10547007',
  topical: '6064005',
  transdermal: '45890007',
  rectal: '37161004',
  vaginal: '16857009',
};

const inWords = (code: string): string => code.replaceAll('-', ' ');

/** Tablets and the like have no UCUM code, and go as text alone. */
function quantity({ value, unit }: Amount): Quantity {
  const codes = unit.split('/').map((part) => ucumCodes.get(part));
  const coded = codes.includes(undefined)
    ? {}
    : { system: 'http://unitsofmeasure.org', code: codes.join('/') };
  return { value: Number(value), unit, ...coded };
}

async function witnessOf(
  { db }: Context,
  witness: Witness | null,
): Promise<MedicationAdministrationPerformer[]> {
  if (!witness) return [];
  const { displayName } = await db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', witness.userId)
    .executeTakeFirstOrThrow();
  const system = 'http://terminology.hl7.org/CodeSystem/med-admin-perform-function';
  return [{ function: { coding: [{ system, code: 'witness' }] }, actor: { display: displayName } }];
}

type Particulars = Pick<MedicationAdministration, 'status'> & Partial<MedicationAdministration>;

async function administration(
  record: ChartRecord<MedicationKind>,
  { subject, encounter, performer }: HospitalReferences,
  ctx: Context,
  { note = [], ...particulars }: Particulars,
): Promise<{ administration: MedicationAdministration }> {
  const { body, patientId } = record;
  const { orderId, orderVersion } = body;
  const order =
    patientId && orderId && orderVersion
      ? await orderAtVersion(ctx, { patientId, orderId }, orderVersion)
      : undefined;
  // An order can list the codes of many products, and only a lone one is sure to name this drug.
  const [code, ...otherCodes] = order?.drug.rxNormCodes ?? [];
  const coding =
    code && otherCodes.length === 0
      ? [{ system: 'http://www.nlm.nih.gov/research/umls/rxnorm', code }]
      : undefined;
  const notes = [...note, ...record.flags.map(({ message }) => ({ text: message }))];
  return {
    administration: {
      resourceType: 'MedicationAdministration',
      medicationCodeableConcept: { coding, text: body.drugName },
      subject,
      context: encounter,
      effectiveDateTime: record.occurredAt,
      performer: [{ actor: performer }, ...(await witnessOf(ctx, 'witness' in body ? body.witness : null))],
      request: order?.externalId ? { reference: `MedicationRequest/${order.externalId}` } : undefined,
      note: notes.length > 0 ? notes : undefined,
      ...particulars,
    },
  };
}

function given(body: GivenDose): Particulars {
  const { route, site, indication, reason, course } = body;
  const notes = [
    ...(isBag(body) ? [course === 'new-bag' ? 'New bag' : 'Infusion started'] : []),
    ...(reason ? [reason] : []),
    ...Object.entries(body.overrides).map(([code, why]) => `Override (${inWords(code)}): ${why}`),
  ];
  const code = routeCodes[route];
  return {
    status: isBag(body) ? 'in-progress' : 'completed',
    reasonCode: indication ? [{ text: indication }] : undefined,
    note: notes.map((text) => ({ text })),
    dosage: {
      route: {
        coding: code ? [{ system: 'http://snomed.info/sct', code }] : undefined,
        text: inWords(route),
      },
      site: site ? { text: site } : undefined,
      [isBag(body) ? 'rateQuantity' : 'dose']: quantity(amountGiven(body)),
    },
  };
}

const because = (status: Particulars['status'], text: string): Particulars => ({
  status,
  statusReason: [{ text }],
});

export const medicationExporters = {
  dose: (record, references, ctx) => {
    const { body } = record;
    return administration(
      record,
      references,
      ctx,
      body.status === 'given' ? given(body) : because('not-done', `Dose ${body.status}: ${body.reason}`),
    );
  },

  'infusion-change': (record, references, ctx) => {
    const { body } = record;
    const particulars: Particulars =
      'rate' in body
        ? {
            status: 'in-progress',
            dosage: { rateQuantity: quantity(body.rate) },
            note: [{ text: body.change === 'rate' ? 'Rate changed' : 'Infusion resumed' }],
          }
        : because(body.change === 'pause' ? 'on-hold' : 'stopped', body.reason);
    return administration(record, references, ctx, particulars);
  },

  // Never `completed`, which would read as another patch put on.
  'patch-removal': (record, references, ctx) =>
    administration(record, references, ctx, because('stopped', 'Patch removed')),

  'effect-check': (record, references) => ({
    effect: observation(record, references, 'therapy', {
      code: { text: `Effect of ${record.body.drugName}` },
      valueCodeableConcept: { text: inWords(record.body.effect) },
      note: record.body.note ? [{ text: record.body.note }] : undefined,
    }),
  }),
} satisfies Exporters;
